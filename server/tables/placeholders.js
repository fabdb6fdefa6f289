import { nameKey } from '../../domain/names.js';
import { mayBeBlank } from '../../domain/tables/blanks.js';

const NAME_OF_CODE = { sku: 'productName', outletCode: 'outletName' };

function hasSeveralNames(word, codes, names) {
  const place = codes && names ? codes.cells.indexOf(word) : -1;
  if (place < 0) return false;
  const beside = new Set(names.places.filter((_, index) => codes.places[index] === place));
  return new Set([...beside].map((at) => nameKey(String(names.cells[at]))).filter(Boolean)).size > 1;
}

/**
 * The words such as "NA" that this file writes for no value, and not as a name or code: those that stand in several
 * columns, or as the code of several names.
 */
export function findPlaceholders({ columns }, unusedColumns) {
  const words = [...Object.values(columns), ...unusedColumns].flatMap(({ cells }) => [
    ...new Set(cells.filter(mayBeBlank)),
  ]);
  const isSharedCode = (word) =>
    Object.entries(NAME_OF_CODE).some(([code, name]) => hasSeveralNames(word, columns[code], columns[name]));
  return new Set(words.filter((word, at) => words.indexOf(word) < at || isSharedCode(word)));
}
