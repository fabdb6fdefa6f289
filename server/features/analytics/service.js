import { task } from '../../workers/pools.js';

const inReader = (name) => (ctx, query) =>
  ctx.workers.read(ctx, task(import.meta.url, '../../supplierView/figures/index.js', name), query);

export const getFilters = inReader('readFilters');
export const getDashboard = inReader('readDashboard');
export const getDashboardJson = inReader('readDashboardJson');
export const getDistribution = inReader('readDistribution');
export const getSellIn = inReader('readSellIn');
