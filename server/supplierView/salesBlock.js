import { ENTRY_LENGTH } from '../features/salesIndex/service.js';

// A block is a distributor's sales of one month, in order of the supplier's product number, so that one SKU's are found
// without a search. `products[i]` has the lines from `starts[i]` up to `starts[i + 1]` of `outlets` and `quantities`,
// and `units[i]` is their sum.

/** A block from entries of the sales index. `productOf` leads to the supplier's numbers, or to -1 for what is hidden. */
export function buildBlock(parts, productOf) {
  const next = new Int32Array(productOf.reduce((highest, product) => Math.max(highest, product), -1) + 1);
  for (const entries of parts) {
    for (let at = 0; at < entries.length; at += ENTRY_LENGTH) {
      const product = productOf[entries[at + 1]];
      if (product >= 0) next[product] += 1;
    }
  }

  const products = [];
  const starts = [0];
  next.forEach((lines, product) => {
    if (lines === 0) return;
    next[product] = starts.at(-1);
    products.push(product);
    starts.push(next[product] + lines);
  });

  const outlets = new Int32Array(starts.at(-1));
  const quantities = new Int32Array(outlets.length);
  const totals = new Float64Array(next.length);
  for (const entries of parts) {
    for (let at = 0; at < entries.length; at += ENTRY_LENGTH) {
      const product = productOf[entries[at + 1]];
      if (product < 0) continue;
      outlets[next[product]] = entries[at];
      quantities[next[product]] = entries[at + 2];
      totals[product] += entries[at + 2];
      next[product] += 1;
    }
  }
  const units = new Float64Array(products.map((product) => totals[product]));
  return { products: new Int32Array(products), starts: new Int32Array(starts), units, outlets, quantities };
}

export const EMPTY_BLOCK = buildBlock([], new Int32Array());

export const hasSales = (block) => block.products.length > 0;

export function onlyProduct(block, product) {
  const at = block.products.indexOf(product);
  if (at < 0) return EMPTY_BLOCK;
  const { products, starts, units } = block;
  return {
    ...block,
    products: products.subarray(at, at + 1),
    starts: starts.subarray(at, at + 2),
    units: units.subarray(at, at + 1),
  };
}

let keptLines = new Int32Array();

/** The lines of the outlets whose number has a 1 in `wanted`. */
export function onlyOutlets(block, wanted) {
  const { length } = block.products;
  if (keptLines.length < block.outlets.length) keptLines = new Int32Array(block.outlets.length);
  const [lines, from] = [keptLines, block.outlets];
  const products = new Int32Array(length);
  const starts = new Int32Array(length + 1);
  let [lineCount, productCount] = [0, 0];
  for (let at = 0; at < length; at += 1) {
    // Every line is written down and only a wanted one is kept, which is far quicker than a branch that is hard to predict.
    for (let line = block.starts[at], end = block.starts[at + 1]; line < end; line += 1) {
      lines[lineCount] = line;
      lineCount += wanted[from[line]];
    }
    if (lineCount === starts[productCount]) continue;
    products[productCount] = block.products[at];
    productCount += 1;
    starts[productCount] = lineCount;
  }

  const units = new Float64Array(productCount);
  const outlets = new Int32Array(lineCount);
  const quantities = new Int32Array(lineCount);
  for (let at = 0; at < productCount; at += 1) {
    for (let line = starts[at]; line < starts[at + 1]; line += 1) {
      outlets[line] = from[lines[line]];
      quantities[line] = block.quantities[lines[line]];
      units[at] += quantities[line];
    }
  }
  return { products: products.subarray(0, productCount), starts, units, outlets, quantities };
}

/** Writes `mark` at the number of every outlet that bought anything. A return is no purchase. */
export function markBuyers({ products, starts, outlets, quantities }, marks, mark) {
  for (let line = starts[0], end = starts[products.length]; line < end; line += 1) {
    if (quantities[line] > 0) marks[outlets[line]] = mark;
  }
}
