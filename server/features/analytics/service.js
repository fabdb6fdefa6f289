import { inAnalyser } from '../../workers/pools.js';

const figures = (name) => inAnalyser(import.meta.url, '../../supplierView/figures/index.js', name);

export const getFilters = figures('readFilters');
export const getDashboard = figures('readDashboard');
export const getDashboardJson = figures('readDashboardJson');
export const getDistribution = figures('readDistribution');
export const getSellIn = figures('readSellIn');
