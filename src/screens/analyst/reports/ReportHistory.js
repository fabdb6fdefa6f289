import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DownloadButton } from '../../../components/DownloadButton';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { Row } from '../../../components/Row';
import { useFeedback } from '../../../context/FeedbackContext';
import { useUndoReport } from '../../../hooks/useReports';
import { formatInstant } from '../../../utils/format';

/** Who did what with a report, its files, and its undoing. */
export function ReportHistory({ report }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const undo = useUndoReport(report.id);
  const events = [
    [report.uploadedAt, t('reports.history.uploaded', { name: report.uploadedBy })],
    [report.publishedAt, t('reports.history.published', { context: report.preview?.overlap && report.overlap })],
    [report.undoneAt, t('reports.history.undone', { name: report.undoneBy })],
  ].filter(([at]) => at);

  async function askToUndo() {
    const question = { ...t('reports.undo', { returnObjects: true }), icon: 'arrow-undo-outline', tone: 'danger' };
    if (await confirm(question)) undo.mutate();
  }

  return (
    <Card title={t('reports.history.title')}>
      {events.map(([at, text]) => (
        <NameWithDetail key={text} name={text} detail={formatInstant(at)} />
      ))}
      <Row wrap>
        <DownloadButton path={`/reports/${report.id}/file`} label={t('reports.history.original')} />
        {report.badRows > 0 && (
          <DownloadButton path={`/reports/${report.id}/bad-rows`} label={t('reports.history.skipped')} />
        )}
        {report.state === 'published' && (
          <Button
            small
            variant="dangerQuiet"
            icon="arrow-undo-outline"
            label={t('actions.undo')}
            busy={undo.isPending}
            onPress={askToUndo}
          />
        )}
      </Row>
    </Card>
  );
}
