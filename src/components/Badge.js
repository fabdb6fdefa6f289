import { StyleSheet } from 'react-native';
import { radius, space, tones } from '../styles/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon }) {
  const { color, tint } = tones[tone];
  return (
    <Row>
      <Row gap="xs" style={[styles.badge, { backgroundColor: tint }]}>
        {icon && <Icon name={icon} size={13} color={color} />}
        <Text variant="caption" color={color} bold lines={1}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.pill, flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: 3 },
});
