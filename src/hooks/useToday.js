import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { inOrderOf, isToVisit, lastPlace, optimiseDay, stopsOfDay, withLegs } from '../../domain/agentDay';
import { LIMITS } from '../../domain/limits';
import { routeId } from '../../domain/route';
import { useDevice } from '../context/DeviceContext';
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
    if (outletIds.length >= limit) return toast(t('today.full', { limit }), { tone: 'danger' });
    if (!(await change((ids) => [...new Set([...ids, outlet.id])]))) return;
    const onPress = () => change((ids) => ids.filter((other) => other !== outlet.id));
    toast(t('today.added', { name: outlet.name }), { action: { label: t('actions.undo'), onPress } });
  }

  return { date, outletIds, addStop, reorder: (order) => change((ids) => inOrderOf(order, ids)) };
}

export function useOwnVisitsToday() {
  const visits = useRecordsBy('visit', 'date', useFieldDay());
  return useMemo(() => visits.filter((visit) => visit.mine), [visits]);
}

/**
 * Gives where the agent was last found on `date`, and the way to note a newer position. While `wanted`, it looks each
 * time the screen is shown, if that is already allowed. This only measures the way, and is never stored or sent.
 */
function useFix(date, wanted) {
  const { location } = useDevice();
  const [fix, setFix] = useState(null);
  const note = useCallback((position) => setFix({ ...position, at: Date.now(), date }), [date]);

  useFocusEffect(
    useCallback(() => {
      if (wanted) location.find({ ask: false }).then(({ position }) => position && note(position), console.warn);
    }, [wanted, location, note]),
  );
  return [fix?.date === date ? fix : null, note];
}

/** The day's `stops` with their distances, and the `optimiser` that reorders them. */
export function useToday() {
  const { date, outletIds, addStop, reorder } = useTodayRoute();
  const { locate, locating, problem } = useLocate();
  const visits = useOwnVisitsToday();
  const outlets = useRecordMap('outlet');
  const [outcome, setOutcome] = useState(null);

  const day = useMemo(() => stopsOfDay(outletIds, visits, outlets), [outletIds, visits, outlets]);
  const [fix, noteFix] = useFix(date, day.some(isToVisit) && !lastPlace(day));
  const stops = useMemo(() => withLegs(day, lastPlace(day, fix)), [day, fix]);
  // The distances before and after, or the lack of a position, hold only until a stop is added or settled.
  const stage = [date, stops.length, visits.length].join();

  async function optimise() {
    const position = await locate();
    if (!position) return setOutcome({ unlocated: true, stage });
    noteFix(position);
    const { order, ...figures } = optimiseDay(stops, position);
    if (!figures.changed || (await reorder(order))) setOutcome({ ...figures, stage, previous: outletIds });
  }

  async function undo() {
    if (await reorder(outcome.previous)) setOutcome(null);
  }

  const latest = outcome?.stage === stage ? outcome : null;
  const optimiser = { optimise, undo, locating, ...(latest?.unlocated ? { problem } : { outcome: latest }) };
  return { date, stops, addStop, optimiser };
}
