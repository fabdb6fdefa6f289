/**
 * The search and sort of the list of SKUs, which outlive it as it moves between a card and a sheet. As the screen's
 * state, each letter typed would redraw the forecast.
 */
export function createListMemory() {
  const kept = { query: '', sort: null };
  return {
    recall: () => kept,
    keep(changes) {
      Object.assign(kept, changes);
    },
  };
}
