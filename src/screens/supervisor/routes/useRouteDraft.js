import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { indexBy } from '../../../../domain/lists';
import { hasBegun } from '../../../../domain/visits';
import { useFeedback } from '../../../context/FeedbackContext';
import { useAssignRoute } from '../../../hooks/useTeam';
import { errorText } from '../../../utils/errorText';

const CONSENTS = { route_changed: { basedOn: undefined }, routes_differ: { replaceOthers: true } };

/** The edited stops as far as the agent has got with them. One that was removed and then visited is back in its place. */
function withProgress(edited, dayStops = []) {
  const latest = indexBy(dayStops, ({ id }) => id);
  const stops = edited.map((stop) => ({ ...stop, planned: true, status: latest.get(stop.id)?.status ?? 'planned' }));
  dayStops.forEach((stop, place) => {
    if (stop.planned && hasBegun(stop) && !stops.some(({ id }) => id === stop.id)) stops.splice(place, 0, stop);
  });
  return stops;
}

/** The stops of the route of `day` (an agent's day, once it has loaded) as they are being edited, and their saving. */
export function useRouteDraft(day) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const assign = useAssignRoute();
  const [edited, setEdited] = useState(null);

  // What was saved stays in view until a read brings it back.
  const isCurrent = edited?.date === day?.date && (edited?.unsaved || edited?.basedOn > (day?.routeUpdatedAt ?? ''));
  const stored = {
    date: day?.date,
    basedOn: day?.routeUpdatedAt,
    stops: day?.stops.filter((stop) => stop.planned) ?? [],
    repeatWeeks: 0,
    unsaved: false,
  };
  const draft = isCurrent ? edited : stored;

  async function send(plan) {
    try {
      const { updatedAt: basedOn } = await assign.mutateAsync(plan);
      setEdited((latest) =>
        latest === draft
          ? { ...draft, basedOn, repeatWeeks: 0, unsaved: false, shortening: null }
          : latest && { ...latest, basedOn },
      );
      toast(t('team.route.saved', { count: plan.repeatWeeks }));
    } catch (error) {
      if (!CONSENTS[error.code]) return;
      assign.reset();
      const question = { ...t(`team.route.${error.code}`, { returnObjects: true }), message: errorText(t, error) };
      if (await confirm({ ...question, tone: 'danger' })) await send({ ...plan, ...CONSENTS[error.code] });
    }
  }

  const { date, basedOn, repeatWeeks } = draft;
  const stops = withProgress(draft.stops, day?.stops);
  return {
    ...draft,
    stops,
    saving: assign.isPending,
    error: assign.error,
    change: (changes) => setEdited({ ...draft, ...(changes.stops && { shortening: null }), ...changes, unsaved: true }),
    save: () => send({ agentId: day.agent.id, date, basedOn, repeatWeeks, outletIds: stops.map(({ id }) => id) }),
    discard() {
      setEdited(null);
      assign.reset();
    },
  };
}
