/** The value of one of a format's settings, in the user's words. */
export function settingText(t, setting, value) {
  return setting === 'sheet' ? value : (t(`importing.values.${setting}`, { returnObjects: true })[value] ?? value);
}

/** `[word, measure]` for each word of the unit column that the user has explained. They take the place of `unit`. */
export const measuresOf = (format) => Object.entries((format.columns?.measure && format.measures) || {});

export const hasSetting = (format, setting) =>
  format[setting] && !(setting === 'unit' && measuresOf(format).length > 0);

export const measureLabel = (t, word) =>
  t('importing.settings.measures', { word, context: word ? undefined : 'empty' });

/** A format's settings, other than its columns, in one line. */
export function formatSummary(t, format) {
  const settings = ['sheet', 'unit', 'dateOrder', 'decimal', 'encoding'].filter((setting) =>
    hasSetting(format, setting),
  );
  return [
    ...measuresOf(format).map(([word, measure]) => `${measureLabel(t, word)}: ${settingText(t, 'measures', measure)}`),
    ...settings.map((setting) => settingText(t, setting, format[setting])),
  ].join(' · ');
}
