import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { usePhotoReport } from '../../../hooks/useVisitPhotos';
import { SummaryRow } from '../orders/SummaryRow';
import { CameraSheet } from './CameraSheet';
import { countText } from './countText';
import { useLastCategory } from './useLastCategory';

/** A visit's photo categories with their counts, and the camera while `shootingId` names one of them. */
export const VisitPhotos = memo(function VisitPhotos({ visitId, open, shootingId, onShoot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categories = usePhotoReport(visitId);
  const lastCategory = useLastCategory(categories);
  const shown = open ? categories : categories.filter(({ photos }) => photos.length > 0);

  function choose({ id, photos }) {
    if (photos.length === 0) onShoot(id);
    else navigation.navigate('PhotoReport', { visitId, categoryId: id });
  }

  return (
    <Card title={t('camera.report')} note={shown.length === 0 && t(open ? 'camera.noCategories' : 'camera.noneTaken')}>
      {shown.map((category) => (
        <SummaryRow key={category.id} name={category.name} onPress={() => choose(category)}>
          <Badge label={countText(t, category)} tone={category.photos.length > 0 ? 'accent' : 'neutral'} />
        </SummaryRow>
      ))}
      {open && shown.length > 0 && (
        <Button
          variant="secondary"
          icon="camera-outline"
          label={t('camera.open')}
          onPress={() => onShoot(lastCategory.id)}
        />
      )}
      {shootingId && (
        <CameraSheet
          visitId={visitId}
          categories={categories}
          chosenId={shootingId}
          onChoose={onShoot}
          onClose={() => onShoot(null)}
        />
      )}
    </Card>
  );
});
