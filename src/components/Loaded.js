import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useConnected } from '../hooks/useConnected';
import { colors, space } from '../styles/theme';
import { errorText } from '../utils/errorText';
import { isUnanswered, outageOf } from '../utils/outage';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';
import { StaleNotice } from './StaleNotice';

const FAILED_READS = { type: 'active', predicate: ({ state }) => state.error };

/**
 * Shows a read in each of its states: `skeleton` while it loads, a retry if it failed, and `children(data)` once there
 * is data, with its age if it could not be refreshed, and dimmed while the answer to new filters loads.
 * A failure hides any filters among the children, so while some are set, `onClear` (with its `clearLabel`) is the way back.
 */
export function Loaded({ query, skeleton = <Skeleton count={4} />, onClear, clearLabel, children }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const connected = useConnected();
  const { data, error, dataUpdatedAt, isPlaceholderData } = query;
  const outage = isUnanswered(error) && outageOf({ connected, error });
  const icon = outage ? 'cloud-offline-outline' : 'alert-circle-outline';
  const retry = error && { label: t('actions.retry'), onPress: tryAgain, busy: query.isFetching };

  function tryAgain() {
    query.refetch();
    queryClient.refetchQueries(FAILED_READS, { cancelRefetch: false });
  }

  if (data === undefined && error) {
    const title = t(outage === 'offline' ? 'reading.offline' : 'reading.failed');
    const wayBack = onClear && { label: clearLabel ?? t('supply.clearFilters'), onPress: onClear };
    return (
      <EmptyState
        icon={icon}
        tone="warning"
        title={title}
        message={errorText(t, error)}
        action={retry}
        otherAction={wayBack}
      />
    );
  }
  if (data === undefined) {
    return (
      <View style={styles.loading}>
        {skeleton}
        <ActivityIndicator aria-label={t('reading.loading')} color={colors.outline} style={styles.spinner} />
      </View>
    );
  }

  return (
    <View aria-busy={isPlaceholderData} style={[styles.content, isPlaceholderData && styles.dimmed]}>
      <StaleNotice cause={error && (outage || 'failed')} readAt={dataUpdatedAt} icon={icon} action={retry}>
        {children(data)}
      </StaleNotice>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { gap: space.md },
  spinner: { alignSelf: 'center', position: 'absolute', top: 28 },
  content: { flexGrow: 1, flexShrink: 1, gap: space.md },
  dimmed: { opacity: 0.55 },
});
