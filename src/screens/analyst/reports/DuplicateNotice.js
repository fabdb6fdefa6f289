import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { useSetReportRange } from '../../../hooks/useReports';
import { formatInstant } from '../../../utils/format';
import { leavesPartOfTwin } from './publishBlocker';

export function DuplicateNotice({ report }) {
  const { t } = useTranslation();
  const setRange = useSetReportRange(report.id);
  const twin = report.preview.duplicateOf;
  const sameDays = { label: t('reports.sameDays'), busy: setRange.isPending, onPress: () => setRange.mutate(twin) };
  return (
    <>
      <Notice
        tone="warning"
        message={t('reports.duplicate', { fileName: twin.fileName, at: formatInstant(twin.publishedAt) })}
        action={leavesPartOfTwin(report) && sameDays}
      />
      <ErrorNotice error={setRange.error} />
    </>
  );
}
