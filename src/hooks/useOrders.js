import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { orderNumber } from '../../domain/approvals';
import { newestFirst } from '../../domain/instants';
import { linesTotal } from '../../domain/money';
import { atPresentPrices, productOf } from '../../domain/orderDraft';
import { canDeleteOrder } from '../../domain/orders';
import { useFeedback } from '../context/FeedbackContext';
import { useRecordMap, useRecordsBy, useRecordWrites } from './useRecords';

/** Gives a function that fills an order in for showing, with the same answer for as long as the order is the same. */
function describer(products, outlets) {
  const known = new WeakMap();
  function describe(order) {
    const priced = order.state === 'draft' ? atPresentPrices(order.lines, products) : order.lines;
    const lines = priced.map((line) => {
      const { name, sku } = productOf(products, line.productId);
      return { ...line, name, sku };
    });
    const { name: outletName = '', address = '' } = outlets.get(order.outletId) ?? {};
    const number = order.documentNumber && orderNumber(order.documentNumber);
    return {
      ...order,
      lines,
      number,
      total: linesTotal(lines),
      outletName,
      address,
      at: order.submittedAt ?? order.createdAt,
    };
  }
  return (order) => known.get(order) ?? known.set(order, describe(order)).get(order);
}

/** The orders on this device whose `field` is `value`, newest first, with the names of their outlets and products. */
export function useOrdersBy(field, value) {
  const orders = useRecordsBy('order', field, value);
  const products = useRecordMap('product');
  const outlets = useRecordMap('outlet');
  const describe = useMemo(() => describer(products, outlets), [products, outlets]);
  return useMemo(() => newestFirst(orders.map(describe), ({ at }) => at), [orders, describe]);
}

/** `start(visit)` and `edit(order)` open the order builder. `discard(order)` asks, and gives whether it was deleted. */
export function useOrderActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, toast } = useFeedback();
  const { newId, save, remove } = useRecordWrites();

  return {
    start: (visit) => navigation.navigate('OrderBuilder', { visitId: visit.id, id: newId() }),

    async edit({ id, visitId, state }) {
      if (state === 'draft' || (await save('order', { id, state: 'draft', submittedAt: null }))) {
        navigation.navigate('OrderBuilder', { visitId, id });
      }
    },

    async discard(order) {
      const question = t('orders.discard', { returnObjects: true });
      const wanted = canDeleteOrder(order) && (await confirm({ ...question, icon: 'trash-outline', tone: 'danger' }));
      const deleted = wanted && (await remove('order', order.id));
      if (deleted) toast(t('orders.discarded'));
      return deleted;
    },
  };
}
