import { useMemo, useState } from 'react';

const collator = new Intl.Collator(undefined, { numeric: true });

export const byName = (a, b) => collator.compare(a.name, b.name);

export const useByName = (records) => useMemo(() => [...records].sort(byName), [records]);

const isEmpty = (value) => value === null || value === undefined;

function compare(a, b, direction) {
  if (isEmpty(a) || isEmpty(b)) return isEmpty(a) - isEmpty(b);
  return direction * (typeof a === 'string' ? collator.compare(a, b) : a - b);
}

/** Sorts `rows` by the pressed column's `sortBy`. Figures start with the largest, and empty values always come last. */
export function useSort(rows, columns, initialSort = null) {
  const [sort, setSort] = useState(initialSort);
  const sortBy = columns.find((column) => column.key === sort?.key)?.sortBy;
  const direction = sort?.descending ? -1 : 1;

  const sorted = useMemo(
    () => (sortBy ? [...rows].sort((a, b) => compare(sortBy(a), sortBy(b), direction)) : rows),
    [rows, sortBy, direction],
  );
  const onSort = ({ key, numeric = false }) =>
    setSort({ key, descending: sort?.key === key ? !sort.descending : numeric });
  return { sorted, sort, onSort };
}
