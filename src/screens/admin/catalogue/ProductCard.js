import { memo } from 'react';
import { outletPrice } from '../../../../domain/products';
import { RowCard } from '../../../components/RowCard';
import { Text } from '../../../components/Text';
import { formatMoney, joinFacts } from '../../../utils/format';

export const ProductCard = memo(function ProductCard({ product, currency, onPress }) {
  return (
    <RowCard
      title={product.name}
      detail={joinFacts(product.sku, product.supplierName)}
      badge={<Text variant="label">{formatMoney(outletPrice(product), currency)}</Text>}
      onPress={() => onPress(product)}
    />
  );
});
