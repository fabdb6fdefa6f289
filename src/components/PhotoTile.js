import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePicture } from '../hooks/usePicture';
import { colors, space, surface } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function PhotoTile({ photo, onPress }) {
  const { t } = useTranslation();
  const { data: source, isError } = usePicture(photo.path, 'thumbnail', photo.local);

  return (
    <Touchable
      label={[photo.title, ...photo.details].join(', ')}
      onPress={onPress}
      activeColor={colors.page}
      style={styles.tile}
    >
      <View style={styles.frame}>
        {source && <Image source={source} accessibilityLabel="" cachePolicy="none" style={StyleSheet.absoluteFill} />}
        {isError && (
          <>
            <Icon name="cloud-offline-outline" color="onQuiet" />
            <Text variant="caption" color="onQuiet">
              {t('photos.notLoaded')}
            </Text>
          </>
        )}
      </View>
      <View style={styles.caption}>
        <Text variant="label" lines={1}>
          {photo.title}
        </Text>
        {photo.details.map((detail, index) => (
          <Text key={index} variant="caption" color="secondary" lines={1}>
            {detail}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { ...surface, overflow: 'hidden' },
  frame: {
    alignItems: 'center',
    aspectRatio: 4 / 3,
    backgroundColor: colors.quiet,
    gap: space.xs,
    justifyContent: 'center',
  },
  caption: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
