import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SENT_STATES } from '../../../../domain/procurement';
import { Chip } from '../../../components/Chip';
import { DataTable } from '../../../components/DataTable';
import { useLayout } from '../../../hooks/useLayout';
import { useSettled } from '../../../hooks/useSettled';
import { useInbox, useInboxExport } from '../../../hooks/useSupply';
import { DistributorFilter } from './DistributorFilter';
import { ListTools } from './ListTools';
import { LoadedWhileLinked } from './LoadedWhileLinked';
import { NothingLeft } from './NothingLeft';
import { NothingShared } from './NothingShared';
import { OrderCard } from './OrderCard';
import { orderColumns } from './orderColumns';
import { OrderSheet } from './OrderSheet';
import { useFilters } from './useFilters';

export function PurchaseOrdersTab() {
  const { t } = useTranslation();
  const { filters, change, clear } = useFilters(['distributorId', 'state']);
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState(null);
  const { query, loadMore } = useInbox({ ...filters, search: useSettled(search) });
  const download = useInboxExport();
  const { isDesktop: wide } = useLayout();
  const columns = useMemo(() => orderColumns(t, { wide }), [t, wide]);

  function showAll() {
    setSearch('');
    clear();
  }

  const renderTools = ({ distributors, counts, items }) => (
    <ListTools
      search={{ label: t('supply.orders.search'), value: search, onChange: setSearch }}
      exporting={{
        busy: download.isPending,
        disabled: items.length === 0,
        onPress: () => download.mutate({ ...filters, search }),
      }}
    >
      <DistributorFilter distributors={distributors} />
      {SENT_STATES.map((state) => (
        <Chip
          key={state}
          label={t(`supply.orders.filters.${state}`, { count: counts[state] })}
          chosen={filters.state === state}
          onPress={() => change({ state: filters.state === state ? undefined : state })}
        />
      ))}
    </ListTools>
  );

  const renderInbox = (inbox) =>
    inbox.hasOrders ? (
      <DataTable
        label={t('supply.orders.label')}
        columns={columns}
        rows={inbox.items}
        keyOf={(order) => `${order.distributorId} ${order.number}`}
        header={renderTools(inbox)}
        onPressRow={setOpened}
        renderCard={(order) => <OrderCard order={order} onPress={() => setOpened(order)} />}
        empty={<NothingLeft onClear={showAll} />}
        onEndReached={loadMore}
      />
    ) : (
      <NothingShared icon="receipt-outline" texts="supply.orders.empty" />
    );

  return (
    <>
      <LoadedWhileLinked query={query} onClear={showAll}>
        {renderInbox}
      </LoadedWhileLinked>
      {opened && <OrderSheet summary={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
