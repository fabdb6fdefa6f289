import { settled } from '../reports.js';
import { unique } from './scene.js';

const plain = (s) => [s.analyst];
const period = (s) => ({ from: s.month(-11), to: s.month(0) });

async function nameId(s, kind, word) {
  const { names } = await s.analyst.get(`/names/${kind}`);
  return names.find(({ name }) => name.endsWith(` ${word}`)).id;
}

const placeFilters = async (s) => ({ distributorId: s.linkId, chainId: await nameId(s, 'chain', 'chain') });
const figures = async (s) => [s.analyst, period(s), { ...(await placeFilters(s)), sku: s.sku }];
const fileDistributor = (s) => ({ id: s.fileDistributorId });
const report = (s) => [s.analyst, { id: s.reportId }];
const shared = (s) => [s.analyst, {}, { distributorId: s.linkId }];
const fileOutlets = async (s) => ({ distributorId: s.fileDistributorId, chainId: await nameId(s, 'chain', 'mart') });

async function purchase(s) {
  const { number } = await s.supervisor.get(`/purchase-orders/${s.purchaseId}`);
  return [s.analyst, { distributorId: s.linkId, number: String(number) }];
}

async function newChain(s) {
  const word = unique();
  await s.supplier.admin.post('/chains', { name: s.named(word) });
  return nameId(s, 'chain', word);
}

// Reading and publishing go on after the reply, and must not run into the next example.
const inBackground = (choices) => async (s) => {
  const id = await s.readyReport();
  return [s.analyst, { id, ...choices }, {}, () => settled(s.analyst, id)];
};

export const ANALYSIS = {
  'GET /analytics/filters': plain,
  'GET /analytics/dashboard': figures,
  'GET /analytics/distribution': figures,
  'GET /analytics/sellin': figures,
  'GET /analytics/export': figures,

  'GET /forecast': (s) => [s.analyst, { sku: s.sku }],
  'GET /forecast/skus': plain,
  'GET /forecast/export': (s) => [s.analyst, {}, { sku: s.sku }],
  'GET /forecast/methods': plain,
  'PUT /forecast/methods': (s) => [s.analyst, { method: 'standard' }],
  'PUT /forecast/method': (s) => [s.analyst, { sku: s.sku, method: 'seasonal' }],
  'PUT /forecast/figure': (s) => [s.analyst, { sku: s.sku, month: s.month(0), qty: 120, reason: s.named('fair') }],
  'DELETE /forecast/figure': (s) => [s.analyst, { sku: s.sku, month: s.month(1) }],

  'GET /plans': plain,
  'PUT /plans': (s) => {
    const cells = [{ sku: s.sku, month: s.month(0), qty: 100 }];
    return [s.analyst, { plans: cells }, { stocks: cells }];
  },
  'GET /plans/grid': plain,
  'GET /plans/export': plain,
  'GET /plans/past': (s) => [s.analyst, period(s)],
  'GET /plans/past/export': (s) => [s.analyst, period(s)],

  'GET /distributors': plain,
  'POST /distributors': (s) => [s.analyst, { name: s.named(unique()) }],
  'GET /distributors/:id': (s) => [s.analyst, fileDistributor(s)],
  'PUT /distributors/:id': (s) => [s.analyst, { ...fileDistributor(s), name: s.named('wholesale'), endMonth: null }],
  'DELETE /distributors/:id': async (s) => [s.analyst, await s.analyst.post('/distributors', { name: unique() })],
  'DELETE /distributors/:id/formats/:kind': (s) => [s.analyst, { ...fileDistributor(s), kind: 'sales' }],
  'GET /distributors/:id/codes': (s) => [s.analyst, fileDistributor(s)],
  'PUT /distributors/:id/codes': (s) => [
    s.analyst,
    { ...fileDistributor(s), code: s.itemCode, productId: s.productId },
  ],
  'DELETE /distributors/:id/codes': (s) => [s.analyst, { ...fileDistributor(s), code: 'Forgotten' }],

  'POST /reports': (s) => [
    s.analyst,
    { distributorId: s.fileDistributorId, file: s.salesFile() },
    { format: { columns: { qty: 'Quantity' }, encoding: 'utf-8' } },
    ({ id }) => id && settled(s.analyst, id),
  ],
  'GET /reports': (s) => [s.analyst, {}, { distributorId: s.fileDistributorId }],
  'GET /reports/:id': report,
  'DELETE /reports/:id': async (s) => [s.analyst, { id: await s.readyReport() }],
  'PUT /reports/:id/format': inBackground({ dateOrder: 'YMD', columns: { qty: 'Quantity' } }),
  'PUT /reports/:id/range': async (s) => [
    s.analyst,
    { id: await s.readyReport(), fromDay: `${s.month(-3)}-01`, toDay: `${s.month(-1)}-28` },
  ],
  'PUT /reports/:id/codes': async (s) => [
    s.analyst,
    { id: await s.readyReport(), codes: [{ code: s.itemCode, action: 'match', productId: s.productId }] },
  ],
  'POST /reports/:id/publish': inBackground({ skipBadRows: true, overlap: 'replace' }),
  'POST /reports/:id/undo': async (s) => [s.analyst, { id: await s.publishedReport() }],
  'GET /reports/:id/file': report,
  'GET /reports/:id/bad-rows': report,
  'GET /report-templates/:kind': (s) => [s.analyst, { kind: 'sales' }],

  'GET /names/:kind': (s) => [s.analyst, { kind: 'chain' }],
  'POST /names/:kind/merges': async (s) => [
    s.analyst,
    { kind: 'chain', ids: [await newChain(s), await newChain(s)], name: s.named(unique()) },
  ],
  'PUT /names/:kind/merges': (s) => [s.analyst, { kind: 'chain', merges: [{ key: unique(), into: s.named('group') }] }],
  'GET /outlet-chains': async (s) => [s.analyst, {}, await fileOutlets(s)],
  'POST /outlet-chains': async (s) => [s.analyst, { ...(await fileOutlets(s)), name: s.named('mart') }],
  'PUT /outlet-chains': async (s) => {
    const { items } = await s.analyst.get('/outlet-chains', { distributorId: s.fileDistributorId });
    const chain = (await s.analyst.get('/chains')).chains.find(({ name }) => name.endsWith(' mart'));
    return [s.analyst, { chains: [{ chainId: chain.id, numbers: [items[0].number] }], addedChainId: chain.id }];
  },

  'GET /supply/stock': plain,
  'GET /supply/stock/export': shared,
  'GET /supply/purchase-orders': shared,
  'GET /supply/purchase-orders/export': shared,
  'GET /supply/purchase-orders/:distributorId/:number': purchase,
  'GET /supply/purchase-orders/:distributorId/:number/export': purchase,
  'GET /supply/photos': async (s) => [
    s.analyst,
    {},
    { ...(await placeFilters(s)), categoryId: await nameId(s, 'category', 'shelf') },
  ],
  'GET /supply/photos/:distributorId/:id': (s) => [s.analyst, { distributorId: s.linkId, id: s.photoId }],
};
