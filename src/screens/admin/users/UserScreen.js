import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { useUsers } from '../../../hooks/useUsers';
import { UserForm } from './UserForm';

/** One user, or one invitation to join. */
export function UserScreen({ route }) {
  const { t } = useTranslation();
  const query = useUsers();
  const user = query.data?.users.find(({ id }) => id === route.params.id);

  // The form starts afresh whenever the saved roles change.
  if (user) return <UserForm key={user.id + user.roles} user={user} query={query} />;
  return (
    <Screen back title={t('users.user')} width="form">
      <Loaded query={query}>
        {() => <EmptyState icon="mail-open-outline" tone="neutral" {...t('users.gone', { returnObjects: true })} />}
      </Loaded>
    </Screen>
  );
}
