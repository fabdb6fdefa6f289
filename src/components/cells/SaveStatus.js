import { useTranslation } from 'react-i18next';
import { useBulkEntry } from '../../hooks/useBulkEntry';
import { useCanUndo, useSaveStatus } from '../../hooks/useCellEditor';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { Badge } from '../Badge';
import { IconButton } from '../IconButton';
import { Row } from '../Row';

const LOOKS = {
  saving: { tone: 'neutral', icon: 'cloud-upload-outline' },
  saved: { tone: 'success', icon: 'checkmark' },
  unsaved: { tone: 'danger', icon: 'alert-circle-outline' },
};

export function SaveStatus({ editor }) {
  const { t } = useTranslation();
  const status = useSaveStatus(editor);
  const canUndo = useCanUndo(editor);
  const { undo } = useBulkEntry(editor);
  useUnsavedGuard(status === 'saving' || status === 'unsaved');

  return (
    <>
      <Row role="status">{LOOKS[status] && <Badge label={t(`cells.status.${status}`)} {...LOOKS[status]} />}</Row>
      {status !== 'idle' && (
        <IconButton icon="arrow-undo-outline" label={t('cells.undo.last')} disabled={!canUndo} onPress={undo} />
      )}
    </>
  );
}
