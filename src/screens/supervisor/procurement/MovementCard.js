import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { RowCard } from '../../../components/RowCard';
import { Text } from '../../../components/Text';
import { formatInstant, formatNumber } from '../../../utils/format';
import { StockChange } from './StockChange';

/** Other props are RowCard's. */
export function MovementCard({ movement: { at, qty, balance }, ...card }) {
  const { t } = useTranslation();
  return (
    <RowCard badge={<StockChange variant="row" qty={qty} />} {...card}>
      <Row wrap justify="space-between">
        <Text variant="small" color="secondary">
          {formatInstant(at)}
        </Text>
        <Text variant="small">{t('procurement.movements.leaves', { qty: formatNumber(balance) })}</Text>
      </Row>
    </RowCard>
  );
}
