import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths, earlier, later, monthOf } from '../../../../domain/calendar';
import { DaySelect } from '../../../components/DaySelect';
import { Dialog } from '../../../components/Dialog';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { useDistributors } from '../../../hooks/useDistributors';
import { useSetReportRange } from '../../../hooks/useReports';

const MONTHS_AROUND = 24;

export function RangeDialog({ report, onClose }) {
  const { t } = useTranslation();
  const setRange = useSetReportRange(report.id);
  const [fromDay, setFromDay] = useState(report.fromDay);
  const [toDay, setToDay] = useState(report.toDay);
  const lastMonth = monthOf(report.toDay);
  const thisMonth = later(lastMonth, useDistributors().data?.thisMonth ?? lastMonth);
  const months = {
    from: addMonths(monthOf(report.fromDay), -MONTHS_AROUND),
    to: earlier(thisMonth, addMonths(lastMonth, MONTHS_AROUND)),
  };
  const oneDay = report.kind === 'stock';
  const backwards = !oneDay && toDay < fromDay;

  return (
    <Dialog
      icon="calendar-outline"
      title={t(`reports.range.${report.kind}.title`)}
      message={t(`reports.range.${report.kind}.message`)}
      onClose={onClose}
      action={{
        label: t('actions.save'),
        disabled: backwards,
        busy: setRange.isPending,
        onPress: () => setRange.mutate({ fromDay: oneDay ? toDay : fromDay, toDay }, { onSuccess: onClose }),
      }}
    >
      {!oneDay && <DaySelect label={t('reports.range.from')} {...months} value={fromDay} onChange={setFromDay} />}
      <DaySelect label={t(oneDay ? 'chart.month' : 'reports.range.to')} {...months} value={toDay} onChange={setToDay} />
      {backwards && <Notice tone="warning" message={t('inputs.period_order')} />}
      <ErrorNotice error={setRange.error} />
    </Dialog>
  );
}
