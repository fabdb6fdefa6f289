import { groupBy, indexBy } from '../../../domain/lists';
import { createCellEditor } from './cellEditor';

/**
 * The cell editor of a grid, which it keeps up to date in the read cache under `gridKey`. The `grid` says how:
 * - `list` names the reply's rows, which `keyOf`, `figureIn` and `withFigures` read and change;
 * - `save(api, drafts)` takes up to `batchSize` cells, and may be refused with `conflictCode`;
 * - `toConflict` turns each conflict of that refusal into `{row, column, theirs}`.
 * A read whose `meta.follows` is the grid's `path` is refreshed after each save.
 */
export function createGridEditor(grid, { api, queryClient, gridKey, unsaved }) {
  const { list, keyOf } = grid;
  const query = { queryKey: gridKey };
  let known = { rows: null };

  function read({ row, column }) {
    const rows = queryClient.getQueryData(gridKey)?.[list];
    if (rows !== known.rows) known = { rows, byKey: indexBy(rows ?? [], keyOf) };
    return grid.figureIn(known.byKey.get(row), column);
  }

  async function show(figures) {
    // A read that began before the save would bring the old figures back.
    const wasReading = queryClient.isFetching(query) > 0;
    await queryClient.cancelQueries(query);
    const changes = groupBy(figures, ({ row }) => row);
    const update = (row) => (changes.has(keyOf(row)) ? grid.withFigures(row, changes.get(keyOf(row))) : row);
    queryClient.setQueryData(gridKey, (reply) => reply && { ...reply, [list]: reply[list].map(update) });
    if (wasReading) queryClient.invalidateQueries(query);
  }

  async function send(drafts) {
    try {
      await grid.save(api, drafts);
      await show(drafts);
      queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.follows === grid.path });
      return [];
    } catch (error) {
      if (error.code !== grid.conflictCode) throw error;
      const conflicts = error.details.conflicts.map(grid.toConflict);
      await show(conflicts.map(({ theirs, ...cell }) => ({ ...cell, value: theirs.value })));
      return conflicts;
    }
  }

  return createCellEditor({ read, send, unsaved, batchSize: grid.batchSize });
}
