import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { BadRows } from '../../../components/import/BadRows';
import { formatSummary } from '../../../components/import/settingText';
import { Notice } from '../../../components/Notice';
import { RowCard } from '../../../components/RowCard';
import { Text } from '../../../components/Text';
import { usePublishReport } from '../../../hooks/useReports';
import { errorText } from '../../../utils/errorText';
import { formatInstant } from '../../../utils/format';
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
  const { id, preview, badRows, problem } = report;
  const { duplicateOf, totalsRows } = preview;
  const publish = usePublishReport(id);
  const [addUnknownProducts, setAddUnknownProducts] = useState(false);
  // Consent holds for what was in view when it was given: a new range has other bad rows and overlaps other days.
  const range = `${report.fromDay} ${report.toDay}`;
  const [consents, setConsents] = useState({});
  const consent = (choice) => setConsents({ [range]: { ...consents[range], ...choice } });
  const choices = { addUnknownProducts, ...consents[range] };
  const blocker = publishBlocker(report, choices);

  const footer = (
    <>
      {blocker && (
        <Text variant="small" color="secondary" align="center" role="status">
          {t(`reports.blockers.${blocker}`)}
        </Text>
      )}
      <Button
        label={t('reports.publish')}
        disabled={Boolean(blocker)}
        busy={publish.isPending}
        onPress={() => publish.mutate(choices, { onError: () => query.refetch() })}
      />
    </>
  );

  return (
    <ReportFrame query={query} step="preview" footer={footer}>
      {problem && <Notice tone="danger" title={t('reports.notPublished')} message={errorText(t, problem)} />}
      {duplicateOf && (
        <Notice
          tone="warning"
          message={t('reports.duplicate', {
            fileName: duplicateOf.fileName,
            at: formatInstant(duplicateOf.publishedAt),
          })}
        />
      )}
      <ReportTotals report={report} />
      {totalsRows.length > 0 && (
        <Notice message={t('reports.totalsRows', { count: totalsRows.length, rows: totalsRows.join(', ') })} />
      )}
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
      <RowCard
        icon="options-outline"
        tone="neutral"
        title={t('reports.columnsAndFormat')}
        detail={formatSummary(t, report.format)}
        onPress={onColumns}
      />
    </ReportFrame>
  );
}
