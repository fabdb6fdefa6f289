import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { monthOf } from '../../../../domain/calendar';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { RowCard } from '../../../components/RowCard';
import { useSetReportRange } from '../../../hooks/useReports';
import { formatDayRange, formatMonth } from '../../../utils/format';
import { RangeDialog } from './RangeDialog';

const inFull = (month) => formatMonth(month, 'long');

/** The days that a report covers. `month` is the one that the user set out to upload, if any. */
export function RangeCard({ report, month }) {
  const { t } = useTranslation();
  const setRange = useSetReportRange(report.id);
  const [changing, setChanging] = useState(false);
  const { kind, fromDay, toDay } = report;
  const { wholeMonths } = report.preview;
  const [first, last] = wholeMonths?.months.map(inFull) ?? [];

  return (
    <>
      <RowCard
        icon="calendar-outline"
        title={formatDayRange(fromDay, toDay)}
        detail={t(`reports.range.${kind}.title`)}
        onPress={() => setChanging(true)}
      />
      {month && (month < monthOf(fromDay) || month > monthOf(toDay)) && (
        <Notice tone="warning" message={t('reports.range.otherMonth', { month: inFull(month) })} />
      )}
      {wholeMonths && (
        <Notice
          icon="help-circle-outline"
          title={t('reports.range.whole', { count: wholeMonths.months.length, first, last })}
          tone={wholeMonths.splitsTotal ? 'warning' : 'info'}
          message={t(wholeMonths.splitsTotal ? 'reports.range.totalNote' : 'reports.range.wholeNote')}
          action={{
            label: t('reports.range.wholeYes'),
            busy: setRange.isPending,
            onPress: () => setRange.mutate(wholeMonths),
          }}
        />
      )}
      <ErrorNotice error={setRange.error} />
      {changing && <RangeDialog report={report} onClose={() => setChanging(false)} />}
    </>
  );
}
