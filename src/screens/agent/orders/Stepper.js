import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { stepOf } from '../../../../domain/orderDraft';
import { MAX_LINE_QTY } from '../../../../domain/orders';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, radius, size } from '../../../styles/theme';
import { formatNumber } from '../../../utils/format';
import { QuantityDialog } from './QuantityDialog';
import { counted } from './wording';

/** Less and more of a product, a unit or a case at a time, with the quantity between them to be pressed and typed. */
export function Stepper({ product, qty, till }) {
  const { t } = useTranslation();
  // The dialog holds on to its product, since a sync may put another in this card's place.
  const [typing, setTyping] = useState(null);
  const step = stepOf(product, till.unit);
  const { unit, count, unitName } = counted(t, product, qty, till.unit);

  return (
    <View style={styles.stepper}>
      {qty > 0 && (
        <Touchable
          label={t('orders.stepper.less')}
          onPress={() => till.step(product, -step)}
          activeColor={colors.hairline}
          style={styles.round}
        >
          <Icon name="remove" color="text" />
        </Touchable>
      )}
      <Touchable
        label={t('orders.stepper.type', { qty: count, unitName })}
        onPress={() => setTyping({ product, count, firstUnit: unit })}
        style={styles.count}
      >
        <Text variant="row" color={qty > 0 ? 'text' : 'onQuiet'}>
          {formatNumber(count)}
        </Text>
        <Text variant="caption" color="onQuiet" style={styles.unit}>
          {unitName}
        </Text>
      </Touchable>
      <Touchable
        label={t('orders.stepper.more')}
        disabled={qty + step > MAX_LINE_QTY}
        onPress={() => till.step(product, step)}
        activeColor={colors.accentSoft}
        style={[styles.round, styles.more]}
      >
        <Icon name="add" size={22} color="accent" />
      </Touchable>
      {typing && <QuantityDialog {...typing} till={till} onClose={() => setTyping(null)} />}
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', minHeight: size.touch };

const styles = StyleSheet.create({
  stepper: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  round: { ...centred, backgroundColor: colors.quiet, borderRadius: radius.pill, width: size.touch },
  more: { backgroundColor: colors.accentTint },
  count: { ...centred, borderColor: colors.hairline, borderRadius: radius.input, borderWidth: 1, minWidth: 56 },
  unit: { marginTop: -3 },
});
