import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Row';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { ruleBelow, space, surface } from '../../../styles/theme';
import { OrderPane } from './OrderPane';
import { QueueRow } from './QueueRow';
import { SelectAll } from './SelectAll';
import { SelectionBar } from './SelectionBar';

const STEPS = { ArrowUp: -1, ArrowDown: 1 };

/**
 * A queue with its chosen order beside it. Deciding that one opens the next. The arrow keys choose among the rows, so that
 * Tab can lead straight from the chosen one to its order.
 */
export function QueueDesk({ view, orders, currency, hasMore, selection, onReject, onEndReached }) {
  const { t } = useTranslation();
  const [{ id: chosenId, focus }, choose] = useState({});
  const open = useCallback((id) => choose({ id }), []);
  const index = Math.max(
    0,
    orders.findIndex(({ id }) => id === chosenId),
  );
  const { id } = orders[index];
  // Holding on to the id keeps a late arrival at the head of the queue from taking the place of the order in view.
  if (id !== chosenId) choose({ id });
  const nextId = (orders[index + 1] ?? orders[0]).id;

  function step(event) {
    const order = orders[index + STEPS[event.key]];
    if (!order) return;
    event.preventDefault();
    choose({ id: order.id, focus: 'row' });
  }

  return (
    <Row grow align="stretch" gap="lg" style={styles.panes}>
      <View onKeyDown={step} style={styles.list}>
        <SelectAll {...{ orders, hasMore, selection }} style={styles.head} />
        <FlatList
          role="group"
          aria-label={t(`approvals.views.${view}`)}
          data={orders}
          renderItem={({ item }) => (
            <QueueRow
              order={item}
              currency={currency}
              chosen={item.id === id}
              focused={item.id === id && focus === 'row'}
              ticked={selection.has(item.id)}
              onTick={selection.toggle}
              onOpen={open}
            />
          )}
          windowSize={5}
          onEndReached={onEndReached}
          {...usePullToRefresh()}
        />
        <SelectionBar {...{ view, currency, selection }} style={styles.bar} />
      </View>
      <OrderPane
        key={id}
        view={view}
        id={id}
        nextId={nextId}
        focused={focus === 'order'}
        onDone={() => choose({ id: nextId, focus: 'order' })}
        onReject={onReject}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  panes: { paddingBottom: space.lg },
  list: { ...surface, overflow: 'hidden', width: '42%' },
  head: { ...ruleBelow, paddingRight: space.xs, paddingVertical: space.xs },
  bar: { margin: space.sm },
});
