import { newProduct } from '../../domain/schemas/catalogue.js';
import { addProduct } from '../../server/features/catalogue/service.js';
import { publishCsv } from './reports.js';

export const IN_APRIL = '2026-04-10T12:00:00Z';

/**
 * A supplier in April 2026. COLA (cases of 12) is forecast at 121, 129 and 136, and TEA (no case size) at 50 a month.
 * `unsold` more products, from U001 on, have cases of 6 and no forecast. `report(month, {sku: qty})` publishes a month.
 */
export async function addPlanningSupplier(server, { unsold = 1 } = {}) {
  const supplier = await server.addSupplier();
  const { analyst } = supplier;
  const products = [
    { sku: 'COLA', name: 'Cola', unitsPerCase: 12 },
    { sku: 'TEA', name: '=Tea' },
    ...Array.from({ length: unsold }, (_, at) => ({
      sku: `U${String(at + 1).padStart(3, '0')}`,
      name: 'New',
      unitsPerCase: 6,
    })),
  ];
  await server.db.write(() => products.forEach((product) => addProduct(analyst.ctx, newProduct.parse(product))));

  const { id } = await analyst.post('/distributors', { name: 'North' });
  function report(month, sales, distributorId = id) {
    const rows = Object.entries(sales).map(([sku, qty]) => `${month},Shop,${sku},${qty}`);
    return publishCsv(analyst, distributorId, ['Date,Outlet,SKU,Quantity', ...rows].join('\n'));
  }
  for (const [month, COLA] of Object.entries({ '2026-01': 100, '2026-02': 110, '2026-03': 121 })) {
    await report(month, { COLA, TEA: 50 });
  }
  return { ...supplier, report };
}

/** The stored plans, as `{'COLA 2026-04': 100}`. */
export async function storedPlans(analyst) {
  const entered = (await analyst.get('/plans')).plans.filter(({ qty }) => qty !== null);
  return Object.fromEntries(entered.map(({ sku, month, qty }) => [`${sku} ${month}`, qty]));
}
