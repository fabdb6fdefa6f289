import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { skuSearchText } from '../../../../domain/products';
import { GridRows } from '../../../components/GridRows';
import { NoMatches } from '../../../components/NoMatches';
import { SearchField } from '../../../components/SearchField';
import { TableHead } from '../../../components/TableHead';
import { useSearch } from '../../../hooks/useSearch';
import { useSort } from '../../../hooks/useSort';
import { space } from '../../../styles/theme';
import { skuColumns } from './skuColumns';
import { SkuRow } from './SkuRow';

const ROW_HEIGHT = 64;

/**
 * Every SKU with next month's figure and its past error, filling a card or a sheet. Enter takes the first match.
 * Its search and sort are kept in `memory`.
 */
export function SkuList({ list, chosen, memory, onChoose }) {
  const { t } = useTranslation();
  const columns = useMemo(() => skuColumns(t, list), [t, list]);
  const { query, setQuery, matches } = useSearch(list.skus, skuSearchText, memory.recall().query);
  const { sorted, sort, onSort } = useSort(matches, columns, memory.recall().sort);
  const height = Math.round(ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale));
  const rows = useRef(null);

  useEffect(() => memory.keep({ query, sort }), [memory, query, sort]);

  function revealChosen() {
    const index = sorted.findIndex(({ sku }) => sku === chosen);
    if (index >= 0) rows.current.reveal(index);
  }
  const onChosen = useEffectEvent(revealChosen);
  useEffect(() => onChosen(), [chosen]);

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
        <View style={styles.list}>
          <GridRows
            ref={rows}
            label={t('forecast.list.title')}
            head={<TableHead columns={columns} sort={sort} onSort={onSort} />}
            rows={sorted}
            rowHeight={height}
            renderRow={(row) => (
              <SkuRow key={row.sku} chosen={row.sku === chosen} {...{ columns, row, height, onChoose }} />
            )}
            onMeasured={revealChosen}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, marginHorizontal: -space.lg, marginTop: -space.sm },
});
