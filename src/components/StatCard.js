import { StyleSheet } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { space } from '../styles/theme';
import { Card } from './Card';
import { Row } from './Row';
import { Text } from './Text';

const LONG_FIGURE = 9;
const HUGE_FIGURE = 12;

/** One headline figure. `change` is a Change element; `note` says what the figure is made of. */
export function StatCard({ label, value, color, change, changeNote, note }) {
  const isHuge = useLayout().isPhone && value.length > HUGE_FIGURE;
  return (
    <Card fill role="group" aria-label={label} style={styles.card}>
      <Text variant="small" color="secondary" style={styles.label}>
        {label}
      </Text>
      <Text
        variant="title"
        color={color}
        style={[value.length > LONG_FIGURE && styles.longFigure, isHuge && styles.hugeFigure]}
      >
        {value}
      </Text>
      {Boolean(change || changeNote) && (
        <Row wrap gap="xs">
          {change}
          <Text variant="caption" color="secondary">
            {changeNote}
          </Text>
        </Row>
      )}
      {Boolean(note) && (
        <Text variant="caption" color="secondary">
          {note}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  // A long label takes some of the padding rather than wrap, which would put its figure out of line with the next.
  label: { marginRight: -space.md },
  longFigure: { fontSize: 18 },
  hugeFigure: { fontSize: 14 },
});
