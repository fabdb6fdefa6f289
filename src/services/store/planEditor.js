import { groupBy, indexBy } from '../../../domain/lists';
import { PLANNING } from '../../../domain/plans';
import { figureIn, isStockColumn, monthOfColumn, stockColumn, withFigures } from '../../utils/planCells';
import { createCellEditor } from './cellEditor';

function toRequest(drafts) {
  const request = { plans: [], stocks: [] };
  for (const { row, column, value, seen } of drafts) {
    const kind = isStockColumn(column) ? 'stocks' : 'plans';
    request[kind].push({ sku: row, month: monthOfColumn(column), qty: value, seen });
  }
  return request;
}

function toConflict({ kind, sku, month, qty, by, at }) {
  return { row: sku, column: kind === 'stocks' ? stockColumn(month) : month, theirs: { value: qty, by, at } };
}

/** The cell editor of the plan grid, which it keeps up to date in the read cache under `gridKey`. */
export function createPlanEditor({ api, queryClient, gridKey, unsaved }) {
  let known = { skus: null };
  const query = { queryKey: gridKey };

  function read({ row, column }) {
    const skus = queryClient.getQueryData(gridKey)?.skus;
    if (skus !== known.skus) known = { skus, bySku: indexBy(skus ?? [], ({ sku }) => sku) };
    return figureIn(known.bySku.get(row), column);
  }

  async function show(figures) {
    // A read that began before the save would bring the old figures back.
    const wasReading = queryClient.isFetching(query) > 0;
    await queryClient.cancelQueries(query);
    const changes = groupBy(figures, ({ row }) => row);
    const update = (sku) => (changes.has(sku.sku) ? withFigures(sku, changes.get(sku.sku)) : sku);
    queryClient.setQueryData(gridKey, (grid) => grid && { ...grid, skus: grid.skus.map(update) });
    if (wasReading) queryClient.invalidateQueries(query);
  }

  async function send(drafts) {
    try {
      await api.put('/plans', toRequest(drafts));
      await show(drafts);
      return [];
    } catch (error) {
      if (error.code !== 'plan_conflict') throw error;
      const conflicts = error.details.conflicts.map(toConflict);
      await show(conflicts.map(({ theirs, ...cell }) => ({ ...cell, value: theirs.value })));
      return conflicts;
    }
  }

  return createCellEditor({ read, send, unsaved, batchSize: PLANNING.cellsPerSave });
}
