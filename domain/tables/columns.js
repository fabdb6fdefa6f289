import { nameKey } from '../names.js';
import { fitsPattern, understand, unitOf } from './headings.js';
import { isCount, namesOtherPack, namesUnitsOrCases } from './measures.js';
import { numberReadings } from './numbers.js';
import { recogniseColumns } from './recognise.js';

/** `wanted` as this file spells its headings, without the fields whose heading it lacks. */
function locate(wanted, table, columns) {
  const find = (heading) => columns.find((column) => nameKey(column.heading) === nameKey(heading))?.heading;
  return Object.fromEntries(
    Object.entries(wanted ?? {})
      .map(([field, heading]) => [field, heading ? find(heading) : null])
      .filter(([field, heading]) => field in table.fields && heading !== undefined),
  );
}

/** The recognised fields that may mean something else, given what the quantities count. */
function doubtfulFields({ qty, price, measure }, unit, { given, remembered }, columns) {
  const says = (heading, meaning) => understand(heading ?? '').meanings.includes(meaning);
  const rowsTell =
    !says(qty, 'unit') && namesUnitsOrCases(columns.find(({ heading }) => heading === measure)?.cells ?? []);
  // Beside cases, a column that says "bottle" tells what is in them.
  const isInCases = says(qty, 'case') || (unit === 'cases' && (given.unit || remembered.headings?.includes(measure)));
  const unitIsStated = isInCases || (given.unit && !rowsTell);
  const hasCases = unit === 'cases' || (measure && !unitIsStated && !says(qty, 'unit'));
  return [unitIsStated && 'measure', hasCases && !says(price, 'unit') && 'price'].filter(Boolean);
}

/** Whether nothing says what the quantities count: "Amount" may be money, and "Trays" units or cases. */
function isUnitOpen({ qty, measure }, stated) {
  if (!qty || measure) return false;
  return namesOtherPack(qty) || (!stated.qty && !isCount(qty));
}

/** The required fields that have a likelier column than their remembered one, which earlier files did not have. */
function contestedFields(table, columns, recalled, earlierHeadings) {
  if (!earlierHeadings) return [];
  const likeliest = recogniseColumns(table, columns);
  const isNew = (heading) => heading && !earlierHeadings.map(nameKey).includes(nameKey(heading));
  return table.required.flat().filter((field) => recalled[field] && isNew(likeliest[field]));
}

/** Whether a "Cases" column has more than the quantity on some row, which then counts only the loose units. */
function isSplitQuantity(heading, columns) {
  // The decimal mark is not settled yet, so a cell may have two sizes.
  const sizesOf = (cell) =>
    Object.values(numberReadings(cell)).flatMap((number) => (number === null ? [] : Math.abs(number)));
  const units = columns.find((column) => column.heading === heading).cells.map((cell) => Math.max(0, ...sizesOf(cell)));
  const exceedsUnits = (sizes, row) => sizes.length > 0 && Math.min(...sizes) > units[row];
  return columns
    .filter((column) => fitsPattern(understand(column.heading), 'case sold?'))
    .some((column) => column.cells.map(sizesOf).some(exceedsUnits));
}

/** Whether the quantity is what was ordered, while what was sold is there too, in cases. */
const isOnlyOrdered = (heading, columns) =>
  /order/i.test(heading) && columns.some((column) => fitsPattern(understand(column.heading), 'case sold'));

/**
 * Settles a file's columns from what the user has `given`, then what is `remembered`, then what is recognised. Gives
 * each field's heading as `chosen`, the quantities' `unit`, and what to ask about: the `missing` groups of fields, and
 * whether it `needsUnit`.
 */
export function chooseColumns({ table, given, remembered }, columns) {
  const stated = locate(given.columns, table, columns);
  const recalled = locate(remembered.columns, table, columns);
  const isSameLayout =
    Boolean(remembered.columns) && Object.keys(remembered.columns).every((field) => field in recalled);
  const stillApplies = ([, heading]) => (heading ? !Object.values(stated).includes(heading) : isSameLayout);
  const settled = { ...Object.fromEntries(Object.entries(recalled).filter(stillApplies)), ...stated };
  const chosen = recogniseColumns(table, columns, settled);

  const named = Object.keys(given.columns ?? {}).filter((field) => field in table.fields);
  const contested = contestedFields(table, columns, recalled, remembered.headings);
  const isInDoubt = (heading) => isSplitQuantity(heading, columns) || isOnlyOrdered(heading, columns);
  if (chosen.qty && !settled.qty && isInDoubt(chosen.qty)) contested.push('qty');
  const open = [...new Set([...named, ...contested])].filter((field) => !(field in stated));
  for (const field of open) delete chosen[field];
  const unfilled = table.required.filter((group) => !group.some((field) => chosen[field] || open.includes(field)));

  const usualUnit = chosen.qty && ((chosen.qty === recalled.qty && remembered.unit) || unitOf(chosen.qty));
  const unit = given.unit ?? usualUnit ?? null;
  const trusted = isSameLayout ? settled : stated;
  for (const field of doubtfulFields(chosen, unit, { given, remembered }, columns))
    if (!(field in trusted)) delete chosen[field];

  const missing = [...open.map((field) => [field]), ...unfilled];
  const isAsRecalled = Object.keys(chosen).every((field) => chosen[field] === (recalled[field] ?? null));
  const needsUnit = !given.unit && chosen.qty !== recalled.qty && isUnitOpen(chosen, stated);
  return { chosen, unit, missing, needsUnit, isRemembered: isSameLayout && isAsRecalled && missing.length === 0 };
}
