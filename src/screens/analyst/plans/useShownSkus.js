import { useEffect, useMemo } from 'react';
import { skuSearchText } from '../../../../domain/products';
import { useHeld } from '../../../hooks/useHeld';
import { useSearch } from '../../../hooks/useSearch';
import { figuresOf } from './figures';

/** The SKUs that the search and "short only" leave. One that is mended stays until the view changes. */
export function useShownSkus(skus, { page, shortOnly, askedSku }) {
  const { query, setQuery, matches } = useSearch(skus, skuSearchText, askedSku);
  useEffect(() => setQuery(askedSku), [askedSku, setQuery]);

  const short = shortOnly ? skus.filter((sku) => figuresOf(sku, page).isShort).map(({ sku }) => sku) : [];
  const held = useHeld(shortOnly ? page.from : null, short);
  const shown = useMemo(
    () => (shortOnly ? matches.filter(({ sku }) => held.has(sku)) : matches),
    [shortOnly, held, matches],
  );
  return { shown, search: { value: query, onChange: setQuery } };
}
