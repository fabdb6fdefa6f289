import { barcodeKey, readingsOf } from './barcodes.js';

const keysOf = (code) => readingsOf(code).map(barcodeKey).filter(Boolean);

/** The products that carry a scanned or typed code. */
export function productsWithCode(products, code) {
  const keys = keysOf(code);
  return products.filter(({ barcode }) => keysOf(barcode).some((key) => keys.includes(key)));
}
