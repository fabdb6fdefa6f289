import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FooterButtons } from '../../../components/FooterButtons';
import { PhotoGrid } from '../../../components/PhotoGrid';
import { Screen } from '../../../components/Screen';
import { useRecord } from '../../../hooks/useRecords';
import { usePhotoReport } from '../../../hooks/useVisitPhotos';
import { formatTime } from '../../../utils/format';
import { CameraSheet } from './CameraSheet';
import { CategoryChips } from './CategoryChips';
import { DeletePhotoButton } from './DeletePhotoButton';

export function PhotoReportScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { visitId, categoryId } = route.params;
  const visit = useRecord('visit', visitId);
  const outlet = useRecord('outlet', visit?.outletId);
  const categories = usePhotoReport(visitId);
  const [shooting, setShooting] = useState(false);
  const category = categories.find(({ id }) => id === categoryId) ?? categories[0];
  const frame = { back: true, title: t('camera.report'), subtitle: outlet?.name, width: 'reading' };

  if (!visit || !category) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="images-outline"
          title={t('camera.none')}
          message={t(visit ? 'camera.noCategories' : 'errors.not_found')}
        />
      </Screen>
    );
  }

  const open = visit.status === 'inProgress';
  const choice = { categories, chosenId: category.id, onChoose: (id) => navigation.setParams({ categoryId: id }) };
  const shoot = (label) => open && { label: t(label), icon: 'camera-outline', onPress: () => setShooting(true) };
  const photos = category.photos.map((photo) => ({
    ...photo,
    title: category.name,
    details: [`${formatTime(photo.takenAt)} · ${t(`orders.syncStates.${photo.syncState}`)}`],
    action: <DeletePhotoButton id={photo.id} />,
  }));
  const footer = (
    <FooterButtons>
      <Column grow>
        <Button {...shoot('camera.open')} />
      </Column>
    </FooterButtons>
  );

  return (
    <Screen {...frame} scroll={false} footer={open && photos.length > 0 && footer}>
      <CategoryChips {...choice} />
      <ErrorNotice error={photos.find(({ syncError }) => syncError)?.syncError} />
      <PhotoGrid
        photos={photos}
        empty={
          <EmptyState
            icon="camera-outline"
            title={t('camera.none')}
            message={t(open ? 'camera.noneYet' : 'camera.visitOver', { name: category.name })}
            action={shoot('camera.first')}
          />
        }
      />
      {shooting && <CameraSheet visitId={visitId} {...choice} onClose={() => setShooting(false)} />}
    </Screen>
  );
}
