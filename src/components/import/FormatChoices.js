import { useTranslation } from 'react-i18next';
import { DATE_ORDERS, DECIMAL_MARKS, ENCODINGS, MEASURES, UNITS } from '../../../domain/tables/formats';
import { useLayout } from '../../hooks/useLayout';
import { Card } from '../Card';
import { Grid } from '../Grid';
import { Select } from '../Select';
import { hasSetting, measureLabel, measuresOf, settingText } from './settingText';

/** The settings of `format` that a file needs, besides its columns. `onChange` gets the one that changed. */
export function FormatChoices({ format, sheets, onChange }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const choices = { sheet: sheets, unit: UNITS, dateOrder: DATE_ORDERS, decimal: DECIMAL_MARKS, encoding: ENCODINGS };
  const settings = Object.keys(choices).filter((setting) => hasSetting(format, setting) && choices[setting].length > 1);
  const measures = measuresOf(format);
  const optionsOf = (setting, values) => values.map((value) => ({ value, label: settingText(t, setting, value) }));
  if (settings.length + measures.length === 0) return null;

  return (
    <Card title={t('importing.format')}>
      <Grid columns={isPhone ? 1 : 2}>
        {settings.map((setting) => (
          <Select
            key={setting}
            label={t(`importing.settings.${setting}`)}
            options={optionsOf(setting, choices[setting])}
            value={format[setting]}
            onChange={(value) => onChange({ [setting]: value })}
          />
        ))}
        {measures.map(([word, measure]) => (
          <Select
            key={`word ${word}`}
            label={measureLabel(t, word)}
            options={optionsOf('measures', MEASURES)}
            value={measure}
            onChange={(value) => onChange({ measures: { ...format.measures, [word]: value } })}
          />
        ))}
      </Grid>
    </Card>
  );
}
