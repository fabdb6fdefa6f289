import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { indexBy } from '../../../../domain/lists';
import { useFeedback } from '../../../context/FeedbackContext';
import { useAssignRoute } from '../../../hooks/useTeam';
import { errorText } from '../../../utils/errorText';

const CONSENTS = { route_changed: { basedOn: undefined }, routes_differ: { replaceOthers: true } };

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
  const latest = indexBy(day?.stops ?? [], ({ id }) => id);
  return {
    ...draft,
    stops: draft.stops.map((stop) => ({ ...stop, planned: true, status: latest.get(stop.id)?.status ?? 'planned' })),
    saving: assign.isPending,
    saved: edited?.unsaved === false,
    error: assign.error,
    change: (changes) => setEdited({ ...draft, ...(changes.stops && { shortening: null }), ...changes, unsaved: true }),
    save: () => send({ agentId: day.agent.id, date, basedOn, repeatWeeks, outletIds: draft.stops.map(({ id }) => id) }),
    discard() {
      setEdited(null);
      assign.reset();
    },
  };
}
