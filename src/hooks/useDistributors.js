import { useRead } from './useRead';
import { useWrite } from './useWrite';

/** Linked and file distributors, each in the shape that domain/coverage.js takes. */
export const useDistributors = () => useRead('/distributors');

export const useDistributor = (id) => useRead(`/distributors/${id}`);

export const useAddDistributor = () => useWrite((api, named) => api.post('/distributors', named), { inline: true });

export const useChangeDistributor = (id) =>
  useWrite((api, changes) => api.put(`/distributors/${id}`, changes), { inline: true });

export const useRemoveDistributor = (id) => useWrite((api) => api.delete(`/distributors/${id}`));

export const useForgetFormat = (id) => useWrite((api, kind) => api.delete(`/distributors/${id}/formats/${kind}`));

export const useItemCodes = (id) => useRead(`/distributors/${id}/codes`);

export const useChangeItemCode = (id) => useWrite((api, meaning) => api.put(`/distributors/${id}/codes`, meaning));

export const useForgetItemCode = (id) => useWrite((api, code) => api.delete(`/distributors/${id}/codes`, { code }));
