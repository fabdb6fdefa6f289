import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';
import { Row } from '../Row';
import { Text } from '../Text';
import { Swatch } from './Swatch';

/** `entries` are `{label, color, kind, dashed}`. */
export function Legend({ entries }) {
  return (
    <Row wrap style={styles.legend}>
      {entries.map((entry) => (
        <Row key={entry.label} gap="xs" style={styles.entry}>
          <Swatch {...entry} />
          <Text variant="caption" color="secondary">
            {entry.label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: space.md, flexShrink: 1, rowGap: space.xs },
  entry: { flexShrink: 1 },
});
