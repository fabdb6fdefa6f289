import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { TotalBar } from '../../../components/TotalBar';
import { space } from '../../../styles/theme';

export const ROOM_FOR_BAR = 80;

/** The order's sum and next step, floating within reach of the thumb. */
export function OrderBar({ draft: { lines, total }, currency, repeat, onScan, onReview }) {
  const { t } = useTranslation();
  const empty = lines.length === 0;

  return (
    <TotalBar
      role="region"
      aria-label={t('orders.builder.panel')}
      counted={t('orders.products', { count: lines.length })}
      total={total}
      currency={currency}
      style={styles.bar}
    >
      <IconButton variant="secondary" icon="barcode-outline" label={t('orders.scan.title')} onPress={onScan} />
      {empty && repeat ? (
        <Button small variant="secondary" {...repeat} />
      ) : (
        <Button small variant="secondary" label={t('orders.builder.reviewTitle')} disabled={empty} onPress={onReview} />
      )}
    </TotalBar>
  );
}

const styles = StyleSheet.create({
  bar: { bottom: space.md, left: space.md, position: 'absolute', right: space.md },
});
