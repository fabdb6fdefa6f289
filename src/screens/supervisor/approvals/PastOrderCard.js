import { OrderStateBadge } from '../../../components/OrderStateBadge';
import { Row } from '../../../components/Row';
import { RowCard } from '../../../components/RowCard';
import { Text } from '../../../components/Text';
import { formatInstant, formatMoney } from '../../../utils/format';
import { numberAndAgent } from './wording';

export function PastOrderCard({ order, currency, onPress }) {
  return (
    <RowCard
      title={order.outlet}
      detail={numberAndAgent(order)}
      badge={<OrderStateBadge state={order.state} />}
      onPress={onPress}
    >
      <Row wrap justify="space-between">
        <Text variant="small" color="secondary">
          {formatInstant(order.submittedAt)}
        </Text>
        <Text variant="row">{formatMoney(order.total, currency)}</Text>
      </Row>
    </RowCard>
  );
}
