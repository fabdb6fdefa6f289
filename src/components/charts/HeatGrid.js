import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useArrowKeys } from '../../hooks/useArrowKeys';
import { useLayout } from '../../hooks/useLayout';
import { useWidth } from '../../hooks/useWidth';
import { heatSteps, space } from '../../styles/theme';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';
import { HeatCell } from './HeatCell';
import { HeatHeading } from './HeatHeading';

const NARROWEST_CELL = 66;
const ROW_HEIGHT = 52;
const SEAM = 2;

// Where the columns do not all fit, the last in sight is cut in half, which shows that there are more.
function widthOfColumns(count, room) {
  const fitting = room / NARROWEST_CELL;
  if (count <= fitting || fitting < 1) return count * NARROWEST_CELL;
  return (count * room) / (Math.floor(fitting - 0.5) + 0.5);
}

/**
 * Figures in a grid that is darker where they are larger. The row names stay in view while the columns scroll.
 *
 * `rows` are `{key, title, detail, onPress, cells}` and `columns` are `{key, title, detail, onPress}`. A cell is
 * `{value, description, onPress}`, or null where there is no figure. The description of the cell under the pointer takes
 * the place of `hint`.
 */
export function HeatGrid({ label, rows, columns, format, hint }) {
  const { isPhone } = useLayout();
  const { fontScale } = useWindowDimensions();
  const [room, onLayout] = useWidth();
  const [pointed, setPointed] = useState(null);
  const keysAt = useArrowKeys([
    [null, ...columns.map(({ onPress }) => onPress)],
    ...rows.map((row) => [row.onPress, ...row.cells]),
  ]);

  const cells = rows.flatMap((row) => row.cells).filter(Boolean);
  const largest = cells.reduce((most, { value }) => Math.max(most, value), 0);
  const described = cells.some(({ description }) => description === pointed);
  const line = { height: ROW_HEIGHT * Math.max(1, fontScale) };

  return (
    <Column gap="md" role="group" aria-label={label}>
      <View style={styles.across}>
        <View style={[styles.down, isPhone ? styles.narrowNames : styles.names]}>
          <View style={line} />
          {rows.map(({ key, title, detail, onPress }, down) => (
            <HeatHeading
              key={key}
              title={title}
              detail={detail}
              onPress={onPress}
              keys={keysAt(down + 1, 0)}
              style={line}
            />
          ))}
        </View>
        <ScrollView horizontal onLayout={onLayout} style={styles.scroller} contentContainerStyle={styles.fill}>
          <View style={[styles.down, styles.fill, { width: widthOfColumns(columns.length, room) }]}>
            <View style={[styles.across, line]}>
              {columns.map(({ key, title, detail, onPress }, across) => (
                <HeatHeading
                  key={key}
                  above
                  title={title}
                  detail={detail}
                  onPress={onPress}
                  keys={keysAt(0, across + 1)}
                />
              ))}
            </View>
            {rows.map((row, down) => (
              <View key={row.key} style={[styles.across, line]}>
                {row.cells.map((cell, across) => (
                  <HeatCell
                    key={columns[across].key}
                    {...cell}
                    text={cell && format(cell.value)}
                    share={cell?.value / largest}
                    onPoint={setPointed}
                    keys={keysAt(down + 1, across + 1)}
                  />
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
      </View>
      <Row gap="md" align="flex-start" justify="space-between">
        <Text variant="caption" color={described ? 'text' : 'secondary'} style={styles.hint}>
          {described ? pointed : hint}
        </Text>
        <Row gap="xs" aria-hidden>
          <Text variant="caption" color="secondary">
            {format(0)}
          </Text>
          <View style={styles.ramp}>
            {heatSteps.map(({ fill }) => (
              <View key={fill} style={[styles.fill, { backgroundColor: fill }]} />
            ))}
          </View>
          <Text variant="caption" color="secondary">
            {format(largest)}
          </Text>
        </Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', gap: SEAM },
  down: { gap: SEAM },
  fill: { flexGrow: 1 },
  names: { maxWidth: 220, width: '26%' },
  narrowNames: { width: '36%' },
  scroller: { flex: 1 },
  hint: { minHeight: 32 },
  ramp: { borderRadius: space.xs, flexDirection: 'row', height: 8, overflow: 'hidden', width: 48 },
});
