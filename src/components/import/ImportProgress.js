import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';
import { formatPercent } from '../../utils/format';
import { Card } from '../Card';
import { Lead } from '../Lead';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

/** A file being sent, read or saved, done up to `value` (0 to 1). */
export function ImportProgress({ icon, title, message, value }) {
  return (
    <Card style={styles.card}>
      <Lead icon={icon} title={title} message={message} />
      <ProgressBar label={title} value={value} />
      <Text variant="small" color="secondary" align="center">
        {formatPercent(value * 100, 0)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xl },
});
