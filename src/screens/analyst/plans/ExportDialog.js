import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { useSaveStatus } from '../../../hooks/useCellEditor';
import { usePlanExport } from '../../../hooks/usePlans';
import { formatPeriod } from '../../../utils/format';

export function ExportDialog({ view: { page, measure }, editor, onClose }) {
  const { t } = useTranslation();
  const download = usePlanExport(page);
  const status = useSaveStatus(editor);
  const { from, to, isPast } = page;
  const message = isPast ? t('plans.export.past', { period: formatPeriod(from, to) }) : t('plans.export.coming');

  return (
    <Dialog icon="download-outline" title={t('plans.export.title')} message={message} onClose={onClose}>
      {status === 'unsaved' && <Notice tone="warning" message={t('plans.export.unsaved')} />}
      {['xlsx', 'csv'].map((format) => (
        <Button
          key={format}
          variant={format === 'xlsx' ? 'primary' : 'secondary'}
          label={t(`plans.export.${format}`)}
          disabled={status === 'saving'}
          busy={download.isPending && download.variables.format === format}
          onPress={() => download.mutate({ format, measure, from, to }, { onSuccess: onClose })}
        />
      ))}
    </Dialog>
  );
}
