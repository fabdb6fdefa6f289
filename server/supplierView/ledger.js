import { ENTRY_LENGTH } from '../features/salesIndex/service.js';

// A ledger is up to MOST_MONTHS of a distributor's sales in order of outlet, so a chain's are read without touching the
// rest. A month is known by its position in the ledger. `outlets[i]` has a bit in `bought[i]` for each month it bought
// in, and a run in each of two lists, from that list's `starts[i]` up to its `starts[i + 1]`:
// - `lines`, one for each sale: its key is the supplier's product number over MONTH_BITS of month, its value the units.
//   They are in order of key, so a SKU's are found by bisection.
// - `purchases`, one for each product: its key is that number, and its value has a bit for each month it was bought in.
//   The latest bought come first, so a recent period reads only the start of a run.
// Its `totals` are for all outlets together: the units `byMonth`, and for `products[i]` a bit in `sold[i]` for each month
// with a line, and its units before a month at `before[month * products.length + i]`.

export const MONTH_BITS = 5;
export const MONTH_MASK = 2 ** MONTH_BITS - 1;
export const MOST_MONTHS = 30;

const createSales = (count) => ({
  outlets: new Int32Array(count),
  keys: new Int32Array(count),
  quantities: new Int32Array(count),
});

function visibleSales(entriesByMonth, productOf) {
  let count = 0;
  for (const entries of entriesByMonth.flat()) {
    for (let at = 0; at < entries.length; at += ENTRY_LENGTH) if (productOf[entries[at + 1]] >= 0) count += 1;
  }
  const sales = createSales(count);
  let line = 0;
  for (const [month, parts] of entriesByMonth.entries()) {
    for (const entries of parts) {
      for (let at = 0; at < entries.length; at += ENTRY_LENGTH) {
        const product = productOf[entries[at + 1]] ?? -1;
        if (product < 0) continue;
        sales.outlets[line] = entries[at];
        sales.keys[line] = (product << MONTH_BITS) | month;
        sales.quantities[line] = entries[at + 2];
        line += 1;
      }
    }
  }
  return sales;
}

/** Copies sales into `sorted`, in order of one of their arrays less its lowest bits. Equal ones keep their order. */
function sortSales(sales, by, lowBits, sorted) {
  let highest = 0;
  for (let at = 0; at < by.length; at += 1) highest = Math.max(highest, by[at] >> lowBits);
  const next = new Int32Array(highest + 2);
  for (let at = 0; at < by.length; at += 1) next[(by[at] >> lowBits) + 1] += 1;
  for (let value = 0; value <= highest; value += 1) next[value + 1] += next[value];

  for (let from = 0; from < by.length; from += 1) {
    const to = next[by[from] >> lowBits]++;
    sorted.outlets[to] = sales.outlets[from];
    sorted.keys[to] = sales.keys[from];
    sorted.quantities[to] = sales.quantities[from];
  }
}

/** Copies purchases with each outlet's latest first, and notes the months in which it `bought` anything. */
function orderPurchases(starts, products, monthsBought) {
  const [keys, values] = [new Int32Array(starts.at(-1)), new Int32Array(starts.at(-1))];
  const bought = new Int32Array(starts.length - 1);
  const next = new Int32Array(34);
  for (let outlet = 0; outlet < bought.length; outlet += 1) {
    const start = starts[outlet];
    const end = starts[outlet + 1];
    let months = 0;
    let oldest = 0;
    for (let at = start; at < end; at += 1) {
      const age = Math.clz32(monthsBought[at]);
      next[age + 1] += 1;
      oldest = Math.max(oldest, age);
      months |= monthsBought[at];
    }
    const youngest = Math.clz32(months);
    for (let age = youngest; age < oldest; age += 1) next[age + 1] += next[age];
    for (let at = start; at < end; at += 1) {
      const to = start + next[Math.clz32(monthsBought[at])]++;
      keys[to] = products[at];
      values[to] = monthsBought[at];
    }
    for (let age = youngest; age <= oldest + 1; age += 1) next[age] = 0;
    bought[outlet] = months;
  }
  return { bought, purchases: { starts, keys, values } };
}

/** Finds the outlets' runs among sorted sales, and gathers their purchases in the arrays of `spare`. */
function indexSales({ outlets: outletOfLine, keys, quantities }, { keys: products, quantities: monthsBought }) {
  const [outlets, lineStarts, purchaseStarts] = [[], [0], [0]];
  let [count, bought] = [0, 0];
  for (let line = 0; line < keys.length; line += 1) {
    if (quantities[line] > 0) bought |= 1 << (keys[line] & MONTH_MASK);
    const product = keys[line] >> MONTH_BITS;
    const endsOutlet = line + 1 === keys.length || outletOfLine[line + 1] !== outletOfLine[line];
    if (!endsOutlet && keys[line + 1] >> MONTH_BITS === product) continue;
    products[count] = product;
    monthsBought[count] = bought;
    count += 1;
    bought = 0;
    if (!endsOutlet) continue;
    outlets.push(outletOfLine[line]);
    lineStarts.push(line + 1);
    purchaseStarts.push(count);
  }
  return {
    outlets: new Int32Array(outlets),
    lines: { starts: new Int32Array(lineStarts), keys, values: quantities },
    ...orderPurchases(new Int32Array(purchaseStarts), products, monthsBought),
  };
}

/** From sales that are in order of product. */
function sumSales({ keys, quantities }, monthCount) {
  const products = [];
  for (let line = 0; line < keys.length; line = firstFrom(keys, (keys[line] | MONTH_MASK) + 1, line, keys.length)) {
    products.push(keys[line] >> MONTH_BITS);
  }
  const count = products.length;
  const [sold, byMonth] = [new Int32Array(count), new Float64Array(monthCount)];
  const before = new Float64Array((monthCount + 1) * count);
  for (let line = 0, at = 0; line < keys.length; line += 1) {
    if (keys[line] >> MONTH_BITS !== products[at]) at += 1;
    const month = keys[line] & MONTH_MASK;
    sold[at] |= 1 << month;
    byMonth[month] += quantities[line];
    before[(month + 1) * count + at] += quantities[line];
  }
  for (let cell = count; cell < before.length; cell += 1) before[cell] += before[cell - count];
  return { products: new Int32Array(products), sold, byMonth, before };
}

/** From each month's parts of the sales index. `productOf` leads to the supplier's numbers, or to -1 for what is hidden. */
export function buildLedger(entriesByMonth, productOf) {
  const sales = visibleSales(entriesByMonth, productOf);
  const spare = createSales(sales.keys.length);
  sortSales(sales, sales.keys, MONTH_BITS, spare);
  const totals = sumSales(spare, entriesByMonth.length);
  sortSales(spare, spare.outlets, 0, sales);
  return { totals, ...indexSales(sales, spare) };
}

/** The first place from `start` up to `end` whose key is at least `key`. */
export function firstFrom(keys, key, start, end) {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (keys[middle] < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Calls `visit(start, end)` with the run of lines (of `product`, if given) of each outlet in a wanted chain. */
export function forEachRun({ outlets, lines: { starts, keys } }, { chainOf, wantedChains, product }, visit) {
  const edgeOf = (number, at) => firstFrom(keys, number << MONTH_BITS, starts[at], starts[at + 1]);
  for (let at = 0; at < outlets.length; at += 1) {
    if (wantedChains[chainOf[outlets[at]]] === 0) continue;
    if (product) visit(edgeOf(product.number, at), edgeOf(product.number + 1, at));
    else visit(starts[at], starts[at + 1]);
  }
}
