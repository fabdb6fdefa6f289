import { percentOf } from '../../../domain/distribution.js';
import {
  BEFORE,
  createTallies,
  createTally,
  gainedIn,
  inPeriod,
  lostIn,
  readTally,
  sumTallies,
  totalIn,
} from './tally.js';

const MOST_COLUMNS = 50;
const POOLED = { id: null, name: null };

/** The active outlets of some distributors: in `total`, and with a cell for each `distributor` and each `chain`. */
function tallyActive(censuses, isCounted, chains) {
  const counted = censuses.filter(isCounted);
  const distributor = createTally(censuses.length);
  for (const census of counted) distributor.set(census.total, censuses.indexOf(census) * census.total.length);
  const sumOf = (field, cells) =>
    sumTallies(
      counted.map((census) => census[field]),
      cells,
    );
  return { total: sumOf('total', 1), distributor, chain: sumOf('byChain', chains.length) };
}

/** Columns for the `places` that have or had `active` outlets, the largest first, each with an empty tally of buyers. */
function layOut(places, active, rowCount) {
  const shown = [...places.keys()]
    .filter((at) => inPeriod(active, at) + totalIn(active, at, BEFORE) > 0)
    .sort((a, b) => inPeriod(active, b) - inPeriod(active, a));
  const pooled = shown.length > MOST_COLUMNS ? shown.splice(MOST_COLUMNS - 1) : null;
  const tallies = createTallies(shown.length + Number(Boolean(pooled)), rowCount);
  const column = ({ id, name }, members) => ({ id, name, members, tally: tallies.pop() });
  return [...shown.map((at) => column(places[at], [at])), ...(pooled ? [column(POOLED, pooled)] : [])];
}

const talliesByPlace = (columns) => new Map(columns.flatMap(({ members, tally }) => members.map((at) => [at, tally])));

/** Empty grids of product by distributor and by chain, for `countBuyers` to fill. */
export function createGrids({ chains, books, anyRow }, censuses) {
  const everyone = tallyActive(censuses, () => true, chains);
  const columns = {
    distributor: layOut(
      books.map((book) => book.distributor),
      everyone.distributor,
      anyRow + 1,
    ),
    chain: layOut(chains, everyone.chain, anyRow + 1),
  };
  const [ofDistributor, ofChain] = [talliesByPlace(columns.distributor), talliesByPlace(columns.chain)];
  const unshown = createTally(anyRow + 1);
  const linked = books.filter(({ distributor }) => distributor.kind === 'linked');
  const bases = {};

  return {
    columns,
    everyone,
    anyRow,
    /** The active outlets of the distributors that list a product. Products with the same distributors share them. */
    baseOf(product) {
      const listing = linked.map((book) => Number(book.lists(product))).join('');
      return (bases[listing] ??= tallyActive(censuses, ({ book }) => book.lists(product), chains));
    },
    /** The tally of a book's own column, and of the column of each of its owner's chains. */
    talliesOf: (book) => ({
      ownTally: ofDistributor.get(books.indexOf(book)) ?? unshown,
      chainTallies: [...book.chainPositions].map((position) => ofChain.get(position) ?? unshown),
    }),
  };
}

/** From filled grids: the `buyers` and `active` outlets of each product as `rows`, and those of `any` product. */
export function readRows({ columns, everyone, anyRow, baseOf }, { products, firstProduct }) {
  const buyers = sumTallies(
    columns.distributor.map(({ tally }) => tally),
    anyRow + 1,
  );
  const read = (row, base, product) => ({
    product,
    row,
    base,
    buyers: readTally(buyers, row),
    active: readTally(base.total, 0),
  });
  return {
    rows: products.map((product) => read(product.number - firstProduct, baseOf(product), product)),
    any: read(anyRow, everyone),
  };
}

/** A figure of each of `rows` in each column. `| 0` keeps them small integers, much the quickest to write as JSON. */
function readCells(columns, rows, figureIn) {
  const tallies = columns.map(({ tally }) => tally);
  const zeros = Array.from(tallies, () => 0);
  return rows.map(({ row }) => {
    const cells = zeros.slice();
    for (let at = 0; at < tallies.length; at += 1) cells[at] = figureIn(tallies[at], row) | 0;
    return cells;
  });
}

function presentGrid({ columns: byKind, everyone, anyRow }, kind, rows) {
  const columns = byKind[kind];
  const activeIn = (base) =>
    columns.map(({ members }) => members.reduce((total, at) => total + inPeriod(base[kind], at), 0));
  const bases = new Map([...new Set(rows.map(({ base }) => base))].map((base, at) => [base, at]));
  const active = activeIn(everyone);

  return {
    columns: columns.map(({ id, name, tally }, at) => {
      const outlets = inPeriod(tally, anyRow);
      return { id, name, outlets, activeOutlets: active[at], percent: percentOf(outlets, active[at]) };
    }),
    outlets: readCells(columns, rows, inPeriod),
    ...(rows.length <= 1 && { gained: readCells(columns, rows, gainedIn), lost: readCells(columns, rows, lostIn) }),
    bases: [...bases.keys()].map(activeIn),
    baseOf: rows.map(({ base }) => bases.get(base)),
  };
}

/** The heat grids of `rows`, in the form that `gridCell` reads. Only those of one row have outlets gained and lost. */
export const presentGrids = (grids, rows) => ({
  distributor: presentGrid(grids, 'distributor', rows),
  chain: presentGrid(grids, 'chain', rows),
});
