import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { NoMatches } from '../../../components/NoMatches';
import { SearchField } from '../../../components/SearchField';
import { TableHead } from '../../../components/TableHead';
import { useSearch } from '../../../hooks/useSearch';
import { useSort } from '../../../hooks/useSort';
import { space } from '../../../styles/theme';
import { skuColumns } from './skuColumns';
import { SkuRow } from './SkuRow';

const PINNED_HEAD = [0];
const textOf = ({ name, sku }) => `${name} ${sku}`;

/** Every SKU with next month's figure and its past error, filling a card or a sheet. Enter takes the first match. */
export function SkuList({ list, chosen, onChoose }) {
  const { t } = useTranslation();
  const columns = useMemo(() => skuColumns(t, list), [t, list]);
  const { query, setQuery, matches } = useSearch(list.skus, textOf);
  const { sorted, sort, onSort } = useSort(matches, columns);

  return (
    <>
      <SearchField
        label={t('forecast.list.search')}
        value={query}
        onChange={setQuery}
        onSubmitEditing={() => sorted[0] && onChoose(sorted[0].sku)}
      />
      {sorted.length === 0 ? (
        <NoMatches />
      ) : (
        <FlatList
          role="table"
          aria-label={t('forecast.list.title')}
          data={sorted}
          keyExtractor={({ sku }) => sku}
          renderItem={({ item }) => (
            <SkuRow columns={columns} row={item} chosen={item.sku === chosen} onChoose={onChoose} />
          )}
          ListHeaderComponent={<TableHead columns={columns} sort={sort} onSort={onSort} />}
          stickyHeaderIndices={PINNED_HEAD}
          initialNumToRender={14}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          style={styles.list}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.lg, marginTop: -space.sm },
});
