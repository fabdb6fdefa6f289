import { useRef, useState } from 'react';
import { barcodeKey } from '../../../../domain/barcodes';
import { canOrder, stepOf } from '../../../../domain/orderDraft';
import { productsWithCode } from '../../../../domain/scans';
import { useDevice } from '../../../context/DeviceContext';
import { useRecords } from '../../../hooks/useRecords';

/**
 * The codes read so far as `{key, code, products}`, newest first. A code adds its product to the order, unless that is
 * there already or several share the code. The camera's repeats of a code change nothing.
 */
export function useScans(till) {
  const { haptics } = useDevice();
  const catalogue = useRecords('product');
  const [scans, setScans] = useState([]);
  const seen = useRef(new Set());

  function lookUp(code) {
    const key = barcodeKey(code) ?? code;
    const carrying = productsWithCode(catalogue, code);
    const current = carrying.filter((product) => product.active);
    const products = current.length > 0 ? current : carrying;
    const [first] = products;
    const certain = products.length === 1 && canOrder(first);

    if (certain && till.qtyOf(first) === 0) till.setQty(first, stepOf(first, till.unit));
    haptics?.[certain ? 'success' : 'error']();
    seen.current.add(key);
    setScans((earlier) => [{ key, code, products }, ...earlier.filter((scan) => scan.key !== key)]);
  }

  function onBarcode(code) {
    const key = barcodeKey(code);
    if (key && !seen.current.has(key)) lookUp(code);
  }

  return { scans, lookUp, onBarcode };
}
