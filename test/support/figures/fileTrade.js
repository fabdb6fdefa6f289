import { firstDayOf, lastDayOf } from '../../../domain/calendar.js';
import { unpackDashboard } from '../../../domain/distribution.js';
import { addDrinksSupplier } from '../fieldTrade.js';
import { publishCsv } from '../reports.js';
import { serverFor } from '../server.js';

const wholeMonth = (month) => ({ fromDay: firstDayOf(month), toDay: lastDayOf(month) });

/** A drinks supplier on 10 December 2025, with short ways to publish files and to ask for figures. */
export async function fileTradeFor(t) {
  const server = await serverFor(t, { now: '2025-12-10T12:00:00Z' });
  const supplier = await addDrinksSupplier(server);
  const { analyst } = supplier;
  const ask = (name, from, to = from, filters = {}) =>
    analyst
      .get(`/analytics/${name}`, { from, to, ...filters })
      .then((reply) => (name === 'dashboard' ? unpackDashboard(reply) : reply));

  async function addFileDistributor(name) {
    const { id } = await analyst.post('/distributors', { name });
    const publish = (heading, rows, choices) => publishCsv(analyst, id, [heading, ...rows].join('\n'), choices);
    return {
      id,
      /** Rows such as '05,A,COLA,3' as a report of the whole month, or of its days up to `toDay`. */
      report(month, rows, { toDay, ...choices } = {}) {
        const range = { ...wholeMonth(month), ...(toDay && { toDay }) };
        return publish(
          'Date,Outlet code,SKU,Quantity',
          rows.map((row) => `${month}-${row}`),
          { range, ...choices },
        );
      },
      /** Rows such as 'A,Fresh Mart,active'. */
      list: (rows) => publish('Outlet code,Chain,Status', rows, { kind: 'outlets' }),
    };
  }

  return {
    server,
    supplier,
    analyst,
    addFileDistributor,
    dashboard: (...query) => ask('dashboard', ...query),
    sellIn: async (...query) => (await ask('sellin', ...query)).months.map(({ qty }) => qty),
    /** COLA's distribution, as in '2 of 10: 20%'. */
    async colaIn(...query) {
      const cola = (await ask('distribution', ...query)).skus.find(({ sku }) => sku === 'COLA');
      return cola && `${cola.outlets} of ${cola.activeOutlets}: ${cola.percent}%`;
    },
  };
}
