import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { useRecordWrites } from '../../../hooks/useRecords';

/** Holds its own question, since iOS shows a dialog over the viewer only from inside it. */
export function DeletePhotoButton({ id }) {
  const { t } = useTranslation();
  const { remove } = useRecordWrites();
  const [asking, setAsking] = useState(false);

  function answer(wanted) {
    setAsking(false);
    if (wanted) remove('photo', id);
  }

  return (
    <>
      <IconButton icon="trash-outline" label={t('camera.delete')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          icon="trash-outline"
          tone="danger"
          onAnswer={answer}
          {...t('camera.discard', { returnObjects: true })}
        />
      )}
    </>
  );
}
