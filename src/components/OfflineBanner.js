import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../hooks/useRecords';
import { colors, ruleBelow, space } from '../styles/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const { outage } = useSyncStatus();
  if (!outage) return null;

  return (
    <Row role="status" justify="center" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={14} color="onQuiet" />
      <Text variant="caption" color="onQuiet">
        {t(`sync.banner.${outage}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { ...ruleBelow, backgroundColor: colors.quiet, paddingHorizontal: space.gutter, paddingVertical: 6 },
});
