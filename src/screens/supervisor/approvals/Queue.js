import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardList } from '../../../components/CardList';
import { Loaded } from '../../../components/Loaded';
import { NothingLeft } from '../../../components/NothingLeft';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { useQueue } from '../../../hooks/useApprovals';
import { useFilters } from '../../../hooks/useFilters';
import { useLayout } from '../../../hooks/useLayout';
import { useSettled } from '../../../hooks/useSettled';
import { space } from '../../../styles/theme';
import { AgentFilter } from './AgentFilter';
import { NoOrders } from './NoOrders';
import { QueueCard } from './QueueCard';
import { QueueDesk } from './QueueDesk';
import { RejectDialog } from './RejectDialog';
import { SelectAll } from './SelectAll';
import { SelectionBar } from './SelectionBar';
import { useSelection } from './useSelection';

/** The orders that wait for a decision or for delivery, as `view` says. */
export function Queue({ view, overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDesktop } = useLayout();
  const { filters, clear } = useFilters(['agentId']);
  const { agentId } = filters;
  const [typed, setTyped] = useState('');
  const [rejecting, setRejecting] = useState(null);
  const search = useSettled(typed);
  const { query, loadMore } = useQueue({ view, agentId, search });
  const { items: orders = [], currency } = query.data ?? {};
  const isNarrowed = Boolean(typed || search || agentId);
  const selection = useSelection(orders);
  const queue = { view, orders, currency, selection, hasMore: query.hasNextPage };
  const open = useCallback(
    (id) => navigation.navigate('Approval', { id, queue: view, agentId }),
    [navigation, view, agentId],
  );

  function showAll() {
    setTyped('');
    clear();
  }

  const tools = (
    <Row>
      <SearchField
        label={t(view === 'waiting' ? 'approvals.searchOutlet' : 'approvals.search')}
        maxLength={200}
        value={typed}
        onChange={setTyped}
        style={styles.search}
      />
      <AgentFilter agents={overview.agents} />
    </Row>
  );
  const nothingLeft = <NothingLeft onClear={showAll} />;

  function renderQueue() {
    if (orders.length === 0 && !isNarrowed && !query.isPlaceholderData)
      return <NoOrders view={view} overview={overview} />;
    if (isDesktop) {
      return (
        <>
          {tools}
          {orders.length === 0 ? nothingLeft : <QueueDesk {...queue} onReject={setRejecting} onEndReached={loadMore} />}
        </>
      );
    }
    return (
      <>
        <CardList
          rows={orders}
          header={
            <>
              {tools}
              {orders.length > 1 && <SelectAll {...queue} style={styles.selectAll} />}
            </>
          }
          renderCard={(order) => (
            <QueueCard
              {...{ order, currency }}
              ticked={selection.has(order.id)}
              onTick={selection.toggle}
              onOpen={open}
              onReject={setRejecting}
            />
          )}
          empty={nothingLeft}
          onEndReached={loadMore}
        />
        <SelectionBar {...queue} style={styles.bar} />
      </>
    );
  }

  return (
    <>
      <Loaded query={query} onClear={isNarrowed && showAll}>
        {renderQueue}
      </Loaded>
      {rejecting && <RejectDialog {...rejecting} onClose={() => setRejecting(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1, maxWidth: 280 },
  selectAll: { marginVertical: -space.xs },
  bar: { marginBottom: space.sm, marginTop: -space.xs },
});
