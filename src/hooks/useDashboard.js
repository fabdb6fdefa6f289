import { unpackDashboard } from '../../domain/distribution';
import { useDownload } from './useDownload';
import { useRead } from './useRead';

/** The distributors, chains, SKUs and months that the dashboard can be narrowed to. */
export const useDashboardChoices = () => useRead('/analytics/filters');

export const useDashboard = ({ from, to, distributorId, chainId, sku, measure }) =>
  useRead(
    '/analytics/dashboard',
    { from, to, distributorId, chainId, sku, measure },
    { keepPrevious: true, select: unpackDashboard },
  );

/** `start(card)` exports one card of the `figures` on screen as CSV, and `start()` all of them as a workbook. */
export function useDashboardExport({ period: { from, to }, filters: { distributor, chain, sku }, measure }) {
  const { mutate, isPending, variables } = useDownload('/analytics/export');
  const view = { from, to, distributorId: distributor?.id, chainId: chain?.id, sku: sku?.sku, measure };
  return {
    start: (card, options) => mutate({ ...view, card }, options),
    isBusy: (card) => isPending && variables.card === card,
  };
}
