import { percentOf } from '../../../domain/distribution.js';
import { eligibleOutlets } from './buyers.js';
import { createTally, readTally, readTallyRow, STATES } from './tally.js';

const MOST_COLUMNS = 50;
const POOLED = { id: null, name: null };

/** Columns for the `places` that have or had active outlets, the largest first, and an empty tally of buyers. */
function layOut(places, sizes, sizesBefore, rowCount) {
  const shown = [...places.keys()].filter((at) => sizes[at] + sizesBefore[at] > 0).sort((a, b) => sizes[b] - sizes[a]);
  const columnAt = new Int32Array(places.length);
  shown.forEach((at, column) => (columnAt[at] = Math.min(column, MOST_COLUMNS - 1)));
  const columns = shown.map((at) => ({ id: places[at].id, name: places[at].name }));
  if (columns.length > MOST_COLUMNS) columns.splice(MOST_COLUMNS - 1, Infinity, POOLED);
  return { places, columns, columnAt, tally: createTally(rowCount * columns.length) };
}

function chainSizes(chains, censuses, outletsOf) {
  const sizes = new Int32Array(chains.length);
  for (const census of censuses) {
    const [outlets, { chainAt }] = [outletsOf(census), census.book];
    for (let at = 0; at < outlets.length; at += 1) sizes[chainAt[outlets[at]]] += 1;
  }
  return sizes;
}

/** One row of each grid's tally, holding a distributor's active outlets. */
function tallyActive(census, { byDistributor, byChain }) {
  const { chainAt, distributor } = census.book;
  const { outlets, stateOf } = eligibleOutlets(census);
  const column = byDistributor.columnAt[byDistributor.places.indexOf(distributor)];
  const active = {
    byDistributor: createTally(byDistributor.columns.length),
    byChain: createTally(byChain.columns.length),
  };
  for (let at = 0; at < outlets.length; at += 1) {
    active.byDistributor[column * STATES + stateOf[outlets[at]]] += 1;
    active.byChain[byChain.columnAt[chainAt[outlets[at]]] * STATES + stateOf[outlets[at]]] += 1;
  }
  return active;
}

/** For each row, the active outlets of the distributors that list it. Rows with the same distributors share theirs. */
function tallyBases(censuses, products, axes) {
  const ofCensus = censuses.map((census) => tallyActive(census, axes));
  const total = (listing, axis) => {
    const tally = createTally(axes[axis].columns.length);
    for (const at of listing) ofCensus[at][axis].forEach((count, cell) => (tally[cell] += count));
    return tally;
  };
  const bases = {};
  const baseOf = (listing) =>
    (bases[listing] ??= { byDistributor: total(listing, 'byDistributor'), byChain: total(listing, 'byChain') });

  const all = [...censuses.keys()];
  return [...products.map((product) => baseOf(all.filter((at) => censuses[at].book.lists(product)))), baseOf(all)];
}

/** Empty grids of product by distributor and by chain, for `tallyBuyers` to fill. The last row stands for any product. */
export function createGrids({ chains, products }, censuses) {
  const rowCount = products.length + 1;
  const axes = {
    byDistributor: layOut(
      censuses.map(({ book }) => book.distributor),
      censuses.map(({ active }) => active.length),
      censuses.map(({ activeBefore }) => activeBefore.length),
      rowCount,
    ),
    byChain: layOut(
      chains,
      chainSizes(chains, censuses, ({ active }) => active),
      chainSizes(chains, censuses, ({ activeBefore }) => activeBefore),
      rowCount,
    ),
  };
  return { ...axes, anyRow: products.length, bases: tallyBases(censuses, products, axes) };
}

/** A row's `buyers` and `active` outlets over all columns, each as `readTally` gives them. */
export function readRow({ byDistributor: { tally, columns }, bases }, row) {
  const width = columns.length;
  return { buyers: readTallyRow(tally, row, width), active: readTallyRow(bases[row].byDistributor, 0, width) };
}

/** The grid 'byDistributor' or 'byChain' as a reply holds it, for these rows. */
export function presentGrid(grids, axis, rows) {
  const { tally, columns } = grids[axis];
  const cells = rows.map((row) => columns.map((_, column) => readTally(tally, row * columns.length + column)));
  const activeIn = (base) => columns.map((_, column) => readTally(base[axis], column).outlets);
  const bases = new Map([...new Set(rows.map((row) => grids.bases[row]))].map((base, at) => [base, at]));
  const active = activeIn(grids.bases[grids.anyRow]);

  return {
    columns: columns.map((place, column) => {
      const { outlets } = readTally(tally, grids.anyRow * columns.length + column);
      return { ...place, outlets, activeOutlets: active[column], percent: percentOf(outlets, active[column]) };
    }),
    outlets: cells.map((row) => row.map((cell) => cell.outlets)),
    gained: cells.map((row) => row.map((cell) => cell.gained)),
    lost: cells.map((row) => row.map((cell) => cell.lost)),
    bases: [...bases.keys()].map(activeIn),
    baseOf: rows.map((row) => bases.get(grids.bases[row])),
  };
}
