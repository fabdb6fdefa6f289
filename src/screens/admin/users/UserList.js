import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DataTable } from '../../../components/DataTable';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { Row } from '../../../components/Row';
import { RowCard } from '../../../components/RowCard';
import { SearchField } from '../../../components/SearchField';
import { useSession } from '../../../context/SessionContext';
import { useSearch } from '../../../hooks/useSearch';
import { size } from '../../../styles/theme';
import { formatAge, joinFacts, NO_VALUE } from '../../../utils/format';
import { StateBadge } from './StateBadge';
import { UserAvatar } from './UserAvatar';
import { rolesText, syncText } from './wording';

const columnsOf = (t, titleOf) =>
  [
    {
      key: 'name',
      flex: 2.5,
      sortBy: titleOf,
      render: (user) => (
        <Row gap="md">
          <UserAvatar user={user} size={36} />
          <NameWithDetail name={titleOf(user)} detail={user.name && user.email} />
        </Row>
      ),
    },
    { key: 'roles', sortBy: ({ roles }) => rolesText(t, roles), render: ({ roles }) => rolesText(t, roles) },
    {
      key: 'synced',
      sortBy: ({ syncedAt }) => syncedAt,
      render: (user) => (syncText(t, user) ? (user.syncedAt ? formatAge(user.syncedAt) : t('users.never')) : NO_VALUE),
    },
    { key: 'state', width: 100, sortBy: ({ state }) => state, render: ({ state }) => <StateBadge state={state} /> },
  ].map((column) => ({ ...column, title: t(`users.columns.${column.key}`) }));

/** A `notice` stands above a list of one. Only a distributor has agents, and so times of syncing. */
export function UserList({ users, kind, notice }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { personId } = useSession();
  const textOf = useCallback(({ name = '', email, roles }) => `${name} ${email} ${rolesText(t, roles)}`, [t]);
  const { query, setQuery, matches, needsBox } = useSearch(users, textOf);

  const open = useCallback(({ id }) => navigate('User', { id }), [navigate]);
  const titleOf = useCallback(
    ({ id, name, email }) => (id === personId ? t('users.you', { name }) : (name ?? email)),
    [t, personId],
  );
  const columns = useMemo(
    () => columnsOf(t, titleOf).filter(({ key }) => key !== 'synced' || kind === 'distributor'),
    [t, titleOf, kind],
  );

  // On a phone a name or address needs the whole row, so the state goes in the line under it.
  const renderCard = (user) => (
    <RowCard
      leading={<UserAvatar user={user} />}
      title={titleOf(user)}
      detail={joinFacts(user.state !== 'active' && t(`users.states.${user.state}`), rolesText(t, user.roles))}
      onPress={() => open(user)}
    />
  );

  return (
    <DataTable
      label={t('users.title')}
      columns={columns}
      rows={matches}
      onPressRow={open}
      renderCard={renderCard}
      header={
        needsBox(1) ? (
          <SearchField label={t('users.search')} value={query} onChange={setQuery} style={styles.search} />
        ) : (
          notice
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { maxWidth: size.form },
});
