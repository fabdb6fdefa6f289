/** Barcodes compare as 14 digits, since scanners and spreadsheets add and drop leading zeros. Null if it is no barcode. */
export function barcodeKey(barcode) {
  const digits = barcode.replace(/[\s-]/g, '');
  return /^\d{1,14}$/.test(digits) ? digits.padStart(14, '0') : null;
}
