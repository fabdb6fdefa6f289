import { useRead } from './useRead';
import { useWrite } from './useWrite';

/** `{org, counts, company, checklist}` for the admin's Settings. */
export const useOverview = () => useRead('/organisation');

export const useChangeOrganisation = (seen) =>
  useWrite((api, change) => api.put('/organisation', { ...change, seen }), { inline: true });

export const useHideChecklist = () => useWrite((api) => api.post('/organisation/hide-checklist'));
