import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { RowCard } from '../../../components/RowCard';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../utils/format';
import { CoverBadge } from './CoverBadge';
import { formatRate } from './stockColumns';
import { StockDate } from './StockDate';

export function StockCard({ row, today }) {
  const { t } = useTranslation();
  const facts = {
    units: <Text variant="label">{formatNumber(row.qty)}</Text>,
    rate: <Text variant="small">{formatRate(row.dailyRate)}</Text>,
    onOrder: <Text variant="small">{formatNumber(row.onOrder)}</Text>,
    date: <StockDate day={row.day} today={today} />,
  };

  return (
    <RowCard title={row.name} detail={`${row.sku} · ${row.distributor}`} badge={<CoverBadge row={row} />}>
      <Row wrap align="flex-start" justify="space-between">
        {Object.entries(facts).map(([name, fact]) => (
          <Column key={name} style={styles[name]}>
            <Text variant="caption" color="secondary">
              {t(`supply.stock.${name}`)}
            </Text>
            {fact}
          </Column>
        ))}
      </Row>
    </RowCard>
  );
}

// Wide enough that the facts line up from card to card.
const styles = StyleSheet.create({
  units: { minWidth: 52 },
  date: { minWidth: 88 },
});
