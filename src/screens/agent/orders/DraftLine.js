import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Column';
import { LineWarning } from '../../../components/LineWarning';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { ruleBelow, space } from '../../../styles/theme';
import { formatMoney } from '../../../utils/format';
import { Stepper } from './Stepper';
import { useUndoToast } from './useUndoToast';
import { lineWarning } from './wording';

export const DraftLine = memo(function DraftLine({ product, qty, price, till }) {
  const { t } = useTranslation();
  const offerUndo = useUndoToast();

  function remove() {
    till.setQty(product, 0);
    offerUndo(t('orders.builder.removed'), () => till.setQty({ ...product, price }, qty));
  }

  return (
    <Column role="group" aria-label={`${product.name}, ${product.sku}`} gap="xs" style={styles.line}>
      <NameWithDetail name={product.name} detail={product.sku} lines={4} />
      <Row wrap gap="xs" justify="flex-end">
        <Column style={styles.amount}>
          <Text variant="label">{formatMoney(qty * price, till.currency)}</Text>
          <Text variant="caption" color="secondary">
            {t('orders.timesPrice', { qty, price: formatMoney(price, till.currency) })}
          </Text>
        </Column>
        <Row gap="xs">
          <IconButton icon="trash-outline" label={t('actions.remove')} onPress={remove} />
          <Stepper product={product} qty={qty} till={till} />
        </Row>
      </Row>
      <LineWarning text={lineWarning(t, product, qty)} />
    </Column>
  );
});

const styles = StyleSheet.create({
  line: { ...ruleBelow, paddingBottom: space.md },
  amount: { flexGrow: 1 },
});
