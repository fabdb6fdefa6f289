import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../styles/theme';
import { Column } from './Column';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = { checkbox: ['square-outline', 'checkbox'], radio: ['radio-button-off', 'radio-button-on'] };

/** A checkbox, or with `role="radio"` one of several choices, with its label and an optional `detail`. */
export function Option({ role = 'checkbox', label, detail, value = false, onChange, disabled, style, ...props }) {
  return (
    <Touchable
      role={role}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      activeColor={colors.page}
      style={[styles.option, style]}
      {...props}
    >
      <Icon name={ICONS[role][Number(value)]} size={22} color={value ? 'accent' : 'outline'} />
      <Column grow>
        <Text>{label}</Text>
        {Boolean(detail) && (
          <Text variant="small" color="onQuiet">
            {detail}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    borderRadius: radius.input,
    flexDirection: 'row',
    gap: space.md,
    minHeight: size.touch,
    paddingVertical: 6,
  },
});
