import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { latestMonthOf } from '../../../../domain/arrears';
import { addMonths, earlier, later, monthOf, monthRange } from '../../../../domain/calendar';
import { Dialog } from '../../../components/Dialog';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { Select } from '../../../components/Select';
import { useChangeDistributor } from '../../../hooks/useDistributors';
import { formatMonth } from '../../../utils/format';

const MONTHS_AHEAD = 6;

export function EndMonthDialog({ distributor, onClose }) {
  const { t } = useTranslation();
  const change = useChangeDistributor(distributor.id);
  const thisMonth = monthOf(distributor.today);
  const lastReported = latestMonthOf({ ...distributor, endMonth: null });
  const suggested = distributor.endMonth ?? lastReported ?? thisMonth;
  const [endMonth, setEndMonth] = useState(suggested);

  const firstMonth = earlier(suggested, monthOf(distributor.firstDay ?? distributor.today));
  const months = monthRange(firstMonth, later(suggested, addMonths(thisMonth, MONTHS_AHEAD))).reverse();
  const options = [
    { value: null, label: t('portal.end.none') },
    ...months.map((month) => ({ value: month, label: formatMonth(month, 'long') })),
  ];

  return (
    <Dialog
      icon="calendar-outline"
      title={t('portal.end.title', { name: distributor.name })}
      message={t('portal.end.message')}
      onClose={onClose}
      action={{
        label: t('actions.save'),
        busy: change.isPending,
        onPress: () => change.mutate({ endMonth }, { onSuccess: onClose }),
      }}
    >
      <Select
        searchable={false}
        label={t('portal.end.label')}
        options={options}
        value={endMonth}
        onChange={setEndMonth}
      />
      {endMonth && lastReported && endMonth < lastReported && (
        <Notice tone="warning" message={t('portal.end.hidesSales', { month: formatMonth(lastReported, 'long') })} />
      )}
      <ErrorNotice error={change.error} />
    </Dialog>
  );
}
