import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addMonths, earlier, later, monthRange } from '../../../../domain/calendar';
import { Column } from '../../../components/Column';
import { RadioList } from '../../../components/RadioList';
import { Select } from '../../../components/Select';
import { formatMonth } from '../../../utils/format';

const MONTHS_BACK = 23;
const MOST_RADIOS = 5;

export function HandoverStep({ form: { control }, choices: { fileDistributors, thisMonth } }) {
  const { t } = useTranslation();
  const { field: continued } = useController({ control, name: 'continuesDistributorId' });
  const { field: end } = useController({ control, name: 'endMonth' });

  function choose(id) {
    const chosen = fileDistributors.find((distributor) => distributor.id === id);
    continued.onChange(id);
    end.onChange(chosen ? (chosen.endMonth ?? addMonths(thisMonth, -1)) : null);
  }
  const options = [
    { value: null, label: t('links.handover.none') },
    ...fileDistributors.map(({ id, name }) => ({ value: id, label: t('links.handover.continues', { name }) })),
  ];
  const Choice = options.length > MOST_RADIOS ? Select : RadioList;
  const spelled = (month) => formatMonth(month, 'long');

  return (
    <Column gap="gutter">
      <Choice label={t('links.handover.label')} options={options} value={continued.value} onChange={choose} />
      {end.value && (
        <Select
          label={t('links.handover.endMonth')}
          hint={t('links.handover.endMonthHint', { month: spelled(end.value), next: spelled(addMonths(end.value, 1)) })}
          options={monthRange(earlier(end.value, addMonths(thisMonth, -MONTHS_BACK)), later(end.value, thisMonth))
            .reverse()
            .map((month) => ({ value: month, label: spelled(month) }))}
          value={end.value}
          onChange={end.onChange}
        />
      )}
    </Column>
  );
}
