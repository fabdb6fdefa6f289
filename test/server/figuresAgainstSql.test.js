import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createRandom } from '../../dev/sample/random.js';
import { addDays, addMonths, monthOf } from '../../domain/calendar.js';
import { gridCell, unpackDashboard } from '../../domain/distribution.js';
import { MEASURES, NO_CHAIN } from '../../domain/schemas/analytics.js';
import { workOutFigures } from '../../server/supplierView/figures/dashboard.js';
import { EVENTS } from '../support/figures/events.js';
import { figuresBySql } from '../support/figures/oracle.js';
import { randomTrade } from '../support/figures/randomTrade.js';
import { insertOrder } from '../support/figures/rows.js';
import { serverFor } from '../support/server.js';

const DIRECTIONS = { gain: 1, loss: -1 };

const keyOf = ({ name }) => name?.toLowerCase() ?? NO_CHAIN;

/** A reply in the form that the SQL gives: keyed by SKU and place, whatever their order. */
function comparable({ hasData, headline, months, skus, grids, gridsOfSku, missing, stock, photos }) {
  const cellOf = (kind, row, column) => ({
    ...gridCell(grids[kind], row, column),
    ...(gridsOfSku && gridCell(gridsOfSku(row)[kind], 0, column)),
  });
  const cellsOf = (kind, column) => Object.fromEntries(skus.map(({ sku }, row) => [sku, cellOf(kind, row, column)]));
  const byPlace = (kind, key) =>
    Object.fromEntries(
      grids[kind].columns.map(({ id, name, ...reach }, column) => [
        key({ id, name }),
        { ...reach, cells: cellsOf(kind, column) },
      ]),
    );
  const nameIn = (list, id) => keyOf(list.find((each) => each.id === id));
  return {
    hasData,
    headline,
    months: months.map(({ inPeriod, soFar, incomplete, ...figures }) => figures),
    skus: Object.fromEntries(skus.map(({ sku, name, qtyPerBuyer, volumePerBuyer, ...figures }) => [sku, figures])),
    grids: { distributor: byPlace('distributor', ({ id }) => id), chain: byPlace('chain', keyOf) },
    missing: missing.flatMap(({ id, months: owed }) => owed.map(({ month }) => `${id} ${month}`)).sort(),
    stock: stock
      .map(({ name, distributorName, dailyVolume, ...level }) => level)
      .sort((a, b) => (a.distributorId + a.sku < b.distributorId + b.sku ? -1 : 1)),
    photos: Object.fromEntries(
      photos.cells.map(({ categoryId, chainId, ...share }) => [
        `${nameIn(photos.categories, categoryId)} ${nameIn(photos.chains, chainId)}`,
        share,
      ]),
    ),
  };
}

async function randomQuery(analyst, { random, today }) {
  const { distributors, chains, skus } = await analyst.get('/analytics/filters');
  const sometimes = (choices) => (random.chance(0.25) ? random.pick(choices) : undefined);
  const to = addMonths(monthOf(today), random.pick([1, 0, 0, 0, -1, -1, -2, -4, -9]));
  const chain = sometimes([...chains, { id: NO_CHAIN }]);
  return {
    from: addMonths(to, 1 - random.pick([1, 1, 2, 3, 3, 6, 14])),
    to,
    measure: random.pick(MEASURES),
    distributorId: sometimes(distributors)?.id,
    sku: sometimes(skus)?.sku,
    chainId: chain?.id,
    chain: chain && keyOf(chain),
  };
}

/** Each number in a finding is the one that SQL gives, and a large enough move is never passed over. */
function assertFindingsHold(findings, { skus, grids, stock }) {
  for (const { kind, sku, place, outlets, days } of findings) {
    if (kind === 'stock') {
      assert.equal(days, stock.find((level) => level.sku === sku && level.distributorId === place.id).daysOfCover);
    } else if (place) {
      const { kind: grid, id, name, ...cell } = place;
      const expected = grids[grid][grid === 'chain' ? keyOf(place) : id].cells[sku];
      assert.deepEqual(kind === 'gap' ? { ...cell, gained: expected.gained, lost: expected.lost } : cell, expected);
    }
    if (kind in DIRECTIONS) assert.equal(outlets, DIRECTIONS[kind] * (skus[sku].gained - skus[sku].lost));
  }
  for (const [kind, direction] of Object.entries(DIRECTIONS)) {
    const isLarge = ({ gained, lost, activeOutlets }) => direction * (gained - lost) >= 3 && activeOutlets >= 10;
    assert.equal(
      findings.some((finding) => finding.kind === kind),
      Object.values(skus).some(isLarge),
    );
  }
}

async function assertEqualToSql(analyst, trade, { chain, ...query }) {
  const expected = figuresBySql(trade.ctx.db.file, {
    ...query,
    chain,
    supplier: analyst.user.orgId,
    today: trade.today,
  });
  assert.deepEqual(comparable(workOutFigures(analyst.ctx, query)), expected);
  const whole = structuredClone(expected);

  // The same through the analyser thread, whose copies must have followed every change.
  for (const place of Object.values(expected.grids).flatMap(Object.values)) {
    const cells = Object.values(place.cells);
    if (cells.length > 1) for (const cell of cells) Object.assign(cell, { gained: undefined, lost: undefined });
  }
  const reply = unpackDashboard(await analyst.get('/analytics/dashboard', query));
  assert.deepEqual(comparable(reply), expected);
  assertFindingsHold(reply.findings, whole);

  const reachOf = ({ sku, outlets, activeOutlets, percent }) =>
    activeOutlets > 0 ? `${sku} ${outlets} ${activeOutlets} ${percent}` : [];
  assert.deepEqual(
    (await analyst.get('/analytics/distribution', query)).skus.flatMap(reachOf).sort(),
    Object.entries(expected.skus).flatMap(([sku, figures]) => reachOf({ sku, ...figures })),
  );
  assert.deepEqual(
    (await analyst.get('/analytics/sellin', query)).months,
    expected.months.filter(({ month }) => month >= query.from).map(({ month, qty }) => ({ month, qty: qty ?? 0 })),
  );
}

async function startTrade(server, seed) {
  const random = createRandom(seed);
  const today = addDays('2024-01-20', random.integer(0, 100));
  server.setNow(`${today}T12:00:00Z`);
  const { analyst } = await server.addSupplier();
  return { analyst, trade: await server.db.write(() => randomTrade(analyst.ctx, random, today)) };
}

const seeds = fc.noShrink(fc.noBias(fc.nat()));
const events = fc.array(fc.constantFrom(...Object.keys(EVENTS)), { minLength: 1, maxLength: 4 });

test('every panel equals plain SQL over the raw rows, whatever happens to a trade between requests', async (t) => {
  const server = await serverFor(t);
  const property = fc.asyncProperty(seeds, fc.array(events, { minLength: 6, maxLength: 6 }), async (seed, rounds) => {
    const { analyst, trade } = await startTrade(server, seed);
    for (const names of rounds) {
      await server.db.write(() => names.forEach((name) => EVENTS[name](trade)));
      server.setNow(`${trade.today}T12:00:00Z`);
      await assertEqualToSql(analyst, trade, await randomQuery(analyst, trade));
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 16, endOnFailure: true });
});

test('orders approved between requests count once, be they few or more than a supplement holds', async (t) => {
  const server = await serverFor(t);
  const { analyst, trade } = await startTrade(server, 1);
  const [{ ctx, outlets, products }] = trade.links;
  const lines = Array.from({ length: 6000 }, (_, at) => ({ product: products[at % products.length], qty: 1 }));
  const many = () => insertOrder(ctx, { outlet: outlets[0], day: trade.today, state: 'approved', lines });
  const few = () => trade.links.forEach(() => EVENTS.takeOrders(trade));
  const year = { from: addMonths(monthOf(trade.today), -11), to: monthOf(trade.today), measure: 'units' };
  for (const approve of [few, few, few, few, many, few]) {
    await server.db.write(approve);
    await assertEqualToSql(analyst, trade, year);
  }
});

test('an index rebuilt from the rows gives the same dashboard', async (t) => {
  const server = await serverFor(t);
  const property = fc.asyncProperty(seeds, events, async (seed, names) => {
    const { analyst, trade } = await startTrade(server, seed);
    await server.db.write(() => names.forEach((name) => EVENTS[name](trade)));
    const query = { from: '2023-06', to: '2024-05' };
    const before = await analyst.get('/analytics/dashboard', query);
    await server.db.write(() => EVENTS.rebuildIndex(trade));
    assert.ok(before.hasData);
    assert.deepEqual(await analyst.get('/analytics/dashboard', query), before);
  });
  await fc.assert(property, { seed: 4, numRuns: 8 });
});
