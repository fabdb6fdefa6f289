import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, radius, size, space } from '../../../styles/theme';
import { formatNumber } from '../../../utils/format';

/** A product's stock, which is changed by counting it. */
export function CountButton({ product, onCount }) {
  const { t } = useTranslation();
  const qty = formatNumber(product.qty);
  return (
    <Touchable
      label={t('procurement.count.openFor', { qty, sku: product.sku })}
      onPress={() => onCount(product)}
      activeColor={colors.accentTint}
      style={styles.button}
    >
      <Text variant="label" color={product.qty < 0 ? 'danger' : 'text'}>
        {qty}
      </Text>
      <Icon name="create-outline" size={16} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.input,
    flexDirection: 'row',
    gap: space.xs,
    marginHorizontal: -space.sm,
    minHeight: size.touch,
    minWidth: size.touch,
    paddingHorizontal: space.sm,
  },
});
