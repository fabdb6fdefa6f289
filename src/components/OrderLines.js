import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { linesTotal } from '../../domain/money';
import { ruleBelow, space } from '../styles/theme';
import { formatMoney } from '../utils/format';
import { Column } from './Column';
import { LineWarning } from './LineWarning';
import { NameWithDetail } from './NameWithDetail';
import { Row } from './Row';
import { Text } from './Text';

/** An order's lines of `{productId, sku, name, qty, price}` and their total. A line's `note` is shown as a warning. */
export function OrderLines({ lines, currency }) {
  const { t } = useTranslation();
  const money = (minor) => formatMoney(minor, currency);

  return (
    <View>
      <View role="list" aria-label={t('orders.lines')}>
        {lines.map(({ productId, sku, name, qty, price, note }) => (
          <Column key={productId} role="listitem" gap="xs" style={styles.line}>
            <Row gap="md" align="flex-start" justify="space-between">
              <NameWithDetail name={name} detail={sku} lines={4} />
              <Column align="flex-end">
                <Text variant="label">{money(qty * price)}</Text>
                <Text variant="caption" color="secondary">
                  {t('orders.timesPrice', { qty, price: money(price) })}
                </Text>
              </Column>
            </Row>
            <LineWarning text={note} />
          </Column>
        ))}
      </View>
      <Row justify="space-between" style={styles.total}>
        <Text variant="row">{t('orders.total')}</Text>
        <Text variant="section">{money(linesTotal(lines))}</Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...ruleBelow, paddingVertical: 10 },
  total: { paddingTop: space.md },
});
