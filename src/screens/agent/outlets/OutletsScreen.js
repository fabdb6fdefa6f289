import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { byPlace } from '../../../components/CardList';
import { DataTable } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { SyncBadge } from '../../../components/SyncBadge';
import { useLastVisitDays, useOutletSearch } from '../../../hooks/useFieldOutlets';
import { formatDay, NO_VALUE } from '../../../utils/format';
import { OutletCard } from './OutletCard';

const columnsOf = (t, visitDays) =>
  [
    {
      key: 'name',
      flex: 3,
      sortBy: (outlet) => outlet.name,
      render: ({ name, syncState }) => (
        <Row>
          <NameWithDetail name={name} />
          {syncState !== 'synced' && <SyncBadge state={syncState} />}
        </Row>
      ),
    },
    { key: 'address', flex: 3, render: (outlet) => outlet.address || NO_VALUE },
    { key: 'chain', flex: 2, sortBy: (outlet) => outlet.chainName, render: (outlet) => outlet.chainName ?? NO_VALUE },
    {
      key: 'visited',
      width: 120,
      sortBy: ({ id }) => visitDays.get(id),
      render: ({ id }) => (visitDays.has(id) ? formatDay(visitDays.get(id)) : NO_VALUE),
    },
  ].map((column) => ({ ...column, title: t(`outlets.columns.${column.key}`) }));

export function OutletsScreen({ navigation }) {
  const { t } = useTranslation();
  const { count, query, setQuery, matches } = useOutletSearch();
  const visitDays = useLastVisitDays();
  const columns = useMemo(() => columnsOf(t, visitDays), [t, visitDays]);

  const open = useCallback(({ id }) => navigation.navigate('Outlet', { id }), [navigation]);
  const add = (label, name) => ({
    label: t(label),
    icon: 'add',
    onPress: () => navigation.navigate('NewOutlet', { name }),
  });

  if (count === 0) {
    const texts = t('outlets.empty', { returnObjects: true });
    return (
      <Screen title={t('outlets.title')}>
        <EmptyState icon="storefront-outline" {...texts} action={add('outlets.addFirst')} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('outlets.title')}
      subtitle={t('outlets.count', { count: matches.length })}
      scroll={false}
      actions={<Button small {...add('outlets.add')} />}
    >
      <SearchField label={t('outlets.search')} value={query} onChange={setQuery} />
      <DataTable
        label={t('outlets.title')}
        columns={columns}
        rows={matches}
        keyOf={byPlace}
        onPressRow={open}
        renderCard={(outlet) => <OutletCard outlet={outlet} visitDay={visitDays.get(outlet.id)} onPress={open} />}
        empty={
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title={t('search.noMatch')}
            message={t('outlets.noMatch')}
            action={add('outlets.addAsNew', query)}
          />
        }
      />
    </Screen>
  );
}
