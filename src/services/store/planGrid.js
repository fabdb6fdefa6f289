import { PLANNING } from '../../../domain/plans';
import { figureIn, isStockColumn, monthOfColumn, stockColumn, withFigures } from '../../utils/planCells';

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

export const planGrid = {
  path: '/plans/grid',
  list: 'skus',
  keyOf: ({ sku }) => sku,
  figureIn,
  withFigures,
  save: (api, drafts) => api.put('/plans', toRequest(drafts)),
  batchSize: PLANNING.cellsPerSave,
  conflictCode: 'plan_conflict',
  toConflict,
};
