import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findInsights } from '../../domain/insights/index.js';
import { sum } from '../../domain/lists.js';

/** One distributor's figures, with `active` outlets in each chain. A SKU's outlets, gains and losses are by chain too. */
function figuresOf({
  active = [100, 100, 300],
  products = {},
  stock = [],
  partlySeen = [],
  chain = null,
  ids = ['A', 'B', 'C'],
}) {
  const none = active.map(() => 0);
  const rows = Object.entries(products).map(([sku, product]) => ({
    ...{ sku, name: sku, outlets: active.map((count) => count / 2), gained: none, lost: none },
    ...{ qtyPerBuyer: 10, volumePerBuyer: product.qtyPerBuyer ?? 10, ...product },
  }));
  const gridOf = (shown, columns, fold) => ({
    columns: columns.map((id) => ({ id, name: id })),
    ...Object.fromEntries(['outlets', 'gained', 'lost'].map((key) => [key, shown.map((row) => fold(row[key]))])),
    bases: [fold(active)],
    baseOf: shown.map(() => 0),
  });
  const gridsOf = (shown) => ({
    distributor: gridOf(shown, ['North'], (counts) => [sum(counts)]),
    chain: gridOf(shown, ids, (counts) => counts),
  });
  return {
    period: { from: '2025-04', to: '2025-06' },
    filters: { chain },
    skus: rows.map((row) => ({
      ...row,
      outlets: sum(row.outlets),
      gained: sum(row.gained),
      lost: sum(row.lost),
      activeOutlets: sum(active),
    })),
    grids: gridsOf(rows),
    gridsOfSku: (position) => gridsOf([rows[position]]),
    stock,
    partlySeen,
  };
}

const told = (trade) =>
  findInsights(figuresOf(trade)).map(({ kind, sku, place, qty }) => [kind, sku, place?.id ?? null, qty]);

const stockOf = (sku, qty, dailyRate, day = '2025-06-30') => ({
  ...{ sku, name: sku, distributorId: 'North', distributorName: 'North', qty, day },
  ...{ dailyRate, dailyVolume: dailyRate, daysOfCover: dailyRate ? Math.floor(qty / dailyRate) : null },
});

test('a steady trade has nothing to tell, however many outlets come and go', () => {
  assert.deepEqual(told({ products: { cola: { gained: [9, 9, 30], lost: [9, 9, 30] } } }), []);
});

test('a loss is put where it is out of proportion, not at the largest chain', () => {
  assert.deepEqual(told({ products: { cola: { lost: [12, 0, 14] } } }), [['loss', 'cola', 'A', 260]]);
});

test('a gain that is spread evenly names no place', () => {
  assert.deepEqual(told({ products: { cola: { gained: [5, 5, 15] } } }), [['gain', 'cola', null, 250]]);
});

test('a gap is worth the outlets that would bring it level with the rest', () => {
  const [gap] = findInsights(figuresOf({ products: { cola: { outlets: [60, 10, 180], qtyPerBuyer: 12 } } }));
  assert.deepEqual(
    [gap.kind, gap.place.id, gap.place.percent, gap.usualPercent, gap.outlets, gap.qty],
    ['gap', 'B', 10, 60, 50, 600],
  );
});

test('a little below, or rare everywhere, is no gap', () => {
  assert.deepEqual(told({ products: { cola: { outlets: [60, 31, 180] }, tonic: { outlets: [8, 1, 24] } } }), []);
});

test('a place seen for only part of the period is not called a gap', () => {
  assert.deepEqual(told({ products: { cola: { outlets: [60, 10, 180] } }, partlySeen: ['B'] }), []);
});

test('a dropped SKU is not told again as a gap while there is another', () => {
  const products = { cola: { outlets: [60, 0, 180], lost: [0, 60, 0] }, tonic: { outlets: [0, 30, 90] } };
  assert.deepEqual(told({ products }), [
    ['loss', 'cola', 'B', 600],
    ['gap', 'tonic', 'A', 300],
  ]);
});

test('the pool of smallest chains is never named', () => {
  assert.deepEqual(told({ ids: ['A', 'B', null], products: { cola: { outlets: [60, 60, 3] } } }), []);
});

test('too few outlets make no finding', () => {
  assert.deepEqual(told({ products: { cola: { lost: [2, 0, 0] } } }), []);
  assert.deepEqual(told({ active: [4, 2, 2], products: { cola: { outlets: [0, 0, 0], lost: [4, 2, 2] } } }), []);
  assert.deepEqual(told({ active: [12, 100, 100], products: { cola: { outlets: [1, 45, 45] } } }), []);
  assert.deepEqual(told({ active: [9, 100, 100], products: { cola: { outlets: [0, 90, 90] } } }), []);
});

test('low stock is told with the sales of thirty days that it cannot cover', () => {
  const stock = [
    stockOf('cola', 50, 10),
    stockOf('ample', 140, 10),
    stockOf('idle', 0, 0),
    stockOf('old', 5, 10, '2025-03-31'),
  ];
  assert.deepEqual(told({ stock }), [['stock', 'cola', 'North', 250]]);
  assert.deepEqual(told({ stock, chain: { id: 'A' } }), []);
});

test('stock is told in a period that has just ended, but not in one long past', () => {
  const stock = [stockOf('soon after', 50, 10, '2025-08-14'), stockOf('long after', 50, 10, '2025-08-15')];
  assert.deepEqual(told({ stock }), [['stock', 'soon after', 'North', 250]]);
});

test('five findings hold the largest of each kind, ranked by volume', () => {
  const losing = (qtyPerBuyer) => ({ lost: [10, 10, 30], qtyPerBuyer });
  const products = {
    ...{ a: losing(20), b: losing(50), c: losing(40), d: losing(30), e: losing(25) },
    ...{ rising: { gained: [1, 1, 3] }, patchy: { outlets: [50, 0, 150] } },
  };
  assert.deepEqual(told({ products, stock: [stockOf('b', 0, 3)] }), [
    ['loss', 'b', null, 2500],
    ['loss', 'c', null, 2000],
    ['gap', 'patchy', 'B', 500],
    ['stock', 'b', 'North', 90],
    ['gain', 'rising', null, 50],
  ]);
});

test('by value, a dear SKU outranks a cheap one, and one with no price comes last', () => {
  const losing = (qtyPerBuyer, volumePerBuyer) => ({ lost: [1, 1, 3], qtyPerBuyer, volumePerBuyer });
  const products = { unpriced: losing(900, null), cheap: losing(100, 1000), dear: losing(2, 9000) };
  assert.deepEqual(
    findInsights(figuresOf({ products })).map(({ sku, volume }) => [sku, volume]),
    [
      ['dear', 45_000],
      ['cheap', 5000],
      ['unpriced', null],
    ],
  );
});
