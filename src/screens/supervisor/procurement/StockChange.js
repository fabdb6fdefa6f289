import { Text } from '../../../components/Text';
import { formatSigned } from '../../../utils/format';

export function StockChange({ qty, variant = 'label' }) {
  return (
    <Text variant={variant} color={qty > 0 ? 'success' : 'text'}>
      {formatSigned(qty)}
    </Text>
  );
}
