import { useTranslation } from 'react-i18next';
import { MAX_REPEAT_WEEKS } from '../../../../domain/schemas/routes';
import { Select } from '../../../components/Select';
import { weeksAfter } from '../team/wording';

const USUAL_WEEKS = [1, 2, 3, 4, 8, 13, 26, MAX_REPEAT_WEEKS];

/** `planned` is for how many weeks the saved route already repeats. */
export function RepeatSelect({ date, planned, value, onChange }) {
  const { t } = useTranslation();
  const options = [...new Set([0, planned, ...USUAL_WEEKS])]
    .sort((a, b) => a - b)
    .map((weeks) => ({
      value: weeks || undefined,
      label: weeks === 0 ? t('team.route.once') : t('team.route.until', weeksAfter(date, weeks)),
    }));

  return (
    <Select
      label={t('team.route.repeat')}
      chip
      icon="repeat"
      text={t('team.route.weeks', { count: value })}
      options={options}
      value={value || undefined}
      onChange={(weeks = 0) => onChange(weeks)}
    />
  );
}
