import { Image } from 'expo-image';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePicture } from '../hooks/usePicture';
import { colors, space } from '../styles/theme';
import { errorText } from '../utils/errorText';
import { Notice } from './Notice';

const SWIPE_DISTANCE = 48;

/** One photo as large as there is room for, as its thumbnail until it has loaded. A swipe gives `onSwipe(1 | -1)`. */
export function PhotoStage({ photo, onSwipe }) {
  const { t } = useTranslation();
  const full = usePicture(photo.path, 'full');
  const thumbnail = usePicture(photo.path, 'thumbnail');
  const source = full.data ?? thumbnail.data;
  const touchedAt = useRef(0);

  function touch({ nativeEvent }) {
    touchedAt.current = nativeEvent.pageX;
  }
  function release({ nativeEvent }) {
    const travelled = touchedAt.current - nativeEvent.pageX;
    if (Math.abs(travelled) > SWIPE_DISTANCE) onSwipe(Math.sign(travelled));
  }

  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderGrant={touch}
      onResponderRelease={release}
      style={styles.stage}
    >
      {source && (
        <Image
          source={source}
          accessibilityLabel={photo.title}
          contentFit="contain"
          cachePolicy="none"
          style={[StyleSheet.absoluteFill, styles.picture]}
        />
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
  stage: { alignItems: 'center', flex: 1, justifyContent: 'center', padding: space.gutter },
  picture: { pointerEvents: 'none' },
});
