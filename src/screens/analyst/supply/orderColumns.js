import { NameWithDetail } from '../../../components/NameWithDetail';
import { formatDay, formatNumber } from '../../../utils/format';
import { OrderBadge } from './OrderBadge';
import { OrderTotal } from './OrderTotal';

export function orderColumns(t, { wide }) {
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
      render: ({ number }) => <NameWithDetail name={t('supply.orders.number', { number })} />,
    },
    { key: 'distributor', title: t('supply.distributor'), flex: 2.4 },
    { key: 'day', title: t('supply.orders.sent'), flex: 1.4, render: (order) => formatDay(order.day) },
    { key: 'state', title: t('supply.orders.state'), width: 108, render: (order) => <OrderBadge order={order} /> },
    wide && count('lineCount', 'supply.orders.lines', 0.7),
    count('qty', 'supply.orders.ordered', 1.1),
    wide && count('receivedQty', 'supply.orders.received', 1.1),
    {
      key: 'total',
      title: t('supply.orders.total'),
      flex: 1.7,
      numeric: true,
      render: (order) => <OrderTotal order={order} />,
    },
  ].filter(Boolean);
}
