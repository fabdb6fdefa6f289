import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** Offers a download as XLSX or CSV. `download` is from useDownload, and gets `params` with the `format`. */
export function FileExportDialog({ download, params, disabled, onClose, children, ...dialog }) {
  const { t } = useTranslation();
  return (
    <Dialog icon="download-outline" {...dialog} onClose={onClose}>
      {children}
      {['xlsx', 'csv'].map((format) => (
        <Button
          key={format}
          variant={format === 'xlsx' ? 'primary' : 'secondary'}
          label={t(`cells.export.${format}`)}
          disabled={disabled}
          busy={download.isPending && download.variables.format === format}
          onPress={() => download.mutate({ ...params, format }, { onSuccess: onClose })}
        />
      ))}
    </Dialog>
  );
}
