import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { earlier, lastDayOf, monthOf, monthRange } from '../../domain/calendar';
import { formatMonth } from '../utils/format';
import { Grid } from './Grid';
import { Select } from './Select';

/** A day between the months `from` and `to`, chosen as a month and a day of it. */
export function DaySelect({ label, from, to, value, onChange }) {
  const { t } = useTranslation();
  const month = monthOf(value);
  const months = monthRange(from, to).map((one) => ({ value: one, label: formatMonth(one, 'long') }));
  const days = Array.from({ length: Number(lastDayOf(month).slice(8)) }, (_, index) => {
    const number = String(index + 1);
    return { value: `${month}-${number.padStart(2, '0')}`, label: number };
  });

  return (
    <View role="group" aria-label={label}>
      <Grid columns={[2, 1]}>
        <Select
          searchable={false}
          label={label}
          options={months.reverse()}
          value={month}
          onChange={(chosen) => onChange(earlier(chosen + value.slice(7), lastDayOf(chosen)))}
        />
        <Select searchable={false} label={t('choice.day')} options={days} value={value} onChange={onChange} />
      </Grid>
    </View>
  );
}
