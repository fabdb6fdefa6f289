import { MAX_DRAWN_ROUTES } from '../../domain/schemas/team';
import { usePagedRead } from './usePagedRead';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

const LIVE = { refetchInterval: 20_000 };
const PLANNING = { inline: true, contested: true };

const agentPath = (id) => `/team/agents/${encodeURIComponent(id)}`;

export const teamPhotoPath = (id) => `/team/photos/${encodeURIComponent(id)}`;

export const useTeam = () => useRead('/team', {}, LIVE);

/** Today's routes of `agents`, as `{agentId, points}`, unless they are too many to draw. */
export function useTeamPaths(agents) {
  const ids = agents.filter(({ planned }) => planned > 0).map(({ id }) => id);
  const enabled = ids.length > 0 && ids.length <= MAX_DRAWN_ROUTES;
  const { data } = useRead(
    '/team/paths',
    { agentIds: enabled ? ids.join() : '' },
    { ...LIVE, enabled, keepPrevious: true },
  );
  return enabled && data ? data.paths.filter(({ agentId }) => ids.includes(agentId)) : [];
}

export const useAgentDay = (id, date) => useRead(agentPath(id), { date }, { ...LIVE, keepPrevious: true });

export const useAgentPhotos = (id, filters) => usePagedRead(`${agentPath(id)}/photos`, filters);

export const useStopSearch = (filters) =>
  useRead('/routes/outlets', filters, { keepPrevious: true, meta: { keep: false } });

export const useAssignRoute = () => useWrite((api, plan) => api.put('/routes', plan), PLANNING);

export const useHandOver = () => useWrite((api, stops) => api.post('/routes/hand-over', stops), PLANNING);
