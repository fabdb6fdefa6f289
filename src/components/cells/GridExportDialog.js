import { useTranslation } from 'react-i18next';
import { useSaveStatus } from '../../hooks/useCellEditor';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Notice } from '../Notice';

/** Offers a grid as XLSX or CSV once its cells are saved. `download` is from useDownload, and gets `params`. */
export function GridExportDialog({ editor, download, params, onClose, ...dialog }) {
  const { t } = useTranslation();
  const status = useSaveStatus(editor);

  return (
    <Dialog icon="download-outline" {...dialog} onClose={onClose}>
      {status === 'unsaved' && <Notice tone="warning" message={t('cells.export.unsaved')} />}
      {['xlsx', 'csv'].map((format) => (
        <Button
          key={format}
          variant={format === 'xlsx' ? 'primary' : 'secondary'}
          label={t(`cells.export.${format}`)}
          disabled={status === 'saving'}
          busy={download.isPending && download.variables.format === format}
          onPress={() => download.mutate({ ...params, format }, { onSuccess: onClose })}
        />
      ))}
    </Dialog>
  );
}
