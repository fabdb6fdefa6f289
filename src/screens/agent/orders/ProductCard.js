import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canOrder } from '../../../../domain/orderDraft';
import { Badge } from '../../../components/Badge';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { colors, radius, size, space, surface } from '../../../styles/theme';
import { formatMoney, joinFacts } from '../../../utils/format';
import { Stepper } from './Stepper';
import { counted, stockText } from './wording';

/** A product on offer. Its height does not change with its quantity, so the stepper stays under the thumb. */
export const ProductCard = memo(function ProductCard({ product, qty = 0, lastQty, till, wide }) {
  const { t } = useTranslation();
  const { name, sku, price, unitsPerCase, stock, active } = product;
  const facts = [
    sku,
    unitsPerCase > 1 && t('orders.product.caseOf', { count: unitsPerCase }),
    lastQty && t('orders.product.lastTime', counted(t, product, lastQty, till.unit)),
  ];
  const lacking = active ? 'unpriced' : 'archived';

  return (
    <View
      role="group"
      aria-label={`${name}, ${sku}`}
      style={[styles.card, wide && styles.wide, qty > 0 && styles.chosen]}
    >
      <Column grow={wide}>
        <Text variant="row" lines={4}>
          {name}
        </Text>
        <Text variant="caption" color="secondary">
          {joinFacts(...facts)}
        </Text>
      </Column>
      <Row style={[styles.offer, wide && styles.wideOffer]}>
        {canOrder(product) ? (
          <Column grow>
            <Text variant="row" color="accent">
              {formatMoney(price, till.currency)}
              {unitsPerCase > 1 && <Text variant="caption" color="secondary">{` ${t('orders.product.perUnit')}`}</Text>}
            </Text>
            {stock !== null && (
              <Text variant="caption" color={stock < Math.max(qty, 1) ? 'warning' : 'secondary'} lines={1}>
                {stockText(t, stock, qty)}
              </Text>
            )}
          </Column>
        ) : (
          <Row grow>
            <Badge tone="warning" label={t(`orders.product.${lacking}`)} />
            {qty === 0 && (
              <Text variant="caption" color="secondary">
                {t(`orders.product.${lacking}Hint`)}
              </Text>
            )}
          </Row>
        )}
        {(canOrder(product) || qty > 0) && <Stepper product={product} qty={qty} till={till} />}
      </Row>
      {qty > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" color="onAccent" bold>
            {t('orders.units', { count: qty })}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { ...surface, gap: space.xs, paddingHorizontal: space.md, paddingVertical: 10 },
  wide: { alignItems: 'center', flexDirection: 'row', gap: space.lg, paddingLeft: space.lg, paddingVertical: 14 },
  chosen: { borderColor: colors.accent },
  offer: { minHeight: size.touch },
  wideOffer: { width: 290 },
  badge: {
    backgroundColor: colors.accent,
    borderRadius: radius.pill,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    position: 'absolute',
    right: space.md,
    top: -9,
  },
});
