import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useDevice } from '../context/DeviceContext';
import { useWindowLayout } from '../context/LayoutContext';
import { useDownload } from '../hooks/useDownload';
import { usePhotoGestures } from '../hooks/usePhotoGestures';
import { usePicture } from '../hooks/usePicture';
import { space } from '../styles/theme';
import { Button } from './Button';
import { Column } from './Column';
import { ErrorNotice } from './ErrorNotice';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { PhotoStage } from './PhotoStage';
import { Row } from './Row';
import { Text } from './Text';

const HAND_OVER =
  Platform.OS === 'web'
    ? { text: 'photos.download', icon: 'download-outline' }
    : { text: 'photos.share', icon: 'share-outline' };

/** Shows `photos[index]` over the screen, and asks with `onShow(photo)` for a neighbour. Photos are a PhotoGrid's. */
export function PhotoViewer({ photos, index, total, onShow, onClose }) {
  const { t } = useTranslation();
  const { isPhone } = useWindowLayout();
  const { height } = useWindowDimensions();
  const { watchKeys } = useDevice();
  const photo = photos[index];
  const share = useDownload(photo.path, photo.local);
  const move = (by) => photos[index + by] && onShow(photos[index + by]);
  const gestures = usePhotoGestures(photo.path, move);
  // Fetched now, so that it is there when it is asked for.
  usePicture(photos[index + 1]?.path, 'full', photos[index + 1]?.local);

  useEffect(() => watchKeys?.({ ArrowLeft: () => move(-1), ArrowRight: () => move(1) }));

  return (
    <Overlay label={t('photos.viewer')} docked={isPhone} onClose={onClose} style={[styles.panel, { height }]}>
      <Row align="flex-start" style={styles.header}>
        <Column grow>
          <Text variant="section" heading={2} lines={2}>
            {photo.title}
          </Text>
          {(isPhone ? photo.details : [photo.details.join(' · ')]).map((line, at) => (
            <Text key={at} variant="small" color="secondary" lines={isPhone ? 1 : 3}>
              {line}
            </Text>
          ))}
        </Column>
        {photo.action}
        <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
      </Row>
      <ErrorNotice error={share.error} />
      <PhotoStage photo={photo} gestures={gestures} />
      <Row style={styles.footer}>
        <Row grow>
          <Button
            small
            variant="secondary"
            iconOnly={isPhone}
            icon={gestures.zoomed ? 'contract-outline' : 'expand-outline'}
            label={t(gestures.zoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
            onPress={gestures.toggleZoom}
          />
        </Row>
        <IconButton
          variant="secondary"
          icon="chevron-back"
          label={t('photos.previous')}
          disabled={index === 0}
          onPress={() => move(-1)}
        />
        <Text variant="small" color="secondary" align="center" aria-live="polite" style={styles.position}>
          {t('photos.position', { position: index + 1, total })}
        </Text>
        <IconButton
          variant="secondary"
          icon="chevron-forward"
          label={t('photos.next')}
          disabled={index + 1 >= total}
          onPress={() => move(1)}
        />
        <Row grow justify="flex-end">
          <Button
            small
            variant="secondary"
            iconOnly={isPhone}
            icon={HAND_OVER.icon}
            label={t(HAND_OVER.text)}
            busy={share.isPending}
            onPress={share.mutate}
          />
        </Row>
      </Row>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: 1120 },
  header: { padding: space.md, paddingLeft: space.gutter },
  footer: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  position: { minWidth: 96 },
});
