import { useState } from 'react';

/** One page of `items`, and the props of the Pager that turns it. Other items start from the first page again. */
export function usePages(items, pageSize = items.length) {
  const [turned, setTurned] = useState(null);
  const start = turned?.items === items ? turned.start : 0;
  return {
    page: items.slice(start, start + pageSize),
    pager: { start, pageSize, total: items.length, onTurn: (next) => setTurned({ items, start: next }) },
  };
}
