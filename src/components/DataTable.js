import { FlatList, StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { useListWindow } from '../hooks/useListWindow';
import { useSort } from '../hooks/useSort';
import { space, surface } from '../styles/theme';
import { CardList } from './CardList';
import { NoMatches } from './NoMatches';
import { TableHead } from './TableHead';
import { TableRow } from './TableRow';

const PINNED_HEAD = [0];

/**
 * A list of any length, filling a Screen with `scroll={false}`: a table with a Table's `columns` where there is room,
 * and `renderCard(row)` on a phone. `header` stands above it, and `afterCards` ends the phone's list.
 */
export function DataTable({
  label,
  columns,
  rows,
  keyOf = (row) => row.id,
  initialSort,
  onPressRow,
  renderCard,
  header,
  afterCards,
  empty = <NoMatches />,
  onEndReached,
}) {
  const { isPhone } = useLayout();
  const listWindow = useListWindow();
  const { sorted, sort, onSort } = useSort(rows, columns, initialSort);

  if (isPhone)
    return (
      <CardList
        rows={sorted}
        ListFooterComponent={afterCards}
        {...{ keyOf, renderCard, header, empty, onEndReached }}
      />
    );
  return (
    <>
      {header}
      {rows.length === 0 ? (
        empty
      ) : (
        <View style={styles.card}>
          <FlatList
            role="table"
            aria-label={label}
            tabIndex={0}
            data={sorted}
            keyExtractor={(row, index) => String(keyOf(row, index))}
            renderItem={({ item }) => <TableRow columns={columns} row={item} onPress={onPressRow} />}
            ListHeaderComponent={<TableHead columns={columns} sort={sort} onSort={onSort} />}
            stickyHeaderIndices={PINNED_HEAD}
            initialNumToRender={18}
            {...listWindow}
            keyboardShouldPersistTaps="handled"
            onEndReached={onEndReached}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { ...surface, flexShrink: 1, marginBottom: space.gutter, overflow: 'hidden' },
});
