import { StyleSheet } from 'react-native';
import { colors, pill } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A filter that is on or off. */
export function Chip({ label, icon, chosen = false, onPress }) {
  const color = chosen ? 'onAccent' : 'onQuiet';
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      label={label}
      onPress={onPress}
      activeColor={chosen ? colors.accentPressed : colors.hairline}
      style={[styles.chip, chosen && styles.chosen]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="small" bold={chosen} color={color} lines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: pill,
  chosen: { backgroundColor: colors.accent },
});
