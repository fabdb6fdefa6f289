import { barcodeKey } from './barcodes.js';

const UPC_E = /^[01]\d{7}$/;

// Small packs carry a UPC with a run of zeros left out. Its last digit before the check says where they were.
function expandUpcE(code) {
  const [place, check] = code.slice(6);
  if (place <= 2) return `${code.slice(0, 3)}${place}0000${code.slice(3, 6)}${check}`;
  if (place >= 5) return `${code.slice(0, 6)}0000${place}${check}`;
  const cut = Number(place) + 1;
  return `${code.slice(0, cut)}00000${code.slice(cut, 6)}${check}`;
}

const keysOf = (code) => (UPC_E.test(code) ? [code, expandUpcE(code)] : [code]).map(barcodeKey).filter(Boolean);

/** The products that carry a scanned or typed code. */
export function productsWithCode(products, code) {
  const keys = keysOf(code);
  return products.filter(({ barcode }) => keysOf(barcode).some((key) => keys.includes(key)));
}
