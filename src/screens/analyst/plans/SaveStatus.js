import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { useCanUndo, useSaveStatus } from '../../../hooks/useCellEditor';
import { useUnsavedGuard } from '../../../hooks/useUnsavedGuard';
import { useBulkEntry } from './useBulkEntry';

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
      <Row role="status">{LOOKS[status] && <Badge label={t(`plans.status.${status}`)} {...LOOKS[status]} />}</Row>
      {status !== 'idle' && (
        <IconButton icon="arrow-undo-outline" label={t('plans.undo.last')} disabled={!canUndo} onPress={undo} />
      )}
    </>
  );
}
