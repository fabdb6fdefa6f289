import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { productOf } from '../../../../domain/orderDraft';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { useHeld } from '../../../hooks/useHeld';
import { useLayout } from '../../../hooks/useLayout';
import { useRecordMap } from '../../../hooks/useRecords';
import { useSearch } from '../../../hooks/useSearch';
import { ProductCards } from './ProductCards';
import { ProductFilters } from './ProductFilters';

const textOf = ({ name, sku, barcode }) => `${name}|${sku}|${barcode}`;

export function ProductList({ range: { products, usual }, draft: { order, quantities }, till, onScan }) {
  const { t } = useTranslation();
  const { isDesktop } = useLayout();
  const list = useRef(null);
  const [filter, setFilter] = useState('all');
  const productsById = useRecordMap('product');
  const showsOrder = filter === 'ordered';
  // A card must not vanish from under the thumb at zero.
  const orderedIds = useHeld(showsOrder, showsOrder ? [...quantities.keys()] : []);
  const ordered = useMemo(() => [...orderedIds].map((id) => productOf(productsById, id)), [orderedIds, productsById]);
  const { query, setQuery, matches } = useSearch(showsOrder ? ordered : products, textOf);

  const shown = useMemo(() => {
    const passes = { usual: ({ id }) => usual.has(id), stocked: ({ stock }) => stock > 0 }[filter];
    return passes ? matches.filter(passes) : matches;
  }, [matches, filter, usual]);
  const stockIsKnown = useMemo(() => products.some(({ stock }) => stock !== null), [products]);

  const chooseFilter = useCallback((next) => {
    setFilter(next);
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, []);

  function search(typed) {
    chooseFilter(query ? filter : 'all');
    setQuery(typed);
  }

  return (
    <Column grow gap="md">
      <Row>
        <SearchField
          label={t('orders.builder.search')}
          value={query}
          onChange={search}
          selectTextOnFocus
          style={styles.search}
        />
        {onScan && (
          <Button
            small
            variant="secondary"
            icon="barcode-outline"
            iconOnly={!isDesktop}
            label={t('orders.scan.title')}
            onPress={onScan}
          />
        )}
      </Row>
      <ProductFilters {...{ filter, stockIsKnown }} hasUsual={usual.size > 0} onChange={chooseFilter} />
      <ProductCards
        ref={list}
        products={shown}
        {...{ quantities, usual, till }}
        rejectReason={!query && order?.rejectReason}
        showsOrder={showsOrder && !query}
        onFilter={chooseFilter}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
});
