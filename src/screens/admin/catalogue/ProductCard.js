import { memo } from 'react';
import { outletPrice } from '../../../../domain/products';
import { RowCard } from '../../../components/RowCard';
import { Text } from '../../../components/Text';
import { formatMoney } from '../../../utils/format';

export const ProductCard = memo(function ProductCard({ product, currency, onPress }) {
  return (
    <RowCard
      title={product.name}
      detail={[product.sku, product.supplierName].filter(Boolean).join(' · ')}
      badge={<Text variant="label">{formatMoney(outletPrice(product), currency)}</Text>}
      onPress={() => onPress(product)}
    />
  );
});
