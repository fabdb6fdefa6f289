import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Row';
import { RowCard } from '../../../components/RowCard';
import { Text } from '../../../components/Text';
import { ruleAbove, space } from '../../../styles/theme';
import { formatDay } from '../../../utils/format';
import { OrderBadge } from './OrderBadge';
import { OrderTotal } from './OrderTotal';

export function OrderCard({ order, onPress }) {
  const { t } = useTranslation();
  const detail = `${t('supply.orders.number', { number: order.number })} · ${formatDay(order.day)}`;
  return (
    <RowCard title={order.distributor} detail={detail} badge={<OrderBadge order={order} />} onPress={onPress}>
      <Row justify="space-between" style={styles.sums}>
        <Text variant="small" color="secondary">
          {`${t('supply.orders.lineCount', { count: order.lineCount })} · ${t('supply.units', { count: order.qty })}`}
        </Text>
        <OrderTotal order={order} variant="row" />
      </Row>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  sums: { ...ruleAbove, paddingTop: space.md },
});
