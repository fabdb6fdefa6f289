import { addDays } from '../../domain/calendar.js';
import { newOutlet, newProduct } from '../../domain/schemas/catalogue.js';
import { setOutletActive } from '../../server/features/catalogue/closures.js';
import { setProductActive } from '../../server/features/catalogue/products.js';
import { addOutlet, addProduct } from '../../server/features/catalogue/service.js';
import { recordOrder, recordStock } from './fieldWork.js';
import { createRandom } from './random.js';

const TO_DELIVER = 6;

/** Yesterday's last orders: some await delivery, and the rest a decision, each for a reason that it shows. */
export function addOrderQueue({ today, instant }, { admin, supervisor, outlets, ranges }) {
  const random = createRandom(11);
  const products = ranges.flat();
  const yesterday = (hour) => instant(addDays(today, -1), hour);

  function basket() {
    const start = random.integer(0, products.length - 8);
    return products
      .slice(start, start + random.integer(3, 8))
      .map(({ id, price, unitsPerCase }) => ({ productId: id, price, qty: random.integer(1, 3) * unitsPerCase }));
  }
  function order({ outlet = random.pick(outlets), lines = basket(), state = 'submitted' }) {
    const times = { at: yesterday(random.between(16.3, 17)), decidedAt: yesterday(17.2) };
    recordOrder(outlet.agent, supervisor, { outletId: outlet.id, lines, state, ...times });
  }
  const withFirstLine = (change) => basket().map((line, index) => (index ? line : { ...line, ...change(line) }));

  for (let count = 0; count < TO_DELIVER; count += 1) order({ state: 'approved' });
  order({ lines: withFirstLine(({ price }) => ({ price: Math.round(price * 0.9) })) });

  const { id: productId } = addProduct(admin, newProduct.parse({ sku: 'XM-01', name: 'Festive gift tin', price: 450 }));
  recordStock(supervisor, { productId, qty: 4, at: yesterday(6) });
  order({ lines: withFirstLine(() => ({ productId, price: 450, qty: 12 })) });
  setProductActive(admin, { id: productId, active: false });

  const [{ agent, lat, lng }] = outlets;
  const kiosk = newOutlet.parse({ name: 'Old Station Kiosk', address: '2 Station Approach', lat, lng });
  const { id } = addOutlet({ ...admin, now: yesterday(6) }, kiosk);
  order({ outlet: { id, agent } });
  setOutletActive({ ...admin, now: instant(today, 6) }, { id, active: false });
}
