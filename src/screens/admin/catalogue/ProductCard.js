import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { outletPrice } from '../../../../domain/products';
import { Row } from '../../../components/Row';
import { RowCard } from '../../../components/RowCard';
import { Text } from '../../../components/Text';
import { space } from '../../../styles/theme';
import { formatMoney, joinFacts } from '../../../utils/format';

// The price stands under the name, so that a long one takes no room from it.
export const ProductCard = memo(function ProductCard({ product, currency, onPress }) {
  return (
    <RowCard title={product.name} onPress={() => onPress(product)}>
      <Row gap="md" justify="space-between" style={styles.facts}>
        <Text variant="small" color="secondary" lines={1}>
          {joinFacts(product.sku, product.supplierName)}
        </Text>
        <Text variant="label" style={styles.price}>
          {formatMoney(outletPrice(product), currency)}
        </Text>
      </Row>
    </RowCard>
  );
});

const styles = StyleSheet.create({
  facts: { marginTop: -space.sm },
  price: { flexShrink: 0 },
});
