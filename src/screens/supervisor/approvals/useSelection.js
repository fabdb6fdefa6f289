import { useCallback, useState } from 'react';
import { MAX_DECIDED_AT_ONCE } from '../../../../domain/approvals';
import { toggled } from '../../../utils/toggled';

/** The ticked ones among `orders`. An order that arrives later is never ticked unseen, and one that leaves is let go. */
export function useSelection(orders) {
  const [ids, setIds] = useState([]);
  const ticked = new Set(ids);
  const selected = orders.filter(({ id }) => ticked.has(id)).slice(0, MAX_DECIDED_AT_ONCE);
  const select = (some) => setIds(some.map(({ id }) => id));
  if (selected.length < ticked.size) select(selected);

  const toggle = useCallback((id) => setIds((before) => toggled(before, id)), []);
  return { selected, select, toggle, has: (id) => ticked.has(id) };
}
