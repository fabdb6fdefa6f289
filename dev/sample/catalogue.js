import { newOutlet, newProduct } from '../../domain/schemas/catalogue.js';
import { addOutlet, addProduct } from '../../server/features/catalogue/service.js';

const OWN_PRODUCTS = [
  { sku: 'FI-02', name: 'Ice Cubes 2 kg', barcode: '2000009000023', cost: 85, price: 130, unitsPerCase: 6 },
  { sku: 'FI-05', name: 'Crushed Ice 2 kg', barcode: '2000009000054', cost: 95, price: 145, unitsPerCase: 6 },
  { sku: 'FI-09', name: 'Party Ice 10 kg', cost: 340, price: 495, unitsPerCase: 1, active: false },
];

/** What a distributor's catalogue holds beside its suppliers' ranges and its agents' rounds. */
export function addCatalogueExtras({ now }, { admin }) {
  for (const { active, ...product } of OWN_PRODUCTS) {
    addProduct(admin, { ...newProduct.parse({ ...product, supplierName: 'Fellside Ice' }), active });
  }
  addOutlet({ ...admin, now }, newOutlet.parse({ name: 'Canal Market Stall', address: 'Pitch 14, Canal Wharf' }));
}
