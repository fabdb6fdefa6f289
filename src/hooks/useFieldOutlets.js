import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { later } from '../../domain/calendar';
import { hasBegun } from '../../domain/visits';
import { useDevice } from '../context/DeviceContext';
import { useFeedback } from '../context/FeedbackContext';
import { useRecordMap, useRecords, useRecordWrites } from './useRecords';
import { useSearch } from './useSearch';
import { useByName } from './useSort';
import { useTodayRoute } from './useToday';

const textOf = ({ name, address, chainName, code }) => [name, address, chainName, code].join(' ');

export const useChainChoices = () => useByName(useRecords('chain'));

/** A search of the `count` outlets that an agent can call on, in order of name and each with its `chainName`. */
export function useOutletSearch() {
  const all = useByName(useRecords('outlet'));
  const chains = useRecordMap('chain');
  const outlets = useMemo(
    () =>
      all.filter(({ active }) => active).map((outlet) => ({ ...outlet, chainName: chains.get(outlet.chainId)?.name })),
    [all, chains],
  );
  return { ...useSearch(outlets, textOf), count: outlets.length };
}

/** A Map from an outlet's id to the day of its last visit, as far as this device knows. */
export function useLastVisitDays() {
  const visits = useRecords('visit');
  return useMemo(() => {
    const days = new Map();
    for (const { outletId, date } of visits.filter(hasBegun)) days.set(outletId, later(date, days.get(outletId) ?? ''));
    return days;
  }, [visits]);
}

/** Gives the function that saves fields of the outlet `id`, or of a new one, and answers with its id if it could. */
export function useSaveOutlet(id, { asStop }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { toast } = useFeedback();
  const { newId, get, save } = useRecordWrites();
  const { addStop } = useTodayRoute();

  return async function saveOutlet(fields) {
    const savedId = id ?? newId();
    if (!(await save('outlet', { ...fields, id: savedId }))) return null;
    const outlet = get('outlet', savedId);
    haptics?.success();
    if (asStop) await addStop(outlet);
    else toast(t('outlets.form.saved', { name: outlet.name }));
    return savedId;
  };
}
