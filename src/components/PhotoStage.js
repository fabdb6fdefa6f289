import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePicture } from '../hooks/usePicture';
import { colors, space } from '../styles/theme';
import { errorText } from '../utils/errorText';
import { Notice } from './Notice';

/** One photo as large as there is room for, as its thumbnail until it has loaded. */
export function PhotoStage({ photo, gestures: { stageProps, transform } }) {
  const { t } = useTranslation();
  const full = usePicture(photo.path, 'full', photo.local);
  const thumbnail = usePicture(photo.path, 'thumbnail', photo.local);
  const source = full.data ?? thumbnail.data;

  return (
    <View {...stageProps} style={styles.stage}>
      {source && (
        <View style={[StyleSheet.absoluteFill, styles.untouchable, { transform }]}>
          <Image
            source={source}
            accessibilityLabel={photo.title}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            style={styles.picture}
          />
        </View>
      )}
      {full.isFetching && <ActivityIndicator aria-label={t('reading.loading')} color={colors.onAccent} />}
      {full.error && (
        <Notice
          tone="warning"
          message={errorText(t, full.error)}
          action={{ label: t('actions.retry'), onPress: full.refetch }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    backgroundColor: colors.darkBar,
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    padding: space.gutter,
    userSelect: 'none',
  },
  untouchable: { pointerEvents: 'none' },
  picture: { flex: 1 },
});
