import { FlatList, StyleSheet, View } from 'react-native';
import { useListWindow } from '../hooks/useListWindow';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { space } from '../styles/theme';
import { NoMatches } from './NoMatches';

/** A `keyOf` for rows that keep no state: a search then changes the texts that are there instead of building new rows. */
export const byPlace = (row, index) => index;

/** A list of cards of any length, filling a Screen with `scroll={false}`. `header` scrolls away with it. */
export function CardList({
  rows,
  keyOf = (row) => row.id,
  renderCard,
  header,
  empty = <NoMatches />,
  windowSize,
  ...props
}) {
  return (
    <View style={styles.edgeToEdge}>
      <FlatList
        data={rows}
        keyExtractor={(row, index) => String(keyOf(row, index))}
        renderItem={({ item, index }) => <View style={styles.item}>{renderCard(item, index)}</View>}
        ListHeaderComponent={header && <View style={styles.item}>{header}</View>}
        ListEmptyComponent={empty}
        keyboardShouldPersistTaps="handled"
        // On Android a card that the keyboard pushes out of view would lose its focus and close its dialog.
        removeClippedSubviews={false}
        initialNumToRender={8}
        tabIndex={0}
        contentContainerStyle={styles.content}
        {...useListWindow(windowSize)}
        {...usePullToRefresh()}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { flex: 1, marginHorizontal: -space.gutter },
  content: { flexGrow: 1, paddingBottom: space.sm, paddingHorizontal: space.gutter },
  item: { gap: space.md, paddingBottom: space.md },
});
