import { NameWithDetail } from '../../../components/NameWithDetail';
import { OrderStateBadge } from '../../../components/OrderStateBadge';
import { SyncBadge } from '../../../components/SyncBadge';
import { formatInstant, formatMoney, formatNumber, joinFacts } from '../../../utils/format';

export function orderColumns(t, { currency, wide }) {
  const column = (key, render, layout) => ({
    key,
    title: t(`orders.columns.${key}`),
    render,
    sortBy: (order) => order[key],
    ...layout,
  });
  return [
    column(
      'outletName',
      (order) => (
        <NameWithDetail name={order.outletName} detail={joinFacts(order.number, order.rejectReason ?? order.address)} />
      ),
      { flex: 3 },
    ),
    // On a tablet the time goes under the day.
    column('at', (order) => formatInstant(order.at), { width: wide ? 180 : 96 }),
    column('state', (order) => <OrderStateBadge state={order.state} />, { width: 96 }),
    column('syncState', (order) => <SyncBadge state={order.syncState} />, { width: 104 }),
    wide &&
      column('lines', (order) => formatNumber(order.lines.length), { width: 72, numeric: true, sortBy: undefined }),
    column('total', (order) => formatMoney(order.total, currency), { width: 144, numeric: true }),
  ].filter(Boolean);
}
