import { formatDay, formatNumber, NO_VALUE } from '../../utils/format';
import { NameWithDetail } from '../NameWithDetail';
import { PurchaseBadge } from './PurchaseBadge';
import { purchaseName } from './purchaseName';
import { PurchaseTotal } from './PurchaseTotal';

/** The columns of a list of purchase orders. `party` is the column that names the other side. */
export function purchaseColumns(t, { wide, party }) {
  const count = (key, title, flex) => ({
    key,
    title: t(title),
    flex,
    numeric: true,
    render: (order) => formatNumber(order[key]),
  });
  return [
    {
      key: 'number',
      title: t('supply.orders.order'),
      width: 76,
      render: (order) => <NameWithDetail name={purchaseName(t, order)} />,
    },
    { ...party, flex: 2.4 },
    {
      key: 'day',
      title: t('supply.orders.sent'),
      flex: 1.4,
      render: ({ number, day }) => (number ? formatDay(day) : NO_VALUE),
    },
    { key: 'state', title: t('supply.orders.state'), width: 108, render: (order) => <PurchaseBadge order={order} /> },
    wide && count('lineCount', 'supply.orders.lines', 0.7),
    count('qty', 'supply.orders.ordered', 1.1),
    wide && count('receivedQty', 'supply.orders.received', 1.1),
    {
      key: 'total',
      title: t('supply.orders.total'),
      flex: 1.7,
      numeric: true,
      render: (order) => <PurchaseTotal order={order} />,
    },
  ].filter(Boolean);
}
