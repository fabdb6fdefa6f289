import { toXlsx } from '../../tables/write.js';

/** A worker's task, since the grids of a large catalogue would hold up other requests. */
export const writeWorkbook = (ctx, sheets) => toXlsx(sheets);
