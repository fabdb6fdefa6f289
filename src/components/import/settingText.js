/** The value of one of a format's settings, in the user's words. */
export function settingText(t, setting, value) {
  return setting === 'sheet' ? value : (t(`importing.values.${setting}`, { returnObjects: true })[value] ?? value);
}

/** A format's settings, other than its columns, in one line. */
export function formatSummary(t, format) {
  const settings = ['sheet', 'unit', 'dateOrder', 'decimal', 'encoding'].filter((setting) => format[setting]);
  return settings.map((setting) => settingText(t, setting, format[setting])).join(' · ');
}
