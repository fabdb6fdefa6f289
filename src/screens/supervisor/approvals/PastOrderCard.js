import { orderNumber } from '../../../../domain/approvals';
import { OrderStateBadge } from '../../../components/OrderStateBadge';
import { Row } from '../../../components/Row';
import { RowCard } from '../../../components/RowCard';
import { Text } from '../../../components/Text';
import { formatInstant, formatMoney, joinFacts } from '../../../utils/format';

export function PastOrderCard({ order, currency, onPress }) {
  const detail = joinFacts(order.number && orderNumber(order.number), order.agent);
  return (
    <RowCard title={order.outlet} detail={detail} badge={<OrderStateBadge state={order.state} />} onPress={onPress}>
      <Row wrap justify="space-between">
        <Text variant="small" color="secondary">
          {formatInstant(order.submittedAt)}
        </Text>
        <Text variant="row">{formatMoney(order.total, currency)}</Text>
      </Row>
    </RowCard>
  );
}
