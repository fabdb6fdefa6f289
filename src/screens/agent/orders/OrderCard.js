import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Column';
import { OrderStateBadge } from '../../../components/OrderStateBadge';
import { Row } from '../../../components/Row';
import { RowCard } from '../../../components/RowCard';
import { SyncBadge } from '../../../components/SyncBadge';
import { Text } from '../../../components/Text';
import { formatInstant, formatMoney, joinFacts } from '../../../utils/format';
import { OrderActions } from './OrderActions';
import { RejectionNotice } from './RejectionNotice';

export const OrderCard = memo(function OrderCard({ order, currency }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const footer = (
    <Row grow wrap justify="flex-end">
      <Column style={styles.sum}>
        <Text variant="caption" color="secondary">
          {t('orders.products', { count: order.lines.length })}
        </Text>
        <Text variant="row">{formatMoney(order.total, currency)}</Text>
      </Column>
      <Row>
        <OrderActions order={order} small />
      </Row>
    </Row>
  );
  return (
    <RowCard
      title={order.outletName}
      detail={joinFacts(formatInstant(order.at), order.number)}
      footer={footer}
      onPress={() => navigation.navigate('Order', { id: order.id })}
    >
      <Row>
        <OrderStateBadge state={order.state} />
        <SyncBadge state={order.syncState} />
      </Row>
      <RejectionNotice reason={order.rejectReason} />
    </RowCard>
  );
});

const styles = StyleSheet.create({
  // A long total moves the buttons down rather than break in two.
  sum: { flexGrow: 1 },
});
