import { useMemo } from 'react';
import { linesTotal } from '../../domain/money';
import { atPresentPrices, withQty } from '../../domain/orderDraft';
import { useDevice } from '../context/DeviceContext';
import { useRecord, useRecordMap, useRecordWrites } from './useRecords';

/** A draft and the ways to `edit` it. Every change is stored at once, and a draft with no lines is not kept. */
export function useOrderDraft({ id, visitId }) {
  const { haptics } = useDevice();
  const { get, save, remove } = useRecordWrites();
  const order = useRecord('order', id);
  const products = useRecordMap('product');
  const lines = useMemo(() => atPresentPrices(order?.lines ?? [], products), [order?.lines, products]);
  const quantities = useMemo(() => new Map(lines.map((line) => [line.productId, line.qty])), [lines]);

  const edit = useMemo(() => {
    const present = () => get('order', id) ?? { state: 'draft', lines: [] };
    const qtyOf = (product) => present().lines.find((line) => line.productId === product.id)?.qty ?? 0;

    function store(next) {
      if (present().state !== 'draft') return;
      if (next.length > 0) save('order', { id, visitId, state: 'draft', lines: atPresentPrices(next, products) });
      else if (get('order', id)) remove('order', id);
    }
    const setQty = (product, qty) => store(withQty(present().lines, product, qty));

    return {
      qtyOf,
      setQty,
      setLines: (given) =>
        store(given.reduce((all, line) => withQty(all, products.get(line.productId), line.qty), present().lines)),
      step(product, by) {
        haptics?.tap();
        setQty(product, qtyOf(product) + by);
      },
    };
  }, [id, visitId, products, get, save, remove, haptics]);

  /** Freezes the prices that are on the screen, and gives whether the order was stored. */
  async function submit() {
    const stored = await save('order', { id, state: 'submitted', lines, submittedAt: new Date().toISOString() });
    if (stored) haptics?.success();
    return stored;
  }

  return { order, lines, quantities, total: linesTotal(lines), edit, submit };
}
