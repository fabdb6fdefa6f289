import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../../components/SearchField';
import { useLayout } from '../../../hooks/useLayout';
import { useSearch } from '../../../hooks/useSearch';
import { useTeamPaths } from '../../../hooks/useTeam';
import { agentColors } from '../../../styles/theme';
import { AgentCard } from './AgentCard';
import { ListWithMap } from './ListWithMap';
import { agentPin } from './pins';
import { TeamStats } from './TeamStats';

const nameOf = (agent) => agent.name;

export function TeamBoard({ team }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPhone } = useLayout();
  const agents = useMemo(
    () => team.agents.map((agent, index) => ({ ...agent, color: agentColors[index % agentColors.length] })),
    [team.agents],
  );
  const { query, setQuery, matches, needsBox } = useSearch(agents, nameOf);
  const paths = useTeamPaths(matches);
  const open = ({ id }) => navigation.navigate('Agent', { id });
  const plan = ({ id }) => navigation.navigate('PlanRoute', { id, step: 'add' });

  const map = {
    label: t('team.map.team'),
    empty: t('team.map.noAgents'),
    pins: matches.map((agent) => ({ ...agentPin(t, agent, agent.color), onPress: () => open(agent) })),
    lines: paths.map(({ agentId: id, points }) => ({ id, points, color: agents.find((one) => one.id === id).color })),
  };
  const stats = <TeamStats agents={agents} currency={team.currency} />;
  // What is found comes straight under the search, where a phone's keyboard does not cover it.
  const isSearching = query !== '';

  return (
    <>
      {!isPhone && stats}
      <ListWithMap
        top={needsBox() && <SearchField label={t('team.search')} value={query} onChange={setQuery} />}
        aboveMap={isPhone && !isSearching && stats}
        isMapLast={isSearching}
        map={map}
        isBare={!agents.some(({ position, planned }) => position || planned > 0)}
        rows={matches}
        renderCard={(agent) => (
          <AgentCard agent={agent} currency={team.currency} onPress={() => open(agent)} onPlan={() => plan(agent)} />
        )}
      />
    </>
  );
}
