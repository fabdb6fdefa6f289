import { StyleSheet } from 'react-native';
import { colors, radius, shadows, space } from '../styles/theme';
import { formatMoney } from '../utils/format';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

const LONG_TOTAL = 12;

/** A dark bar with what is `counted` over its total, and the buttons that act on it as children. */
export function TotalBar({ counted, total, currency, style, children, ...props }) {
  const sum = formatMoney(total, currency);
  return (
    <Row style={[styles.bar, style]} {...props}>
      <Column grow aria-live="polite">
        <Text variant="caption" color="onDarkBar" lines={1}>
          {counted}
        </Text>
        <Text variant={sum.length > LONG_TOTAL ? 'label' : 'section'} color="onAccent">
          {sum}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.darkBar,
    borderRadius: radius.dialog,
    padding: space.md,
    paddingLeft: space.lg,
    ...shadows.floating,
  },
});
