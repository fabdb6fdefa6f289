import { nameStock } from '../../domain/stockCover';
import { useDownload } from './useDownload';
import { usePagedRead } from './usePagedRead';
import { useRead } from './useRead';

const withNamedRows = (stock) => ({ ...stock, rows: nameStock(stock) });

const purchasePath = ({ distributorId, number }) =>
  `/supply/purchase-orders/${encodeURIComponent(distributorId)}/${encodeURIComponent(number)}`;

export const sharedPhotoPath = ({ distributorId, id }) => `/supply/photos/${distributorId}/${encodeURIComponent(id)}`;

export const useSharedStock = () => useRead('/supply/stock', {}, { select: withNamedRows });

export const useStockExport = () => useDownload('/supply/stock/export');

export const useInbox = (filters) => usePagedRead('/supply/purchase-orders', filters);

export const useInboxExport = () => useDownload('/supply/purchase-orders/export');

export const useSentPurchase = (address) => useRead(purchasePath(address));

export const usePurchaseExport = (address) => useDownload(`${purchasePath(address)}/export`);

export const useGallery = (filters) => usePagedRead('/supply/photos', filters);
