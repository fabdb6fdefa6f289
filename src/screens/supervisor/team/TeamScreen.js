import { useTranslation } from 'react-i18next';
import { AskAdmin } from '../../../components/AskAdmin';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { useTeam } from '../../../hooks/useTeam';
import { useCompanyAction } from '../useCompanyAction';
import { TeamBoard } from './TeamBoard';

export function TeamScreen() {
  const { t } = useTranslation();
  const query = useTeam();
  const meanwhile = useCompanyAction();

  return (
    <Screen scroll={false} title={t('tabs.Team')}>
      <Loaded query={query}>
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
