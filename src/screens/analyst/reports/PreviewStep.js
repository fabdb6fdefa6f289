import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BadRows } from '../../../components/import/BadRows';
import { FormatSummary } from '../../../components/import/FormatSummary';
import { StepFooter } from '../../../components/import/StepFooter';
import { TotalsNotice } from '../../../components/import/TotalsNotice';
import { Notice } from '../../../components/Notice';
import { usePublishReport } from '../../../hooks/useReports';
import { formatMonth } from '../../../utils/format';
import { DuplicateNotice } from './DuplicateNotice';
import { OverlapCard } from './OverlapCard';
import { publishBlocker } from './publishBlocker';
import { RangeCard } from './RangeCard';
import { ReportFrame } from './ReportFrame';
import { ReportMonths } from './ReportMonths';
import { ReportTotals } from './ReportTotals';
import { UnknownCodesCard } from './UnknownCodesCard';

export function PreviewStep({ query, month, onColumns }) {
  const { t } = useTranslation();
  const report = query.data;
  const { id, preview, badRows } = report;
  const { duplicateOf, pastEndMonth, totalsRows } = preview;
  const publish = usePublishReport(id);
  const [addUnknownProducts, setAddUnknownProducts] = useState(false);
  // Consent to skip or replace holds only for the rows and days that were in view when it was given.
  const inView = `${report.fromDay} ${report.toDay} ${badRows}`;
  const [consents, setConsents] = useState({});
  const consent = (choice) => setConsents({ [inView]: { ...consents[inView], ...choice } });
  const choices = { addUnknownProducts, ...consents[inView] };
  const blocker = publishBlocker(report, choices);

  const footer = (
    <StepFooter
      label={t('reports.publish')}
      blocker={blocker && t(`reports.blockers.${blocker}`)}
      busy={publish.isPending}
      onPress={() => publish.mutate(choices, { onError: () => query.refetch() })}
    />
  );

  return (
    <ReportFrame query={query} step="preview" footer={footer}>
      {duplicateOf && <DuplicateNotice report={report} />}
      {pastEndMonth && (
        <Notice tone="warning" message={t('reports.pastEnd', { month: formatMonth(pastEndMonth, 'long') })} />
      )}
      <ReportTotals report={report} />
      <TotalsNotice rows={totalsRows} />
      {report.fromDay && <RangeCard report={report} month={month} />}
      {preview.unknownCodes.length > 0 && (
        <UnknownCodesCard report={report} addAll={addUnknownProducts} onAddAll={setAddUnknownProducts} />
      )}
      {badRows > 0 && (
        <BadRows
          count={badRows}
          rows={preview.badRowList}
          path={`/reports/${id}/bad-rows`}
          skipped={choices.skipBadRows}
          onSkip={(skipBadRows) => consent({ skipBadRows })}
        />
      )}
      {preview.overlap && (
        <OverlapCard preview={preview} value={choices.overlap} onChange={(overlap) => consent({ overlap })} />
      )}
      <ReportMonths totals={preview.months} />
      <FormatSummary format={report.format} onPress={onColumns} />
    </ReportFrame>
  );
}
