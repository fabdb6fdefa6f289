import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useFeedback } from '../../../context/FeedbackContext';
import { useRecordWrites } from '../../../hooks/useRecords';

export function DeletePhotoButton({ id }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { remove } = useRecordWrites();

  async function askToDelete() {
    const question = t('camera.discard', { returnObjects: true });
    if (await confirm({ ...question, icon: 'trash-outline', tone: 'danger' })) await remove('photo', id);
  }

  return <IconButton icon="trash-outline" label={t('camera.delete')} onPress={askToDelete} />;
}
