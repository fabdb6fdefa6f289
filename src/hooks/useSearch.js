import { useDeferredValue, useMemo, useState } from 'react';
import { keyMatcher, looseKey } from '../../domain/names';

const FEW_ITEMS = 6;

/** Narrows `items` as the user types. `textOf` gives an item's searchable text, and must not change between renders. */
export function useSearch(items, textOf, firstQuery = '') {
  const [query, setQuery] = useState(firstQuery);
  const settledQuery = useDeferredValue(query);
  const keys = useMemo(() => items.map((item) => looseKey(textOf(item))), [items, textOf]);
  const matches = useMemo(() => {
    const isMatch = keyMatcher(settledQuery);
    return settledQuery ? items.filter((_, index) => isMatch(keys[index])) : items;
  }, [items, keys, settledQuery]);
  // A box that holds text stays when its list shrinks, or it could not be cleared.
  const needsBox = (few = FEW_ITEMS) => items.length > few || query !== '';
  return { query, setQuery, matches, needsBox };
}
