import { StyleSheet, View } from 'react-native';
import { usePages } from '../hooks/usePages';
import { useSort } from '../hooks/useSort';
import { space } from '../styles/theme';
import { Pager } from './Pager';
import { TableHead } from './TableHead';
import { TableRow } from './TableRow';

/**
 * A short table from edge to edge of a Card, showing at most `limit` rows, or `pageSize` at a time. A column is
 * `{key, title, render(row), sortBy(row), numeric, width | flex}`; `initialSort` is `{key, descending}`.
 */
export function Table({ label, columns, rows, keyOf = (row) => row.id, initialSort, limit, pageSize, onPressRow }) {
  const { sorted, sort, onSort } = useSort(rows, columns, initialSort);
  const { page, pager } = usePages(sorted, pageSize);
  return (
    <>
      <View role="table" aria-label={label} style={styles.table}>
        <TableHead columns={columns} sort={sort} onSort={onSort} />
        {page.slice(0, limit).map((row) => (
          <TableRow key={keyOf(row)} columns={columns} row={row} onPress={onPressRow} />
        ))}
      </View>
      <Pager {...pager} />
    </>
  );
}

const styles = StyleSheet.create({
  table: { marginHorizontal: -space.lg },
});
