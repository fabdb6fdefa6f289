import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy } from '../../../../domain/lists';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { InnerTabs } from '../../../components/InnerTabs';
import { Loaded } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { isMember, useUsers } from '../../../hooks/useUsers';
import { UserList } from './UserList';

const TABS = ['all', 'active', 'invited', 'deactivated'];

const byTab = (users = []) => groupBy(users, (user) => (isMember(user) ? user.state : 'invited')).set('all', users);

export function UsersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useUsers();
  const lists = useMemo(() => byTab(query.data?.users), [query.data]);
  const tab = TABS.find((name) => name === route.params?.tab) ?? 'all';
  const options = TABS.map((value) => ({ value, label: t(`users.tabs.${value}`) }));
  const invite = (label) => ({ label: t(label), onPress: () => navigation.navigate('InviteUsers') });

  return (
    <Screen
      back
      scroll={false}
      title={t('users.title')}
      subtitle={lists.has('active') && t('settings.users.active', { count: lists.get('active').length })}
      awaitsSubtitle={query.isPending}
      actions={<Button small icon="add" {...invite('users.invite.action')} />}
      tabs={<InnerTabs options={options} value={tab} onChange={(value) => navigation.setParams({ tab: value })} />}
    >
      <Loaded query={query}>
        {({ kind, users }) =>
          lists.has(tab) ? (
            <UserList
              users={lists.get(tab)}
              kind={kind}
              notice={
                users.length === 1 && (
                  <Notice
                    icon="people-outline"
                    {...t('users.empty.alone', { returnObjects: true })}
                    action={invite('users.invite.first')}
                  />
                )
              }
            />
          ) : (
            <EmptyState
              icon={tab === 'invited' ? 'mail-outline' : 'person-outline'}
              {...t(`users.empty.${tab}`, { returnObjects: true })}
              action={tab === 'invited' && invite('users.invite.title')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
