import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { inOrderOf, lastPlace, optimiseDay, stopsOfDay, withLegs } from '../../domain/agentDay';
import { LIMITS } from '../../domain/limits';
import { routeId } from '../../domain/route';
import { useFeedback } from '../context/FeedbackContext';
import { useSession } from '../context/SessionContext';
import { useLocate } from './useLocate';
import { useFieldDay, useRecord, useRecordMap, useRecordsBy, useRecordWrites } from './useRecords';

const NO_STOPS = [];

/** Today's route. Changes apply to it as it is at that moment, since a sync may have altered it meanwhile. */
export function useTodayRoute() {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { get, save } = useRecordWrites();
  const date = useFieldDay();
  const id = routeId(useSession().personId, date);
  const outletIds = useRecord('route', id)?.outletIds ?? NO_STOPS;
  const change = (edit) => save('route', { id, date, outletIds: edit(get('route', id)?.outletIds ?? []) });

  async function addStop(outlet) {
    const limit = LIMITS.routeStops;
    if (outletIds.length >= limit) return toast(t('today.full', { limit }), { tone: 'danger', raised: true });
    if (!(await change((ids) => [...new Set([...ids, outlet.id])]))) return;
    const onPress = () => change((ids) => ids.filter((other) => other !== outlet.id));
    toast(t('today.added', { name: outlet.name }), { action: { label: t('actions.undo'), onPress }, raised: true });
  }

  return { date, outletIds, addStop, reorder: (order) => change((ids) => inOrderOf(order, ids)) };
}

export function useOwnVisitsToday() {
  const visits = useRecordsBy('visit', 'date', useFieldDay());
  return useMemo(() => visits.filter((visit) => visit.mine), [visits]);
}

/** The day's `stops` with their distances, and the `optimiser` that reorders them. */
export function useToday() {
  const { date, outletIds, addStop, reorder } = useTodayRoute();
  const { locate, locating, problem } = useLocate();
  const visits = useOwnVisitsToday();
  const outlets = useRecordMap('outlet');
  // This position only measures the way. It is never stored or sent.
  const [fix, setFix] = useState(null);
  const [outcome, setOutcome] = useState(null);

  const stops = useMemo(() => {
    const day = stopsOfDay(outletIds, visits, outlets);
    return withLegs(day, lastPlace(day, fix?.date === date ? fix : null));
  }, [outletIds, visits, outlets, fix, date]);
  // The distances before and after hold only until a stop is added or settled.
  const stage = [date, stops.length, visits.length].join();

  async function optimise() {
    const position = await locate();
    if (!position) return setOutcome(null);
    setFix({ ...position, at: Date.now(), date });
    const { order, ...figures } = optimiseDay(stops, position);
    if (!figures.changed || (await reorder(order))) setOutcome({ ...figures, stage, previous: outletIds });
  }

  async function undo() {
    if (await reorder(outcome.previous)) setOutcome(null);
  }

  const optimiser = { optimise, undo, locating, problem, outcome: outcome?.stage === stage ? outcome : null };
  return { date, stops, addStop, optimiser };
}
