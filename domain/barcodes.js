import { sum } from './lists.js';

/** Barcodes compare as 14 digits, since scanners and spreadsheets add and drop leading zeros. Null if it is no barcode. */
export function barcodeKey(barcode) {
  const digits = barcode.replace(/[\s-]/g, '');
  return /^\d{1,14}$/.test(digits) ? digits.padStart(14, '0') : null;
}

function addsUp(digits) {
  const weighted = [...digits].reverse().map((digit, place) => digit * (place % 2 === 1 ? 3 : 1));
  return sum(weighted) % 10 === 0;
}

/** UPC-E is UPC-A with a run of zeros left out, and has that one's check digit. */
function expandUpcE(digits) {
  const [mode, check] = digits.slice(6);
  if (mode <= '2') return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${check}`;
  if (mode >= '5') return `${digits.slice(0, 6)}0000${mode}${check}`;
  const cut = Number(mode) + 1;
  return `${digits.slice(0, cut)}00000${digits.slice(cut, 6)}${check}`;
}

/** A code as it stands and, where it could be a UPC-E, in full. */
export const readingsOf = (code) => (/^[01]\d{7}$/.test(code) ? [code, expandUpcE(code)] : [code]);

/** Whether a barcode's check digit shows it to be mistyped. A shop's own code of under 8 digits has none. */
export function isMistyped(barcode) {
  const digits = barcode.replace(/\D/g, '');
  return digits.length >= 8 && !readingsOf(digits).some(addsUp);
}
