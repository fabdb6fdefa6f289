import { indexBy } from '../../domain/lists.js';
import { nameKey } from '../../domain/names.js';
import { readTypedNumber } from './typedNumber.js';

/** The lines of cells in what a spreadsheet puts on the clipboard. */
export function readPastedBlock(text) {
  const lines = text.replace(/(\r\n|\r|\n)$/, '').split(/\r\n|\r|\n/);
  return lines.map((line) => line.split('\t'));
}

// A dash or an error such as #N/A stands where a figure would.
const isWords = (text = '') => !/^\s*(#|[-–]\s*$)/.test(text) && readTypedNumber(text).problem === 'number';

function matchBySku(block, skus) {
  const lines = block.filter(([first]) => first.trim());
  const holdsWords = (column) => lines.length > 0 && lines.every((line) => isWords(line[column]));
  let labels = 1;
  while (holdsWords(labels)) labels += 1;

  const bySku = indexBy(skus, ({ sku }) => nameKey(sku));
  const named = lines.map((line) => ({ sku: bySku.get(nameKey(line[0])), texts: line.slice(labels) }));
  // A SKU of digits alone could be a quantity, unless names stand beside it.
  const namesShownSku = named.some(({ sku }) => sku && (labels > 1 || isWords(sku.sku)));
  return { named, namesShownSku, isLabelled: labels > 1 || holdsWords(0) };
}

/**
 * Gives each line of a block as `{sku, texts}`, with no `sku` where it fits none. Lines that start with a SKU go to
 * that one, and others run down from `skus[top]`. Null if it holds only labels, or if a line of headings would put
 * every figure one row too low.
 */
export function placeBlock(block, skus, top) {
  const { named, namesShownSku, isLabelled } = matchBySku(block, skus);
  if (isLabelled && named.every(({ texts }) => texts.length === 0)) return null;
  if (namesShownSku) return named;
  const firstLine = block[0].filter((text) => text.trim());
  if (firstLine.length > 0 && firstLine.every(isWords)) return null;
  // Figures of products that are unknown, or hidden by a search, must not land on others.
  if (isLabelled) return named;
  return block.map((texts, line) => ({ sku: skus[top + line], texts }));
}
