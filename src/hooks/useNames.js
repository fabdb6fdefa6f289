import { usePagedRead } from './usePagedRead';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

/** The supplier's 'chain' or photo 'category' names. */
export const useNames = (kind) => useRead(`/names/${kind}`);

export const useMergeNames = (kind, ids) =>
  useWrite((api, { name }) => api.post(`/names/${kind}/merges`, { ids, name }), { inline: true });

export const useChangeMerges = (kind) => useWrite((api, merges) => api.put(`/names/${kind}/merges`, { merges }));

export const useOutletChains = (filter) => usePagedRead('/outlet-chains', filter);

export const useSetOutletsChain = () => useWrite((api, change) => api.post('/outlet-chains', change));

export const useRestoreChains = () => useWrite((api, former) => api.put('/outlet-chains', former));
