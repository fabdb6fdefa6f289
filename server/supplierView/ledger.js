import { ENTRY_LENGTH } from '../features/salesIndex/service.js';

// A ledger is a distributor's sales in order of outlet, then product. A chain's are thus read without touching the rest,
// a SKU's are found by bisection, and all that an outlet bought of a SKU lies together. `outlets[i]` has the lines from
// `starts[i]` up to `starts[i + 1]`, and a line is:
// - in `keys`, twice the supplier's product number, plus 1 on the outlet's last line of that product;
// - in `days`, its month's position among `months` times DAY_SLOTS, plus its day of the month;
// - in `quantities`, its units.
// Its `totals` are lines of the same form for all outlets together, at most two for each product and month.

export const DAY_BITS = 5;
export const DAY_SLOTS = 2 ** DAY_BITS;

/** Where each value's run would begin if `values` were sorted, with the end of the last run after them. */
function startsOf(values) {
  let highest = -1;
  for (let at = 0; at < values.length; at += 1) highest = Math.max(highest, values[at]);
  const starts = new Int32Array(highest + 2);
  for (let at = 0; at < values.length; at += 1) starts[values[at] + 1] += 1;
  for (let value = 0; value <= highest; value += 1) starts[value + 1] += starts[value];
  return starts;
}

const createLines = (count) => ({
  outlets: new Int32Array(count),
  products: new Int32Array(count),
  quantities: new Int32Array(count),
  days: new Uint16Array(count),
});

function visibleLines(parts, productOf) {
  let count = 0;
  for (const { entries } of parts) {
    for (let at = 0; at < entries.length; at += ENTRY_LENGTH) if (productOf[entries[at + 1]] >= 0) count += 1;
  }
  const lines = createLines(count);
  let line = 0;
  for (const { entries, day } of parts) {
    for (let at = 0; at < entries.length; at += ENTRY_LENGTH) {
      const product = productOf[entries[at + 1]] ?? -1;
      if (product < 0) continue;
      lines.outlets[line] = entries[at];
      lines.products[line] = product;
      lines.quantities[line] = entries[at + 2];
      lines.days[line] = day;
      line += 1;
    }
  }
  return lines;
}

/** Copies lines into `sorted` in order of one of their arrays. Those that are equal in it keep their order. */
function sortLines(lines, by, sorted) {
  const next = startsOf(by);
  for (let from = 0; from < by.length; from += 1) {
    const to = next[by[from]]++;
    sorted.outlets[to] = lines.outlets[from];
    sorted.products[to] = lines.products[from];
    sorted.quantities[to] = lines.quantities[from];
    sorted.days[to] = lines.days[from];
  }
}

/** Sums lines that are in order of product and day: a month's first `splitDay` days as its first, the rest as its last. */
function sumLines({ products, days, quantities }, splitDay) {
  const totals = { keys: [], days: [], quantities: [] };
  let last = -1;
  for (let line = 0; line < products.length; line += 1) {
    const dayOfMonth = days[line] & (DAY_SLOTS - 1);
    const day = days[line] - dayOfMonth + (dayOfMonth <= splitDay ? 1 : DAY_SLOTS - 1);
    if (last < 0 || totals.keys[last] !== products[line] * 2 || totals.days[last] !== day) {
      totals.keys.push(products[line] * 2);
      totals.days.push(day);
      totals.quantities.push(0);
      last += 1;
    }
    totals.quantities[last] += quantities[line];
  }
  return {
    keys: new Int32Array(totals.keys),
    days: new Uint16Array(totals.days),
    quantities: new Float64Array(totals.quantities),
  };
}

/**
 * From `{day, entries}` parts of the sales index, in order of day. `productOf` leads to the supplier's numbers, or to -1
 * for what is hidden. `splitDay` is how many days of a month the month in progress is compared with.
 */
export function buildLedger({ months, parts, productOf, splitDay }) {
  const lines = visibleLines(parts, productOf);
  const byProduct = createLines(lines.days.length);
  sortLines(lines, lines.products, byProduct);
  const totals = sumLines(byProduct, splitDay);
  sortLines(byProduct, byProduct.outlets, lines);

  const { products: keys, days, quantities } = lines;
  const [outlets, starts] = [[], [0]];
  for (let line = 0; line < keys.length; line += 1) {
    const endsOutlet = line + 1 === keys.length || lines.outlets[line + 1] !== lines.outlets[line];
    keys[line] = keys[line] * 2 + Number(endsOutlet || keys[line + 1] !== keys[line]);
    if (!endsOutlet) continue;
    outlets.push(lines.outlets[line]);
    starts.push(line + 1);
  }
  const positionOf = new Map(months.map((month, position) => [month, position]));
  return {
    months,
    positionOf,
    outlets: new Int32Array(outlets),
    starts: new Int32Array(starts),
    keys,
    days,
    quantities,
    totals,
  };
}

function firstLineFrom(keys, key, start, end) {
  let [low, high] = [start, end];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (keys[middle] < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The `{start, end}` of a product's lines among some that are in order of product; all of them if none is given. */
export function linesOfProduct(keys, product, first, last) {
  const start = product ? firstLineFrom(keys, product.number * 2, first, last) : first;
  let end = product ? start : last;
  while (end < last && keys[end] >> 1 === product.number) end += 1;
  return { start, end };
}

/** Calls `visit(outlet, start, end)`, in order of number, for each wanted outlet that has lines (of `product`, if given). */
export function forEachOutlet({ outlets, starts, keys }, { chainOf, wantedChains, product }, visit) {
  for (let at = 0; at < outlets.length; at += 1) {
    if (wantedChains[chainOf[outlets[at]]] === 0) continue;
    const { start, end } = linesOfProduct(keys, product, starts[at], starts[at + 1]);
    if (start < end) visit(outlets[at], start, end);
  }
}
