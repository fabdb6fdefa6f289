import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { sum } from '../../domain/lists';
import { space } from '../styles/theme';

/**
 * Cards in rows; those with `fill` are as high as their row. `columns` is a count, or each column's share of the width,
 * such as `[3, 2]`. The cards have one parent, so each keeps its state when the columns change.
 */
export function Grid({ columns, children }) {
  const shares = Array.isArray(columns) ? columns : Array(columns).fill(1);
  // Rounded down, or three thirds could be too wide for one row.
  const widths = shares.map((share) => `${Math.floor((10_000 * share) / sum(shares)) / 100}%`);

  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((cell, index) => (
        <View key={cell.key} style={[styles.cell, { width: widths[index % widths.length] }]}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.md / 2, rowGap: space.md },
  cell: { paddingHorizontal: space.md / 2 },
});
