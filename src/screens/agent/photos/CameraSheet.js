import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useViewfinder } from '../../../hooks/useViewfinder';
import { useTakePhoto } from '../../../hooks/useVisitPhotos';
import { radius } from '../../../styles/theme';
import { errorText } from '../../../utils/errorText';
import { CameraStage } from './CameraStage';
import { CategoryChips } from './CategoryChips';
import { countText } from './countText';
import { LastShot } from './LastShot';

const STAGE_SHARE = 0.5;

// iOS cuts a photo to the shape of its preview, which on a phone held sideways would be a thin strip.
const stageOf = (height) => ({ alignSelf: 'center', height, maxWidth: (height * 4) / 3, width: '100%' });

/** The camera, which stays open from one photo and one category to the next. */
export function CameraSheet({ visitId, categories, chosenId, onChoose, onClose }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const camera = useViewfinder();
  const viewfinder = useRef(null);
  const { mutate, reset, isPending, error } = useTakePhoto(visitId);
  const category = categories.find(({ id }) => id === chosenId);
  if (!category) return null;

  function choose(id) {
    if (error) reset();
    onChoose(id);
  }

  const footer = (
    <>
      {error && (
        <Notice tone="danger" message={error.code === 'photo_limit' ? errorText(t, error) : t('camera.notTaken')} />
      )}
      <Row>
        <Row grow>
          {category.photos.length > 0 && <LastShot photo={category.photos[0]} />}
          <Text variant="label" aria-live="polite">
            {countText(t, category)}
          </Text>
        </Row>
        <Button
          iconOnly
          icon="camera"
          label={t('camera.shutter')}
          disabled={camera.status !== 'ready'}
          busy={isPending}
          onPress={() => mutate({ viewfinder: viewfinder.current, category })}
          style={styles.shutter}
        />
        <Row grow justify="flex-end">
          <Button variant="secondary" label={t('actions.done')} disabled={isPending} onPress={onClose} />
        </Row>
      </Row>
    </>
  );

  return (
    <Sheet title={t('camera.open')} holdOpen footer={footer} onClose={onClose}>
      <CameraStage ref={viewfinder} camera={camera} purpose="photo" style={stageOf(height * STAGE_SHARE)} />
      <CategoryChips categories={categories} chosenId={chosenId} onChoose={choose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shutter: { borderRadius: radius.pill, height: 68, width: 68 },
});
