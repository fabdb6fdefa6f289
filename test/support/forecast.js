import { addMonths } from '../../domain/calendar.js';
import { publishCsv } from './reports.js';

/** Adds a file distributor. Its `report(firstMonth, {sku: [units of each month]})` publishes whole months. */
export async function addReporter(analyst, name = 'North') {
  const { id } = await analyst.post('/distributors', { name });
  const publish = (rows, choices) =>
    publishCsv(analyst, id, ['Date,Outlet,SKU,Product name,Quantity', ...rows].join('\n'), choices);

  function report(firstMonth, sales, choices) {
    const rows = Object.entries(sales).flatMap(([sku, quantities]) =>
      quantities.map((qty, index) => `${addMonths(firstMonth, index)},Shop,${sku},Drink ${sku},${qty}`),
    );
    return publish(rows, choices);
  }
  return { id, publish, report };
}

const SUMMER_PEAK = [60, 60, 80, 100, 130, 170, 200, 180, 120, 90, 70, 80];

/** Sales from a January on that peak each July, with a wobble of a few percent that never repeats by the year. */
export const summerSales = (months, size = 10) =>
  Array.from({ length: months }, (_, at) => Math.round(size * SUMMER_PEAK[at % 12] * (1 + 0.03 * Math.sin(at * size))));
