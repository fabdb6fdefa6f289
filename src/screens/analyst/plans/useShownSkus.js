import { useEffect, useMemo, useState } from 'react';
import { useSearch } from '../../../hooks/useSearch';
import { figuresOf } from './figures';

const searchText = ({ name, sku }) => `${name} ${sku}`;

/** The SKUs that the search and "short only" leave. One that is mended stays until the view changes, not to vanish mid-typing. */
export function useShownSkus(skus, { page, shortOnly, askedSku }) {
  const { query, setQuery, matches } = useSearch(skus, searchText, askedSku);
  useEffect(() => setQuery(askedSku), [askedSku, setQuery]);

  const scope = shortOnly ? page.from : null;
  const [held, setHeld] = useState({ scope, skus: new Set() });

  const short = shortOnly ? skus.filter((sku) => figuresOf(sku, page).isShort).map(({ sku }) => sku) : [];
  if (held.scope !== scope) setHeld({ scope, skus: new Set(short) });
  else if (short.some((sku) => !held.skus.has(sku))) setHeld({ scope, skus: new Set([...held.skus, ...short]) });

  const shown = useMemo(
    () => (held.scope ? matches.filter(({ sku }) => held.skus.has(sku)) : matches),
    [held, matches],
  );
  return { shown, search: { value: query, onChange: setQuery } };
}
