import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
import { supplierKey } from '../../domain/procurement';
import { useDevice } from '../context/DeviceContext';
import { stockGrid } from '../services/store/stockGrid';
import { randomId } from '../utils/ids';
import { noSoonerThan } from '../utils/noSoonerThan';
import { useDownload } from './useDownload';
import { useGrid, useGridEditor } from './useGridEditor';
import { usePagedRead } from './usePagedRead';
import { useRead, useReadKey } from './useRead';
import { useWrite } from './useWrite';

const INLINE = { inline: true };
const DOUBLE_TAP_MS = 500;

const purchasePath = (id) => `/purchase-orders/${encodeURIComponent(id)}`;

export const useStock = (options) => useGrid(stockGrid, options);

/** The stock's `query`, and once it has loaded, the `products` that can be bought from `supplier`. */
export function useProductsOf(supplier, options) {
  const query = useStock(options);
  const [all, key] = [query.data?.products, supplierKey(supplier)];
  return { query, products: useMemo(() => all?.filter((product) => supplierKey(product) === key), [all, key]) };
}

export const useStockEditor = () => useGridEditor(stockGrid);

export const useStockFile = () => useDownload('/stock/export');

export const useMovements = (productId) => usePagedRead(`/stock/${encodeURIComponent(productId)}/movements`);

export function useCount(productId) {
  const { crypto } = useDevice();
  // Tried again after a lost reply, a count must not undo the deliveries made meanwhile.
  const tried = useRef(null);

  function count(api, { qty }) {
    if (tried.current?.qty !== qty) tried.current = { id: randomId(crypto.randomBytes), productId, qty };
    return api.post('/stock/counts', tried.current);
  }
  return useWrite(count, INLINE);
}

export const useSuggestions = () => useRead('/purchase-suggestions', {}, { meta: { follows: stockGrid.path } });

export const usePurchases = (filters) => usePagedRead('/purchase-orders', filters);

export const usePurchase = (id) => useRead(purchasePath(id));

export const usePurchaseDocument = (id) => useDownload(`${purchasePath(id)}/document`);

export function usePlacePurchase(id) {
  const queryClient = useQueryClient();
  const queryKey = useReadKey(purchasePath(id));

  async function place(api, order) {
    // A card stays for the length of a double tap, or the second could land on the next supplier's Send as that moves up.
    const placed = await noSoonerThan(DOUBLE_TAP_MS, api.post('/purchase-orders', { id, ...order }));
    // Or a saved draft would show its old lines, and could be sent with them, until it is read again.
    return queryClient.setQueryData(queryKey, placed);
  }
  return useWrite(place, INLINE);
}

// A receipt is named by what had come before it, so one delivery counts once, whoever records it and however often.
export const useReceivePurchase = ({ id, receivedQty }) =>
  useWrite(
    (api, lines) => api.post(`${purchasePath(id)}/receive`, { receiptId: `after-${receivedQty}`, lines }),
    INLINE,
  );

export const useCancelPurchase = (id) => useWrite((api) => api.post(`${purchasePath(id)}/cancel`));

export const useDeletePurchase = (id) => useWrite((api) => api.delete(purchasePath(id)));
