import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { Row } from '../../../components/Row';
import { useFeedback } from '../../../context/FeedbackContext';
import { useDownload } from '../../../hooks/useDownload';
import { useUndoReport } from '../../../hooks/useReports';
import { formatInstant } from '../../../utils/format';

/** Who did what with a report, its files, and its undoing. */
export function ReportHistory({ report }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const original = useDownload(`/reports/${report.id}/file`);
  const badRows = useDownload(`/reports/${report.id}/bad-rows`);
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
  const downloadButton = (download, label) => (
    <Button
      small
      variant="secondary"
      icon="download-outline"
      label={label}
      busy={download.isPending}
      onPress={download.mutate}
    />
  );

  return (
    <Card title={t('reports.history.title')}>
      {events.map(([at, text]) => (
        <NameWithDetail key={text} name={text} detail={formatInstant(at)} />
      ))}
      <Row wrap>
        {downloadButton(original, t('reports.history.original'))}
        {report.badRows > 0 && downloadButton(badRows, t('reports.history.skipped'))}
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
