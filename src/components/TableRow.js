import { isValidElement, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, size, space } from '../styles/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const cellLayout = ({ width, flex = 1, numeric, centred }) => [
  styles.cell,
  width ? { width } : { flex },
  numeric && styles.numeric,
  centred && styles.centred,
];

export const TableRow = memo(function TableRow({ columns, row, height, onPress }) {
  const cells = columns.map((column) => {
    const content = column.render ? column.render(row) : row[column.key];
    return (
      <View key={column.key} role="cell" style={cellLayout(column)}>
        {isValidElement(content) ? (
          content
        ) : (
          <Text variant="small" align={column.numeric ? 'right' : 'left'} lines={2}>
            {content}
          </Text>
        )}
      </View>
    );
  });

  if (!onPress)
    return (
      <View role="row" style={[styles.row, height && { height, paddingVertical: 0 }]}>
        {cells}
      </View>
    );
  return (
    <Touchable role="row" onPress={() => onPress(row)} activeColor={colors.page} style={styles.row}>
      {cells}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    borderBottomColor: colors.quiet,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: space.md,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  cell: { justifyContent: 'center' },
  numeric: { alignItems: 'flex-end' },
  centred: { alignItems: 'center' },
});
