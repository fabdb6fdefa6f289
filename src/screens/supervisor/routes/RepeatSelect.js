import { useTranslation } from 'react-i18next';
import { addDays } from '../../../../domain/calendar';
import { MAX_REPEAT_WEEKS } from '../../../../domain/schemas/routes';
import { Select } from '../../../components/Select';
import { formatDay, formatDayName } from '../../../utils/format';

const USUAL_WEEKS = [1, 2, 3, 4, 8, 13, 26, MAX_REPEAT_WEEKS];

/** `planned` is for how many weeks the saved route already repeats. */
export function RepeatSelect({ date, planned, value, onChange }) {
  const { t } = useTranslation();
  const after = (count) => ({ count, weekday: formatDayName(date, 'long'), day: formatDay(addDays(date, 7 * count)) });
  const options = [...new Set([0, planned, ...USUAL_WEEKS])]
    .sort((a, b) => a - b)
    .map((weeks) => ({
      value: weeks,
      label: weeks === 0 ? t('team.route.once') : t('team.route.until', after(weeks)),
    }));

  return (
    <Select
      label={t('team.route.repeat')}
      hint={planned > 0 && t('team.route.repeating', after(planned))}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
