import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LEVELS } from '../../../../domain/procurement';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { space } from '../../../styles/theme';
import { CountButton } from './CountButton';
import { LevelCell } from './LevelCell';
import { ProductLink } from './ProductLink';
import { StockBadge } from './StockBadge';

export const StockCard = memo(function StockCard({ product, sheet }) {
  const { t } = useTranslation();
  const figure = (name, content) => (
    <Column key={name} grow gap="xs">
      <Text variant="caption" color="secondary">
        {t(`procurement.stock.${name}`)}
      </Text>
      {content}
    </Column>
  );

  return (
    <Card style={styles.card}>
      <Row>
        <Column grow>
          <ProductLink product={product} />
        </Column>
        <StockBadge product={product} />
      </Row>
      <Row>
        {figure('qty', <CountButton product={product} onCount={sheet.onCount} />)}
        {LEVELS.map((level) => figure(level, <LevelCell {...{ product, level, sheet }} />))}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
});
