import { useTranslation } from 'react-i18next';
import { suggestedQty } from '../../../../domain/procurement';
import { Column } from '../../../components/Column';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../utils/format';

/** Why a product is suggested and how the figure comes about, or else just where its stock stands. */
export function Working({ product }) {
  const { t } = useTranslation();
  const suggested = suggestedQty(product);
  const stock = formatNumber(product.qty);
  const figures = {
    stock: suggested > 0 && product.qty < 0 ? `(${stock})` : stock,
    minimum: formatNumber(product.minStock),
    target: formatNumber(product.targetStock),
    onOrder: formatNumber(product.onOrder),
    suggested: formatNumber(suggested),
  };

  return (
    <Column>
      <Text variant="small" color="onQuiet">
        {t(suggested > 0 ? 'procurement.editor.working' : 'procurement.editor.position', figures)}
      </Text>
      <Text variant="caption" color="secondary">
        {t(suggested > 0 ? 'procurement.editor.below' : 'procurement.editor.levels', figures)}
      </Text>
    </Column>
  );
}
