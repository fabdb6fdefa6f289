import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PURCHASE_STATES } from '../../../../domain/procurement';
import { DataTable } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { ListTools } from '../../../components/ListTools';
import { Loaded } from '../../../components/Loaded';
import { NothingLeft } from '../../../components/NothingLeft';
import { PurchaseCard } from '../../../components/purchase/PurchaseCard';
import { purchaseColumns } from '../../../components/purchase/purchaseColumns';
import { PurchaseStateChips } from '../../../components/purchase/PurchaseStateChips';
import { useFilters } from '../../../hooks/useFilters';
import { useLayout } from '../../../hooks/useLayout';
import { usePurchases } from '../../../hooks/useProcurement';
import { useSettled } from '../../../hooks/useSettled';
import { supplierNameOf } from './supplierName';

export function OrdersTab({ onOpenTab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDesktop: wide } = useLayout();
  const { filters, change, clear } = useFilters(['state']);
  const state = PURCHASE_STATES.find((known) => known === filters.state);
  const [search, setSearch] = useState('');
  const { query, loadMore } = usePurchases({ state, search: useSettled(search) });
  const open = ({ id }) => navigation.navigate('PurchaseOrder', { id });
  const { action, ...noOrders } = t('procurement.orders.empty', { returnObjects: true });

  const columns = useMemo(() => {
    const party = {
      key: 'supplier',
      title: t('procurement.stock.supplier'),
      render: (order) => supplierNameOf(t, order),
    };
    return purchaseColumns(t, { wide, party });
  }, [t, wide]);

  function showAll() {
    setSearch('');
    clear();
  }

  const renderOrders = ({ hasOrders, items, counts }) =>
    hasOrders ? (
      <DataTable
        label={t('procurement.tabs.orders')}
        columns={columns}
        rows={items}
        header={
          <ListTools search={{ label: t('procurement.orders.search'), value: search, onChange: setSearch }}>
            <PurchaseStateChips counts={counts} value={state} onChange={(chosen) => change({ state: chosen })} />
          </ListTools>
        }
        onPressRow={open}
        renderCard={(order) => (
          <PurchaseCard order={order} party={supplierNameOf(t, order)} onPress={() => open(order)} />
        )}
        empty={<NothingLeft onClear={showAll} />}
        onEndReached={loadMore}
      />
    ) : (
      <EmptyState icon="receipt-outline" {...noOrders} action={{ label: action, onPress: () => onOpenTab('buy') }} />
    );

  return (
    <Loaded query={query} onClear={Boolean(search || state) && showAll}>
      {renderOrders}
    </Loaded>
  );
}
