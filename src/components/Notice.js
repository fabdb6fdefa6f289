import { StyleSheet } from 'react-native';
import { radius, space, tones } from '../styles/theme';
import { Button } from './Button';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const ICONS = { success: 'checkmark-circle-outline', warning: 'warning-outline', danger: 'alert-circle-outline' };
const LONG_MESSAGE = 100;

/** A tinted message in the page, with an optional `action: {label, onPress}`. */
export function Notice({ tone = 'info', icon = ICONS[tone] ?? 'information-circle-outline', title, message, action }) {
  const { color, tint } = tones[tone];
  const isWordy = (title && message) || message?.length > LONG_MESSAGE;
  return (
    <Row
      wrap
      justify="flex-end"
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Row align="flex-start" style={[styles.words, isWordy && styles.manyWords]}>
        <Icon name={icon} color={color} />
        <Column grow>
          {Boolean(title) && (
            <Text variant="label" color={color}>
              {title}
            </Text>
          )}
          {Boolean(message) && (
            <Text variant="small" color={color}>
              {message}
            </Text>
          )}
        </Column>
      </Row>
      {action && <Button small variant="secondary" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.card, padding: space.md },
  words: { flexBasis: 190, flexGrow: 1, flexShrink: 1 },
  manyWords: { flexBasis: 280 },
  action: { marginRight: -space.xs, marginVertical: -space.xs },
});
