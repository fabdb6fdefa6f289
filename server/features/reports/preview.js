import { earlier, firstDayOf, lastDayOf, later, monthOf } from '../../../domain/calendar.js';
import { Problem } from '../../../domain/errors/index.js';
import { groupBy, sum } from '../../../domain/lists.js';
import { monthTotalsOf, splitTotals } from '../../../domain/monthTotals.js';
import { nameKey } from '../../../domain/names.js';
import { productSuggester } from '../../../domain/reportMatches.js';
import { wholeMonthsOffer } from '../../../domain/reportRows.js';
import { loadDistributors } from '../../supplierView/distributors.js';
import { monthlySales, openSales } from '../../supplierView/sales.js';
import { describeBadRow } from '../../tables/rows.js';
import { assess } from './assess.js';
import { loadContents } from './contents.js';
import * as queries from './queries.js';

const LISTED = { codes: 5000, badRows: 100, totalsRows: 20 };

const describeProduct = ({ id, sku, name }) => ({ id, sku, name });

/** A report's distributor with all its published sales, also those past its end month. */
const senderOf = (ctx, { report, today }) => ({
  ...loadDistributors(ctx).find(({ id }) => id === report.distributorId),
  lastDay: today,
});

const soldDates = ({ report, dates }) => (report.kind === 'sales' ? dates.filter((date) => date.rows > 0) : []);

function findOverlap(ctx, assessment, published, ownTotals) {
  const { range, totals } = assessment;
  const touched = published.filter(({ fromDay, toDay }) => fromDay <= range.toDay && toDay >= range.fromDay);
  if (touched.length === 0) return null;
  const sender = senderOf(ctx, assessment);
  const split = splitTotals(range, {
    ownTotals,
    published: published.map((other) => ({
      ...other,
      monthTotals: touched.includes(other) ? queries.listMonthTotals(ctx.db, other) : [],
    })),
    saleDaysOf: (month) => (openSales(ctx.db, sender).daysByMonth.get(month) ?? []).map(({ day }) => day),
  });
  const splitMonths = [...new Set(split.map(({ day }) => monthOf(day)))].sort();
  // What some days of a total have sold is not known, so its month is counted whole.
  const counted = {
    fromDay: [range.fromDay, ...splitMonths.map(firstDayOf)].reduce(earlier),
    toDay: [range.toDay, ...splitMonths.map(lastDayOf)].reduce(later),
  };
  const months = [...monthlySales(ctx.db, sender, counted).values()];
  const publishedQty = sum(months.flatMap((units) => [...units.values()]));
  return {
    fromDay: later(range.fromDay, touched.map((other) => other.fromDay).reduce(earlier)),
    toDay: earlier(range.toDay, touched.map((other) => other.toDay).reduce(later)),
    publishedQty,
    replaceQty: totals.qty,
    addQty: publishedQty + totals.qty,
    splitMonths,
    isSplitCertain: split.some(({ isCertain }) => isCertain),
    reports: touched.map(({ id, fileName, fromDay, toDay }) => ({ id, fileName, fromDay, toDay })),
  };
}

function compareWithPublished(ctx, assessment) {
  const { report, range, today } = assessment;
  const published = queries.listPublished(ctx.db, report);
  const twin = published.findLast(
    ({ fileHash, sheet }) => fileHash === report.fileHash && sheet === report.findings.format.sheet,
  );
  const { id, fileName, publishedAt, fromDay, toDay } = twin ?? {};
  const coversDays = report.kind === 'sales' && range.fromDay !== null;
  const { endMonth } = queries.findDistributor(ctx.db, report);
  const monthTotals = monthTotalsOf(soldDates(assessment), range);
  const overlap = coversDays ? findOverlap(ctx, assessment, published, monthTotals) : null;
  const split = overlap?.splitMonths ?? [];
  return {
    duplicateOf: twin ? { id, fileName, publishedAt, fromDay, toDay } : null,
    monthTotals,
    overlap,
    wholeMonths: coversDays ? wholeMonthsOffer(range, { published, split, today }) : null,
    pastEndMonth: coversDays && endMonth && monthOf(range.toDay) > endMonth ? endMonth : null,
  };
}

function describeCodes({ items, products }) {
  const unknown = items.filter((item) => item.isUnknown && item.rows > 0).sort((a, b) => b.rows - a.rows);
  const undecided = unknown.filter((item) => !item.action);
  // Deciding the listed codes brings the next ones into view.
  const listed = new Set([...unknown.slice(0, LISTED.codes), ...undecided.slice(0, LISTED.codes)]);
  const suggest = listed.size > 0 && productSuggester(products);
  return {
    unknownCount: undecided.length,
    unknownCodes: [...listed].map((item) => ({
      ...{ code: item.code, name: item.productName ?? '', barcode: item.barcode ?? '', rows: item.rows, qty: item.qty },
      action: item.action,
      product: item.product ? describeProduct(item.product) : null,
      suggestions: suggest(item).map(describeProduct),
    })),
  };
}

function describeBadRows({ rows, bad, faultOf }) {
  const counts = new Map();
  for (const index of bad) {
    const { code } = faultOf(index);
    counts.set(code, (counts.get(code) ?? 0) + 1);
  }
  return {
    badRowList: bad.slice(0, LISTED.badRows).map((index) => describeBadRow(rows, index, faultOf(index))),
    badRowCauses: [...counts].map(([code, count]) => ({ code, count })).sort((a, b) => b.count - a.count),
  };
}

function countContents(assessment) {
  const { rows, items, outlets, totals } = assessment;
  const named = outlets.filter((outlet) => outlet.isKept);
  const chains = new Set(named.flatMap((outlet) => outlet.named.chain ?? []));
  return {
    outlets: new Set(named.map((outlet) => outlet.known ?? outlet)).size,
    newOutlets: named.filter((outlet) => !outlet.known).length,
    closedOutlets: named.filter((outlet) => outlet.named.status === 'closed').length,
    chains: new Set([...chains].map(nameKey)).size,
    products: new Set(items.filter((item) => item.isKept).map((item) => item.product ?? item)).size,
    ignoredRows: rows.rowNumbers.length - totals.rows - totals.badRows,
    totalsRows: rows.totalsRows.slice(0, LISTED.totalsRows),
    months: [...groupBy(soldDates(assessment), (date) => monthOf(date.day))]
      .map(([month, days]) => ({ month, qty: sum(days.map((date) => date.qty)) }))
      .sort((a, b) => a.month.localeCompare(b.month)),
  };
}

/** What publishing an assessed report would do. */
export function describe(ctx, assessment) {
  const { totals, range, span, units } = assessment;
  const preview = {
    ...span,
    ...countContents(assessment),
    returns: units.reduce((count, qty) => count + Number(qty < 0), 0),
    ...compareWithPublished(ctx, assessment),
    ...describeCodes(assessment),
    ...describeBadRows(assessment),
  };
  return { ...totals, ...range, kind: assessment.report.kind, preview };
}

export const previewReport = (ctx, report) => describe(ctx, assess(ctx, report, loadContents(ctx, report)));

/** Throws the first choice that a described report needs and `choices` does not make. */
export function checkChoices({ kind, rows, badRows, fromDay, toDay, preview }, choices) {
  const { duplicateOf: twin, unknownCount, overlap } = preview;
  const replacesTwin = choices.overlap === 'replace' && fromDay <= twin?.fromDay && toDay >= twin?.toDay;
  if (kind === 'sales' && twin && !replacesTwin) throw new Problem('duplicate_report', { fileName: twin.fileName });
  if (unknownCount > 0 && !choices.addUnknownProducts) throw new Problem('unknown_products', { count: unknownCount });
  if (badRows > 0 && !choices.skipBadRows) throw new Problem('bad_rows', { count: badRows });
  if (rows === 0) throw new Problem('nothing_to_publish');
  if (overlap && !choices.overlap) throw new Problem('overlap_choice_needed', overlap);
  // A guess from the dates must not stop a script that has chosen.
  if (choices.overlap === 'replace' && overlap?.isSplitCertain) throw new Problem('total_split');
}
