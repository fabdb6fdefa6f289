// Barcodes that start with 20 are reserved for use inside one company, so they belong to no real product.
function barcodeFor(serial) {
  const digits = `20${String(serial).padStart(10, '0')}`;
  const weighted = [...digits].reduce((total, digit, index) => total + digit * (index % 2 ? 3 : 1), 0);
  return digits + ((10 - (weighted % 10)) % 10);
}

/** A supplier's products, each with the `season`, `reach` and `story` that shape its sales. */
export function inventProducts({ prefix, ranges }) {
  return ranges.flatMap(([range, pack, price, unitsPerCase, season, ...flavours], rangeIndex) =>
    flavours.map(([flavour, reach, story], index) => {
      const code = (rangeIndex + 1) * 100 + index + 1;
      const barcode = barcodeFor(prefix.charCodeAt(0) * 10_000 + code);
      return {
        sku: `${prefix}-${code}`,
        name: `${flavour} ${range} ${pack}`,
        barcode,
        price,
        unitsPerCase,
        season,
        reach,
        story,
      };
    }),
  );
}
