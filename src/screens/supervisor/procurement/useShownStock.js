import { useMemo } from 'react';
import { isLow } from '../../../../domain/procurement';
import { useFilters } from '../../../hooks/useFilters';
import { useHeld } from '../../../hooks/useHeld';
import { useSearch } from '../../../hooks/useSearch';

const FILTERS = {
  low: isLow,
  out: ({ qty }) => qty <= 0,
  unset: ({ minStock, targetStock }) => targetStock <= minStock,
};

const searchText = ({ name, sku, supplierName }) => `${name} ${sku} ${supplierName}`;

export const idOf = ({ productId }) => productId;

/** The products that the search and the chosen filter leave, and how many each filter would. */
export function useShownStock(products) {
  const { filters, change } = useFilters(['only']);
  const { query, setQuery, matches } = useSearch(products, searchText);
  const only = Object.keys(FILTERS).find((name) => name === filters.only);
  const held = useHeld(only, only ? products.filter(FILTERS[only]).map(idOf) : []);
  const showOnly = (name) => change({ only: name });

  return {
    shown: useMemo(
      () => (only ? matches.filter((product) => held.has(idOf(product))) : matches),
      [only, held, matches],
    ),
    counts: Object.entries(FILTERS).map(([name, passes]) => [name, products.filter(passes).length]),
    search: { value: query, onChange: setQuery },
    only,
    showOnly,
    showAll() {
      setQuery('');
      showOnly(undefined);
    },
  };
}
