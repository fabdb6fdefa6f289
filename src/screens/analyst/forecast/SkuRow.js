import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { cellLayout } from '../../../components/TableRow';
import { Touchable } from '../../../components/Touchable';
import { colors, space } from '../../../styles/theme';

export const SkuRow = memo(function SkuRow({ columns, row, height, chosen, onChoose }) {
  return (
    <Touchable
      role="row"
      aria-current={chosen}
      onPress={() => onChoose(row.sku)}
      activeColor={chosen ? colors.accentTint : colors.page}
      style={[styles.row, { height }, chosen && styles.chosen]}
    >
      {columns.map((column) => (
        <View key={column.key} role="cell" style={cellLayout(column)}>
          {column.render(row)}
        </View>
      ))}
    </Touchable>
  );
});

const MARK_WIDTH = 3;

const styles = StyleSheet.create({
  row: {
    borderLeftColor: colors.clear,
    borderLeftWidth: MARK_WIDTH,
    flexDirection: 'row',
    gap: space.md,
    paddingLeft: space.lg - MARK_WIDTH,
    paddingRight: space.lg,
  },
  chosen: { backgroundColor: colors.accentTint, borderLeftColor: colors.accent },
});
