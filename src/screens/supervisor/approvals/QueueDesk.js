import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Row';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { ruleBelow, space, surface } from '../../../styles/theme';
import { OrderPane } from './OrderPane';
import { QueueRow } from './QueueRow';
import { SelectAll } from './SelectAll';
import { SelectionBar } from './SelectionBar';

/** A queue with its chosen order beside it. Deciding that one opens the next. */
export function QueueDesk({ view, orders, currency, hasMore, selection, onEndReached }) {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState();
  const index = Math.max(
    0,
    orders.findIndex(({ id }) => id === chosenId),
  );
  const { id } = orders[index];
  // Holding on to the id keeps a late arrival at the head of the queue from taking the place of the order in view.
  if (id !== chosenId) setChosenId(id);
  const nextId = (orders[index + 1] ?? orders[0]).id;

  return (
    <Row grow align="stretch" gap="lg" style={styles.panes}>
      <View style={styles.list}>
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
              ticked={selection.has(item.id)}
              onTick={selection.toggle}
              onOpen={setChosenId}
            />
          )}
          windowSize={5}
          onEndReached={onEndReached}
          {...usePullToRefresh()}
        />
        <SelectionBar {...{ view, currency, selection }} style={styles.bar} />
      </View>
      <OrderPane key={id} view={view} id={id} nextId={nextId} onDone={() => setChosenId(nextId)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  panes: { paddingBottom: space.lg },
  list: { ...surface, overflow: 'hidden', width: '42%' },
  head: { ...ruleBelow, paddingRight: space.xs, paddingVertical: space.xs },
  bar: { margin: space.sm },
});
