import Papa from 'papaparse';
import { firstDayOf, lastDayOf } from '../../domain/calendar.js';
import { findProductBySku } from '../../server/features/catalogue/service.js';
import { addFileDistributor } from '../../server/features/distributors/service.js';
import { loadReport } from './loadReport.js';
import { inventOutlets } from './outlets.js';
import { inventLevels } from './warehouse.js';

const MONTHLY_FILES = 3;

const ledgerCode = ({ sku }) => `H${sku.replace(/\D/g, '')}0`;

// Each distributor's system writes a sale in its own way.
const LAYOUTS = {
  ledger: {
    delimiter: ',',
    itemCode: ledgerCode,
    row: (day, outlet, { product, qty }) => ({
      'Invoice date': day.split('-').reverse().join('/'),
      'Customer code': outlet.code,
      'Customer name': outlet.name,
      Address: outlet.address,
      Chain: outlet.chain,
      'Item code': ledgerCode(product),
      Description: product.name,
      Quantity: qty,
    }),
  },
  export: {
    delimiter: ';',
    row: (day, outlet, { product, qty }) => ({
      STORE_ID: outlet.code,
      STORE_NAME: outlet.name,
      BANNER: outlet.chain,
      DATE: day,
      EAN: product.barcode,
      UNITS: qty,
    }),
  },
};

function salesFile({ demand, pastDaysOf }, { layout, outlets, products }, months) {
  const { row, delimiter } = LAYOUTS[layout];
  const rowsOn = (day) =>
    demand.ordersOn(day, outlets, products).flatMap(({ outlet, lines }) => lines.map((line) => row(day, outlet, line)));
  return {
    name: `sales ${[...new Set([months[0], months.at(-1)])].join(' to ')}.csv`,
    text: Papa.unparse(months.flatMap(pastDaysOf).flatMap(rowsOn), { delimiter }),
    range: { fromDay: firstDayOf(months[0]), toDay: lastDayOf(months.at(-1)) },
  };
}

function matchedCodes(analyst, { layout, products }) {
  const { itemCode } = LAYOUTS[layout];
  const match = (one) => ({ code: itemCode(one), action: 'match', productId: findProductBySku(analyst, one.sku).id });
  return itemCode && products.map(match);
}

function stockFile({ random }, { outlets, products }, day) {
  const rows = products.map((product) => ({
    Date: day,
    SKU: product.sku,
    Stock: inventLevels(random, product, outlets.length).qty,
  }));
  return { kind: 'stock', name: `stock ${day}.csv`, text: Papa.unparse(rows) };
}

/** A file distributor's history in one file, then a file a month. A late one still owes last month. */
export async function addFileReports(world, cast, suppliers) {
  const outlets = inventOutlets(world.random, cast);
  const reported = world.months.slice(0, cast.late ? -2 : -1);
  const batches = [reported.slice(0, -MONTHLY_FILES), ...reported.slice(-MONTHLY_FILES).map((month) => [month])];

  for (const { analyst, products } of cast.suppliers.map((key) => suppliers[key])) {
    const { id: distributorId } = await world.db.write(() => addFileDistributor(analyst, cast));
    const trade = { layout: cast.layout, outlets, products };
    const loadAfter = (month, file) =>
      loadReport({ ...analyst, now: world.instant(lastDayOf(month), 82) }, { distributorId, ...file });

    for (const months of batches) {
      const codes = months === batches[0] ? matchedCodes(analyst, trade) : undefined;
      await loadAfter(months.at(-1), { ...salesFile(world, trade, months), codes });
    }
    if (!cast.late) await loadAfter(reported.at(-1), stockFile(world, trade, lastDayOf(reported.at(-1))));
  }
}
