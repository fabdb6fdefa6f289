import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePicture } from '../../../hooks/usePicture';
import { colors, radius, size } from '../../../styles/theme';

export function LastShot({ photo }) {
  const { t } = useTranslation();
  const { data: source } = usePicture(photo.path, 'thumbnail', photo.local);
  return <Image source={source} accessibilityLabel={t('camera.last')} cachePolicy="none" style={styles.shot} />;
}

const styles = StyleSheet.create({
  shot: { backgroundColor: colors.quiet, borderRadius: radius.input, height: size.touch, width: size.touch },
});
