import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { ruleAbove, ruleBelow, space, surface } from '../../../styles/theme';

/** The order beside the products, from a tablet's width. */
export function OrderPanel({ ref, lineCount, footer, children }) {
  const { t } = useTranslation();
  return (
    <View ref={ref} tabIndex={-1} role="region" aria-label={t('orders.builder.panel')} style={styles.panel}>
      <Row justify="space-between" style={[styles.band, ruleBelow]}>
        <Text variant="section" heading={2}>
          {t('orders.builder.panel')}
        </Text>
        <Text variant="small" color="secondary">
          {t('orders.products', { count: lineCount })}
        </Text>
      </Row>
      <Column grow style={styles.lines}>
        {children}
      </Column>
      <Column gap="sm" style={[styles.band, ruleAbove]}>
        {footer}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { ...surface, marginBottom: space.gutter, width: 360 },
  band: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  lines: { paddingHorizontal: space.gutter, paddingTop: space.md },
});
