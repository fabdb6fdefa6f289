import { earlier, later } from '../../../domain/calendar.js';
import { indexBy } from '../../../domain/lists.js';
import { nameKey } from '../../../domain/names.js';
import { productMatcher } from '../../../domain/reportItems.js';
import { matchOutlets, only } from '../../../domain/reportMatches.js';
import { daysOf, toUnits } from '../../../domain/reportRows.js';
import { cellFault, faultAt, valueAt } from '../../tables/rows.js';
import { todayOf } from '../../today.js';
import * as queries from './queries.js';

const DATE_FAULTS = ['row_in_future', 'row_outside_range'];

/** Each item with its `product`, or as `isIgnored`. One that `isUnknown` has the user's `action`, if any. */
function resolveItems(db, report, items, products) {
  const skuKeys = new Set(items.map(({ sku }) => nameKey(sku ?? '')));
  const match = productMatcher(products, new Map(queries.listItemCodes(db, report)), skuKeys);
  const byId = indexBy(products, (product) => product.id);
  const choices = indexBy(report.codeChoices, (choice) => nameKey(choice.code));

  function asChosen({ action = null, productId } = {}) {
    const product = action === 'match' ? byId.get(productId) : undefined;
    const isGone = action === 'match' && !product;
    return { isUnknown: true, action: isGone ? null : action, product, isIgnored: action === 'ignore' };
  }
  return items.map((item) => {
    const matched = match(item);
    const choice = choices.get(matched.key);
    const isKnown = matched.product || matched.isIgnored;
    // A product that has entered the catalogue since the user chose to add it is not added again.
    const chosen = isKnown && (!choice || choice.action === 'add') ? null : asChosen(choice);
    const joinsAt = isKnown || matched.isInDoubt ? undefined : item.fullerAt;
    return { ...item, ...matched, ...chosen, joinsAt, rows: 0, isKept: false, qty: 0 };
  });
}

/** Hands the rows and details of each item that only lacks another's code to that one. Gives each row's item anew. */
function joinItems(items, itemAt) {
  const joining = items.filter(({ joinsAt }) => joinsAt !== undefined);
  for (const item of joining) {
    for (const field of ['barcode', 'productName', 'unitsPerCase', 'price']) items[item.joinsAt][field] ??= item[field];
  }
  return joining.length === 0 ? itemAt : itemAt.map((at) => (at < 0 ? at : (items[at].joinsAt ?? at)));
}

/** The days that each different date covers, and a function from a row's index to its own. */
function readDates({ columns, faulty }, today) {
  const dates = (columns.date?.values ?? []).map((date) => date && { ...daysOf(date, today), rows: 0, qty: 0 });
  const dateAt = (index) => columns.date && dates[columns.date.places[index]];
  const used = new Set();
  if (columns.date) faulty.forEach((isFaulty, index) => isFaulty || used.add(dateAt(index)));
  return { dates: [...used].filter((date) => date && date.fromDay <= today), dateAt };
}

function rangeOf(report, { firstDay, lastDay }, today) {
  if (report.fromDay) return { fromDay: report.fromDay, toDay: report.toDay };
  if (report.kind === 'stock') return { fromDay: lastDay ?? today, toDay: lastDay ?? today };
  return { fromDay: firstDay, toDay: lastDay };
}

/**
 * Holds a report's contents against the catalogue, the calendar and the user's choices as they are now. `kept` lists the
 * indexes of the rows that publishing would write, and `units` their quantities by row index; `bad` lists those that it
 * would skip, each explained by `faultOf(index)`.
 */
export function assess(ctx, report, contents) {
  const { db } = ctx;
  const { rows, outletAt } = contents;
  const today = todayOf(ctx);
  const products = queries.listProducts(db, report);
  const items = resolveItems(db, report, contents.items, products);
  const itemAt = joinItems(items, contents.itemAt);
  const { dates, dateAt } = readDates(rows, today);
  const span = {
    firstDay: dates.length > 0 ? dates.map((date) => date.fromDay).reduce(earlier) : null,
    lastDay: dates.length > 0 ? dates.map((date) => date.toDay).reduce(later) : null,
  };
  const range = rangeOf(report, span, today);
  for (const date of dates) date.day = later(date.fromDay, range.fromDay);
  const known = matchOutlets(contents.outlets, queries.listOutlets(db, report));
  const outlets = contents.outlets.map((named, at) => ({ named, known: known[at], isKept: false, firstDay: null }));

  const loneAxis = (index) => only(['lat', 'lng'].filter((axis) => valueAt(rows, axis, index) !== null));

  /** A readable row's units, or the code of what stands in its way. */
  function judge(index) {
    const date = dateAt(index);
    if (date?.fromDay > today) return 'row_in_future';
    if (date && (date.toDay < range.fromDay || date.fromDay > range.toDay)) return 'row_outside_range';
    if (report.kind === 'outlets') return loneAxis(index) ? 'row_half_position' : 0;
    const { product, unitsPerCase } = items[itemAt[index]];
    const inCases = (valueAt(rows, 'measure', index) ?? report.findings.format.unit) === 'cases';
    const pack = inCases ? (valueAt(rows, 'unitsPerCase', index) ?? product?.unitsPerCase ?? unitsPerCase) : 1;
    return toUnits(valueAt(rows, 'qty', index), pack);
  }

  function faultOf(index) {
    if (rows.faulty[index]) return faultAt(rows, index);
    const code = judge(index);
    return cellFault(rows, DATE_FAULTS.includes(code) ? 'date' : (loneAxis(index) ?? 'qty'), index, code);
  }

  const kept = new Int32Array(rows.rowNumbers.length);
  const units = new Int32Array(rows.rowNumbers.length);
  const bad = [];
  const totals = { rows: 0, qty: 0 };

  function keep(index, item, qty) {
    kept[totals.rows] = index;
    units[index] = qty;
    totals.rows += 1;
    totals.qty += qty;
    const date = dateAt(index);
    if (date) {
      date.rows += 1;
      date.qty += qty;
    }
    if (item) item.isKept = true;
    if (outletAt[index] < 0) return;
    const outlet = outlets[outletAt[index]];
    outlet.isKept = true;
    if (date) outlet.firstDay = earlier(outlet.firstDay ?? date.day, date.day);
  }

  for (let index = 0; index < units.length; index += 1) {
    const item = itemAt[index] < 0 ? null : items[itemAt[index]];
    const verdict = rows.faulty[index] ? null : judge(index);
    const isGood = typeof verdict === 'number';
    // A row that only lacks a pack is mended by matching its code, so the code is still asked about.
    if (item && (isGood || verdict === 'row_without_pack')) {
      item.rows += 1;
      item.qty += isGood ? verdict : 0;
    }
    if (item?.isIgnored) continue;
    if (isGood) keep(index, item, verdict);
    else bad.push(index);
  }

  return {
    ...{ ...contents, report, today, products, items, itemAt, outlets, dates, dateAt, span, range },
    ...{ kept: kept.subarray(0, totals.rows), units, bad, faultOf, totals: { ...totals, badRows: bad.length } },
  };
}
