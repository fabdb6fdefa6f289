import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useRecords, useSyncStatus } from '../../../hooks/useRecords';
import { colors, radius, space } from '../../../styles/theme';

const MOST_SHOWN = 99;

/** The Sync tab's count of unsent records. It turns red, and stays, while something needs the agent. */
export function PendingCount({ style }) {
  const { t } = useTranslation();
  const { pending, errors } = useSyncStatus();
  const losses = useRecords('loss').length;
  const count = pending || losses;
  if (count === 0) return null;

  return (
    <View
      role="img"
      aria-label={pending > 0 ? t('sync.count', { count }) : t('sync.standing.lost.title')}
      style={[styles.count, errors + losses > 0 && styles.urgent, style]}
    >
      <Text variant="caption" color="onAccent" bold maxFontSizeMultiplier={1.3}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    alignItems: 'center',
    backgroundColor: colors.accent,
    borderRadius: radius.pill,
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
  },
  urgent: { backgroundColor: colors.danger },
});
