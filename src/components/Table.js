import { StyleSheet, View } from 'react-native';
import { useSort } from '../hooks/useSort';
import { space } from '../styles/theme';
import { TableHead } from './TableHead';
import { TableRow } from './TableRow';

/**
 * A short table from edge to edge of a Card, showing at most `limit` rows. A column is
 * `{key, title, render(row), sortBy(row), numeric, width | flex}`; `initialSort` is `{key, descending}`.
 */
export function Table({ label, columns, rows, keyOf = (row) => row.id, initialSort, limit, onPressRow }) {
  const { sorted, sort, onSort } = useSort(rows, columns, initialSort);
  return (
    <View role="table" aria-label={label} style={styles.table}>
      <TableHead columns={columns} sort={sort} onSort={onSort} />
      {sorted.slice(0, limit).map((row) => (
        <TableRow key={keyOf(row)} columns={columns} row={row} onPress={onPressRow} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { marginHorizontal: -space.lg },
});
