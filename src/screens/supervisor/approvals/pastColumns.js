import { orderNumber } from '../../../../domain/approvals';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { OrderStateBadge } from '../../../components/OrderStateBadge';
import { formatInstant, formatMoney, formatNumber, NO_VALUE } from '../../../utils/format';

export const pastColumns = (t, { currency, wide }) =>
  [
    { key: 'number', width: 76, render: ({ number }) => (number ? orderNumber(number) : NO_VALUE) },
    { key: 'outlet', flex: 2.6, render: (order) => <NameWithDetail name={order.outlet} detail={order.address} /> },
    { key: 'agent', flex: 1.4 },
    { key: 'submitted', flex: 1.9, render: (order) => formatInstant(order.submittedAt) },
    { key: 'state', width: 80, render: (order) => <OrderStateBadge state={order.state} /> },
    wide && { key: 'lines', width: 64, numeric: true, render: (order) => formatNumber(order.lineCount) },
    { key: 'total', width: 116, numeric: true, render: (order) => formatMoney(order.total, currency) },
  ]
    .filter(Boolean)
    .map((column) => ({ ...column, title: t(`approvals.facts.${column.key}`) }));
