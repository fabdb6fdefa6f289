import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ruleAbove, space } from '../../styles/theme';
import { formatDay } from '../../utils/format';
import { Row } from '../Row';
import { RowCard } from '../RowCard';
import { Text } from '../Text';
import { PurchaseBadge } from './PurchaseBadge';
import { purchaseName } from './purchaseName';
import { PurchaseTotal } from './PurchaseTotal';

/** `party` names the other side: who sent the order, or whom it goes to. */
export function PurchaseCard({ order, party, onPress }) {
  const { t } = useTranslation();
  const detail = `${purchaseName(t, order)} · ${formatDay(order.day)}`;
  return (
    <RowCard title={party} detail={detail} badge={<PurchaseBadge order={order} />} onPress={onPress}>
      <Row justify="space-between" style={styles.sums}>
        <Text variant="small" color="secondary">
          {`${t('supply.orders.lineCount', { count: order.lineCount })} · ${t('supply.units', { count: order.qty })}`}
        </Text>
        <PurchaseTotal order={order} variant="row" />
      </Row>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  sums: { ...ruleAbove, paddingTop: space.md },
});
