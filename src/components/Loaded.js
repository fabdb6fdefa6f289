import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useConnected } from '../hooks/useConnected';
import { colors, space } from '../styles/theme';
import { errorText } from '../utils/errorText';
import { formatAge } from '../utils/format';
import { isUnanswered, outageOf } from '../utils/outage';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

/**
 * Shows a read in each of its states: `skeleton` while it loads, a retry if it failed, and `children(data)` once there
 * is data, with its age if it could not be refreshed, and dimmed while the answer to new filters loads.
 */
export function Loaded({ query, skeleton = <Skeleton count={4} />, children }) {
  const { t } = useTranslation();
  const connected = useConnected();
  const { data, error, dataUpdatedAt, isPlaceholderData } = query;
  const outage = isUnanswered(error) && outageOf({ connected, error });
  const icon = outage ? 'cloud-offline-outline' : 'alert-circle-outline';
  const retry = error && { label: t('actions.retry'), onPress: query.refetch, busy: query.isFetching };

  if (data === undefined && error) {
    const title = t(outage === 'offline' ? 'reading.offline' : 'reading.failed');
    return <EmptyState icon={icon} tone="warning" title={title} message={errorText(t, error)} action={retry} />;
  }
  if (data === undefined) {
    return (
      <View style={styles.loading}>
        {skeleton}
        <ActivityIndicator aria-label={t('reading.loading')} color={colors.outline} style={styles.spinner} />
      </View>
    );
  }

  const stale = error && t(`reading.withAge.${outage || 'failed'}`, { age: formatAge(dataUpdatedAt) });
  return (
    <View aria-busy={isPlaceholderData} style={[styles.content, isPlaceholderData && styles.dimmed]}>
      {stale && <Notice tone="warning" icon={icon} message={stale} action={retry} />}
      {children(data)}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { gap: space.md },
  spinner: { alignSelf: 'center', position: 'absolute', top: 28 },
  content: { flexGrow: 1, flexShrink: 1, gap: space.md },
  dimmed: { opacity: 0.55 },
});
