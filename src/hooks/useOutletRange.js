import { useMemo, useState } from 'react';
import { placedOrders, usualProducts, usualUnit } from '../../domain/usualProducts';
import { useOutletHistory, useRecordMap, useRecords } from './useRecords';
import { useByName } from './useSort';

/**
 * What can be offered to an outlet: the `products`, its `usual` ones first, its `lastOrder` and the `unit` it buys in.
 * Once the order has `begun`, history that arrives late no longer moves the list under the agent's thumb.
 */
export function useOutletRange(outletId, begun) {
  const productsById = useRecordMap('product');
  const sorted = useByName(useRecords('product'));
  const { orders: latest } = useOutletHistory(outletId);
  const [orders, setOrders] = useState(latest);
  if (!begun && orders !== latest) setOrders(latest);

  return useMemo(() => {
    const placed = placedOrders(orders);
    const usual = new Map([...usualProducts(placed)].filter(([id]) => productsById.get(id)?.active));
    const others = sorted.filter((product) => product.active && !usual.has(product.id));
    return {
      usual,
      products: [...usual.keys()].map((id) => productsById.get(id)).concat(others),
      lastOrder: placed[0],
      unit: usualUnit(placed[0]?.lines ?? [], productsById),
    };
  }, [orders, sorted, productsById]);
}
