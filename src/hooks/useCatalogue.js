import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/FeedbackContext';
import { useDownload } from './useDownload';
import { FOR_FORM, useRead } from './useRead';
import { useWrite } from './useWrite';

const PATHS = { products: '/products', outlets: '/outlets', chains: '/chains', categories: '/photo-categories' };
const pathOf = (list, id) => `${PATHS[list]}/${encodeURIComponent(id)}`;

export const useCatalogue = (list) => useRead(PATHS[list]);

function withNames({ outlets, chains, distributors }) {
  const names = new Map([...chains, ...distributors].map(({ id, name }) => [id, name]));
  const named = (outlet) => ({
    ...outlet,
    chain: names.get(outlet.chainId),
    distributor: names.get(outlet.distributorId),
  });
  return { outlets: outlets.map(named) };
}

export const useOutletCatalogue = () => useRead(PATHS.outlets, {}, { select: withNames });

export const useCatalogueRecord = (list, id) => useRead(pathOf(list, id), {}, { ...FOR_FORM, enabled: Boolean(id) });

export const useOutletChoices = () => useRead('/outlet-choices');

export const useCatalogueExport = (list) => useDownload(`/exports/${list}`);

/** Changes the record that the form began with (`seen`), or adds one if that has no id. */
export function useSaveRecord(list, seen) {
  const save = (api, record) =>
    seen.id ? api.put(pathOf(list, seen.id), { ...record, seen }) : api.post(PATHS[list], record);
  return useWrite(save, { inline: true });
}

export const useSaveSellingPrice = (seen) =>
  useWrite((api, price) => api.put(`/products/${seen.id}/selling-price`, { ...price, seen }), { inline: true });

/** `mutate(record)` archives a record that is in use or restores an archived one, and offers to undo that. */
export function useArchiving(list) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const turn = (api, { id, active }) => api.post(`${pathOf(list, id)}/${active ? 'archive' : 'restore'}`);
  const undo = useWrite(turn);

  return useWrite(async (api, record) => {
    await turn(api, record);
    const { id, name, active } = record;
    const action = { label: t('actions.undo'), onPress: () => undo.mutate({ id, active: !active }) };
    toast(t(active ? 'catalogue.archived' : 'catalogue.restored', { name }), { action });
  });
}
