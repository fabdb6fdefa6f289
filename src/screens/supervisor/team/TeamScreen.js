import { useTranslation } from 'react-i18next';
import { AskAdmin } from '../../../components/AskAdmin';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { useLayout } from '../../../hooks/useLayout';
import { useTeam } from '../../../hooks/useTeam';
import { useCompanyAction } from '../useCompanyAction';
import { MapSkeleton } from './MapSkeleton';
import { TeamBoard } from './TeamBoard';

export function TeamScreen() {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const query = useTeam();
  const meanwhile = useCompanyAction();

  return (
    <Screen scroll={false} title={t('tabs.Team')}>
      <Loaded query={query} skeleton={<MapSkeleton figures={isPhone ? 2 : 4} />}>
        {(team) =>
          team.agents.length > 0 ? (
            <TeamBoard team={team} />
          ) : (
            <AskAdmin icon="people-outline" texts="team.empty" landOn="/settings/users/new" otherwise={meanwhile} />
          )
        }
      </Loaded>
    </Screen>
  );
}
