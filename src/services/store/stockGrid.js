import { unpackRecords } from '../../../domain/lists';
import { LEVELS_PER_SAVE } from '../../../domain/procurement';

const toLevel = ({ row, column, value, seen }) => ({ productId: row, level: column, qty: value, seen });

export const stockGrid = {
  path: '/stock',
  unpack: ({ products }) => ({ products: unpackRecords(products) }),
  list: 'products',
  keyOf: ({ productId }) => productId,
  figureIn: (product, level) => product?.[level] ?? 0,
  withFigures: (product, figures) => ({
    ...product,
    ...Object.fromEntries(figures.map(({ column, value }) => [column, value])),
  }),
  save: (api, drafts) => api.put('/stock/levels', { levels: drafts.map(toLevel) }),
  batchSize: LEVELS_PER_SAVE,
  conflictCode: 'level_conflict',
  toConflict: ({ productId, level, qty, by, at }) => ({
    row: productId,
    column: level,
    theirs: { value: qty, by, at },
  }),
};
