import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable } from '../../../components/DataTable';
import { ListTools } from '../../../components/ListTools';
import { NothingLeft } from '../../../components/NothingLeft';
import { PurchaseCard } from '../../../components/purchase/PurchaseCard';
import { purchaseColumns } from '../../../components/purchase/purchaseColumns';
import { PurchaseStateChips } from '../../../components/purchase/PurchaseStateChips';
import { useFilters } from '../../../hooks/useFilters';
import { useLayout } from '../../../hooks/useLayout';
import { useSettled } from '../../../hooks/useSettled';
import { useInbox, useInboxExport } from '../../../hooks/useSupply';
import { DistributorFilter } from './DistributorFilter';
import { LoadedInFilters } from './LoadedInFilters';
import { NothingShared } from './NothingShared';
import { OrderSheet } from './OrderSheet';

export function PurchaseOrdersTab() {
  const { t } = useTranslation();
  const { filters, change, clear } = useFilters(['distributorId', 'state']);
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState(null);
  const { query, loadMore } = useInbox({ ...filters, search: useSettled(search) });
  const download = useInboxExport();
  const { isDesktop: wide } = useLayout();
  const columns = useMemo(
    () => purchaseColumns(t, { wide, party: { key: 'distributor', title: t('supply.distributor') } }),
    [t, wide],
  );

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
      <PurchaseStateChips counts={counts} value={filters.state} onChange={(state) => change({ state })} />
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
        renderCard={(order) => (
          <PurchaseCard order={order} party={order.distributor} onPress={() => setOpened(order)} />
        )}
        empty={<NothingLeft onClear={showAll} />}
        onEndReached={loadMore}
      />
    ) : (
      <NothingShared icon="receipt-outline" texts="supply.orders.empty" />
    );

  return (
    <>
      <LoadedInFilters query={query} filters={{ ...filters, search }} onClear={showAll}>
        {renderInbox}
      </LoadedInFilters>
      {opened && <OrderSheet summary={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
