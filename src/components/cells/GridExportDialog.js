import { useTranslation } from 'react-i18next';
import { useSaveStatus } from '../../hooks/useCellEditor';
import { FileExportDialog } from '../FileExportDialog';
import { Notice } from '../Notice';

/** A FileExportDialog for a grid, which waits until its cells are saved. */
export function GridExportDialog({ editor, ...dialog }) {
  const { t } = useTranslation();
  const status = useSaveStatus(editor);

  return (
    <FileExportDialog {...dialog} disabled={status === 'saving'}>
      {status === 'unsaved' && <Notice tone="warning" message={t('cells.export.unsaved')} />}
    </FileExportDialog>
  );
}
