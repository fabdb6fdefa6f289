import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { colors, radius, shadows, space } from '../../../styles/theme';
import { formatMoney } from '../../../utils/format';

export const ROOM_FOR_BAR = 80;

/** The order's sum and next step, floating within reach of the thumb. */
export function OrderBar({ draft: { lines, total }, currency, repeat, onScan, onReview }) {
  const { t } = useTranslation();
  const empty = lines.length === 0;

  return (
    <Row role="region" aria-label={t('orders.builder.panel')} style={styles.bar}>
      <Column grow aria-live="polite">
        <Text variant="caption" color="onDarkBar" lines={1}>
          {t('orders.products', { count: lines.length })}
        </Text>
        <Text variant="section" color="onAccent">
          {formatMoney(total, currency)}
        </Text>
      </Column>
      <IconButton variant="secondary" icon="barcode-outline" label={t('orders.scan.title')} onPress={onScan} />
      {empty && repeat ? (
        <Button small variant="secondary" {...repeat} />
      ) : (
        <Button small variant="secondary" label={t('orders.builder.reviewTitle')} disabled={empty} onPress={onReview} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.darkBar,
    borderRadius: radius.dialog,
    bottom: space.md,
    left: space.md,
    padding: space.md,
    paddingLeft: space.lg,
    position: 'absolute',
    right: space.md,
    ...shadows.floating,
  },
});
