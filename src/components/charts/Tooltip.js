import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '../../styles/theme';
import { Row } from '../Row';
import { Text } from '../Text';
import { Swatch } from './Swatch';

export const TOOLTIP_WIDTH = 200;

/** One month's exact figures. `lines` are series with their `text`. */
export function Tooltip({ title, note, lines, left }) {
  return (
    <View aria-hidden style={[styles.tooltip, { left }]}>
      <Text variant="label">{title}</Text>
      {lines.map((line) => (
        <Row key={line.label} wrap gap="xs">
          <Swatch {...line} />
          <Text variant="caption" color="secondary">
            {line.label}
          </Text>
          <Text variant="caption" align="right" bold style={styles.figure}>
            {line.text}
          </Text>
        </Row>
      ))}
      {Boolean(note) && (
        <Text variant="caption" color="warning">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderRadius: radius.input,
    borderWidth: 1,
    gap: space.xs,
    padding: 10,
    pointerEvents: 'none',
    position: 'absolute',
    top: -space.section,
    width: TOOLTIP_WIDTH,
    ...shadows.floating,
  },
  figure: { flexGrow: 1 },
});
