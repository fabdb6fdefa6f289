import { useTranslation } from 'react-i18next';
import { later } from '../../../../domain/calendar';
import { Button } from '../../../components/Button';
import { InnerTabs } from '../../../components/InnerTabs';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { useLayout } from '../../../hooks/useLayout';
import { useAgentDay } from '../../../hooks/useTeam';
import { joinFacts } from '../../../utils/format';
import { AgentDay } from './AgentDay';
import { AgentPhotos } from './AgentPhotos';
import { MapSkeleton } from './MapSkeleton';
import { positionText, syncText } from './wording';

const PARTS = ['route', 'photos'];

export function AgentScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const query = useAgentDay(params.id, params.date);
  const { agent, date, today } = query.data ?? {};
  const tab = PARTS.includes(params.tab) ? params.tab : PARTS[0];
  const options = PARTS.map((value) => ({ value, label: t(`team.agent.tabs.${value}`) }));
  const plan = (more) => navigation.navigate('PlanRoute', { id: params.id, date: later(date, today), ...more });
  const addStops = () => plan({ step: 'add' });
  const showToday = () => navigation.setParams({ date: undefined });
  const standing = agent?.active
    ? joinFacts(!isPhone && positionText(t, agent), syncText(t, agent))
    : t('team.agent.former');

  return (
    <Screen
      back
      scroll={false}
      title={agent?.name ?? t('team.agent.title')}
      subtitle={agent && standing}
      awaitsSubtitle={query.isPending}
      actions={agent && <Button small label={t('team.day.plan')} onPress={plan} />}
      tabs={<InnerTabs options={options} value={tab} onChange={(value) => navigation.setParams({ tab: value })} />}
    >
      <Loaded
        query={query}
        skeleton={tab === 'route' ? <MapSkeleton /> : undefined}
        onClear={Boolean(params.date) && showToday}
        clearLabel={t('team.week.backToToday')}
      >
        {(day) =>
          tab === 'photos' ? (
            <AgentPhotos
              agentId={params.id}
              date={date}
              filters={params}
              onChange={navigation.setParams}
              onPlan={addStops}
            />
          ) : (
            <AgentDay day={day} onChangeDay={(chosen) => navigation.setParams({ date: chosen })} onPlan={addStops} />
          )
        }
      </Loaded>
    </Screen>
  );
}
