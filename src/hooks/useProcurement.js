import { useRef } from 'react';
import { useDevice } from '../context/DeviceContext';
import { stockGrid } from '../services/store/stockGrid';
import { randomId } from '../utils/ids';
import { noSoonerThan } from '../utils/noSoonerThan';
import { useDownload } from './useDownload';
import { useGrid, useGridEditor } from './useGridEditor';
import { usePagedRead } from './usePagedRead';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

const INLINE = { inline: true };
const DOUBLE_TAP_MS = 500;

const purchasePath = (id) => `/purchase-orders/${encodeURIComponent(id)}`;

export const useStock = (options) => useGrid(stockGrid, options);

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

// A card stays for the length of a double tap, or the second could land on the next supplier's Send as that moves up.
const place = (api, order) => noSoonerThan(DOUBLE_TAP_MS, api.post('/purchase-orders', order));

export const usePlacePurchase = () => useWrite(place, INLINE);

// A receipt is named by what had come before it, so one delivery counts once, whoever records it and however often.
export const useReceivePurchase = ({ id, receivedQty }) =>
  useWrite(
    (api, lines) => api.post(`${purchasePath(id)}/receive`, { receiptId: `after-${receivedQty}`, lines }),
    INLINE,
  );

export const useCancelPurchase = (id) => useWrite((api) => api.post(`${purchasePath(id)}/cancel`));

export const useDeletePurchase = (id) => useWrite((api) => api.delete(purchasePath(id)));
