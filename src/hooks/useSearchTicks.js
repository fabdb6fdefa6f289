import { useState } from 'react';
import { toggled } from '../utils/toggled';

/**
 * A CheckList's `ticks` for the `total` results of a search on the server, most of which are not loaded. The
 * `selection` is `only` some of them, or all `except` some. Another `filter` starts with none.
 */
export function useSearchTicks(filter, total) {
  const search = JSON.stringify(filter);
  const [state, setState] = useState({ search, all: false, flipped: [] });
  const setAll = (all) => setState({ search, all, flipped: [] });
  if (state.search !== search) setAll(false);

  const { all, flipped } = state;
  const count = all ? total - flipped.length : flipped.length;
  return {
    count,
    setAll,
    all: count === total,
    has: (value) => flipped.includes(value) !== all,
    toggle: (value) => setState({ ...state, flipped: toggled(flipped, value) }),
    selection: all ? { except: flipped } : { only: flipped },
  };
}
