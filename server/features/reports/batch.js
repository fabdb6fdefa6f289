import { groupBy, sum } from '../../../domain/lists.js';
import { toMinor } from '../../../domain/money.js';
import { nameKey } from '../../../domain/names.js';
import { freeSku } from '../../../domain/productMatches.js';
import { FIELDS } from '../../../domain/tables/fields.js';
import { addOutlet, addProduct, ensureNamed } from '../catalogue/service.js';
import { appendSales, ENTRY_LENGTH } from '../salesIndex/service.js';
import * as queries from './batchQueries.js';

// Everyone else's writes wait for at most one turn.
const TURN_MS = 15;
const ROWS_A_STATEMENT = 200;

async function writeInTurns(db, records, write, onProgress) {
  let next = 0;
  function writeSome() {
    const deadline = performance.now() + TURN_MS;
    do {
      write(records[next]);
      next += 1;
    } while (next < records.length && performance.now() < deadline);
  }
  while (next < records.length) {
    await db.write(writeSome);
    onProgress?.(next / records.length);
  }
}

function addProducts(ctx, { report, items, products }) {
  const takenSkus = new Set(products.map((product) => product.skuKey));
  const unknown = items.filter((item) => item.isKept && !item.product);
  return writeInTurns(ctx.db, unknown, (item) => {
    const code = item.sku ?? item.barcode ?? item.productName;
    const sku = freeSku(code.slice(0, FIELDS.sku.longest).trim(), takenSkus);
    takenSkus.add(nameKey(sku));
    const { id, number } = addProduct(ctx, {
      sku,
      name: item.productName ?? code,
      barcode: item.barcode ?? '',
      price: (item.price && toMinor(item.price, ctx.actor.org.currency)) || null,
      unitsPerCase: item.unitsPerCase,
      fromReport: true,
    });
    item.product = { id, number, skuKey: nameKey(sku) };
    queries.noteAddition(ctx.db, report, 'products', id);
  });
}

/** An outlet as a file describes it. Half a position is none. */
export function outletDetails({ outletCode, outletName, address, lat, lng }) {
  const position = lat !== null && lng !== null ? { lat, lng } : { lat: null, lng: null };
  const code = outletCode ?? '';
  return { code, name: outletName ?? code, address: address ?? '', ...position };
}

function writeOutlets(ctx, { report, outlets }, onProgress) {
  const { db } = ctx;
  const { number, distributorId } = report;
  const earlierChains = new Set(queries.listChainIds(db, report));
  const chainIds = new Map([[null, null]]);

  function chainIdOf(name) {
    if (chainIds.has(name)) return chainIds.get(name);
    const id = ensureNamed(ctx, 'chain', name);
    if (!earlierChains.has(id)) queries.noteAddition(db, report, 'chains', id);
    chainIds.set(name, id);
    return id;
  }

  function write(outlet) {
    const { named, known, firstDay } = outlet;
    const chainId = chainIdOf(named.chain);
    const stored = known ?? addOutlet(ctx, { ...outletDetails(named), chainId, distributorId, origin: 'report' });
    if (!known) queries.noteAddition(db, report, 'outlets', stored.id);
    outlet.number = stored.number;
    const closed = named.status && Number(named.status === 'closed');
    queries.insertNamedOutlet(db, { number, outlet: stored.number, firstDay, closed, chainId });
  }
  const named = outlets.filter((outlet) => outlet.isKept);
  return writeInTurns(db, named, write, onProgress);
}

async function writeSales({ db }, assessment, onProgress) {
  const { report, rows, kept, units, items, itemAt, outlets, outletAt, dates, dateAt } = assessment;
  const outletNumbers = Int32Array.from(outlets, (outlet) => outlet.number);
  const days = new Map();
  for (const [day, spellings] of groupBy(dates, (date) => date.day)) {
    const count = sum(spellings.map((date) => date.rows));
    if (count > 0) days.set(day, { entries: new Int32Array(count * ENTRY_LENGTH), filled: 0 });
  }

  function writeRowsFrom(start) {
    const values = [];
    for (const index of kept.subarray(start, start + ROWS_A_STATEMENT)) {
      const { day } = dateAt(index);
      const outlet = outletNumbers[outletAt[index]];
      const product = items[itemAt[index]].product.number;
      values.push(report.number, rows.rowNumbers[index], day, outlet, product, units[index]);
      const sales = days.get(day);
      sales.entries.set([outlet, product, units[index]], sales.filled);
      sales.filled += ENTRY_LENGTH;
    }
    queries.insertSales(db, values);
  }
  const starts = Array.from({ length: Math.ceil(kept.length / ROWS_A_STATEMENT) }, (_, at) => at * ROWS_A_STATEMENT);
  await writeInTurns(db, starts, writeRowsFrom, onProgress);
  await writeInTurns(db, [...days], ([day, { entries }]) =>
    appendSales(db, { bookId: report.distributorId, day, source: report.number }, entries),
  );
}

/** A product on several rows, as for several warehouses, has their sum. */
function writeStock({ db }, { report, kept, units, items, itemAt }) {
  const levels = new Map();
  for (const index of kept) {
    const { number } = items[itemAt[index]].product;
    levels.set(number, (levels.get(number) ?? 0) + units[index]);
  }
  return writeInTurns(db, [...levels], ([product, qty]) => queries.insertStock(db, { ...report, product, qty }));
}

/** Writes an assessed report's rows, which count for nothing until the report is marked as published. */
export async function writeBatch(ctx, assessment) {
  const { kind } = assessment.report;
  const outletsShare = kind === 'sales' ? 0.15 : 0.95;
  await addProducts(ctx, assessment);
  await writeOutlets(ctx, assessment, (share) => ctx.progress(outletsShare * share));
  if (kind === 'sales') await writeSales(ctx, assessment, (share) => ctx.progress(outletsShare + 0.8 * share));
  if (kind === 'stock') await writeStock(ctx, assessment);
}
