import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { DataTable } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { ListTools } from '../../../components/ListTools';
import { NothingLeft } from '../../../components/NothingLeft';
import { Screen } from '../../../components/Screen';
import { useLayout } from '../../../hooks/useLayout';
import { useOrdersBy } from '../../../hooks/useOrders';
import { useFieldOrg } from '../../../hooks/useRecords';
import { useSearch } from '../../../hooks/useSearch';
import { useViewParams } from '../../../hooks/useViewParams';
import { OrderCard } from './OrderCard';
import { orderColumns } from './orderColumns';

const FILTERS = ['all', 'draft', 'rejected', 'unsynced', 'submitted', 'approved', 'delivered'];

const passes = (filter) => (order) =>
  filter === 'all' || filter === order.state || (filter === 'unsynced' && order.syncState !== 'synced');

const textOf = (order) => [order.outletName, order.address, order.number].join('|');

export function OrdersScreen({ navigation }) {
  const { t } = useTranslation();
  const { currency } = useFieldOrg();
  const orders = useOrdersBy('mine', true);
  const [{ show }, setParams] = useViewParams();
  const filter = FILTERS.includes(show) ? show : 'all';
  const { query, setQuery, matches } = useSearch(orders, textOf);
  const wide = useLayout().isDesktop;
  const columns = useMemo(() => orderColumns(t, { currency, wide }), [t, currency, wide]);
  const open = useCallback(({ id }) => navigation.navigate('Order', { id }), [navigation]);

  const chips = FILTERS.map((name) => ({ name, count: matches.filter(passes(name)).length })).filter(
    ({ name, count }) => count > 0 || name === filter || name === 'all',
  );

  function showAll() {
    setQuery('');
    setParams({ show: undefined });
  }

  return (
    <Screen title={t('tabs.Orders')} scroll={false}>
      {orders.length === 0 ? (
        <EmptyState
          icon="receipt-outline"
          title={t('orders.none.title')}
          message={t('orders.none.message')}
          action={{ icon: 'add', label: t('orders.none.action'), onPress: () => navigation.navigate('Today') }}
        />
      ) : (
        <>
          <ListTools search={{ label: t('orders.search'), value: query, onChange: setQuery }}>
            {chips.map(({ name, count }) => (
              <Chip
                key={name}
                label={t(`orders.filters.${name}`, { count })}
                chosen={name === filter}
                onPress={() => setParams({ show: name === 'all' ? undefined : name })}
              />
            ))}
          </ListTools>
          <DataTable
            label={t('tabs.Orders')}
            columns={columns}
            rows={matches.filter(passes(filter))}
            onPressRow={open}
            empty={<NothingLeft onClear={showAll} />}
            renderCard={(order) => <OrderCard order={order} currency={currency} />}
          />
        </>
      )}
    </Screen>
  );
}
