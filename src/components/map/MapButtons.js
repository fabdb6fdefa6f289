import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { size, space } from '../../styles/theme';
import { Column } from '../Column';
import { IconButton } from '../IconButton';

/** The corner that the buttons cover. */
export const BUTTONS_BOX = { width: size.touch + space.md, height: 3 * (size.touch + space.xs) + space.sm };

export function MapButtons({ onZoom, onFit }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" style={styles.buttons}>
      {onZoom && <IconButton variant="secondary" icon="add" label={t('team.map.zoomIn')} onPress={() => onZoom(2)} />}
      {onZoom && (
        <IconButton variant="secondary" icon="remove" label={t('team.map.zoomOut')} onPress={() => onZoom(0.5)} />
      )}
      <IconButton variant="secondary" icon="scan-outline" label={t('team.map.fit')} onPress={onFit} />
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', right: space.sm, top: space.sm },
});
