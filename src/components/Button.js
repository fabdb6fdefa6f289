import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../styles/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: colors.accent, active: colors.accentPressed, color: 'onAccent' },
  secondary: { fill: colors.card, active: colors.quiet, color: 'text', border: colors.hairline },
  quiet: { fill: colors.clear, active: colors.accentTint, color: 'accent' },
  plain: { fill: colors.clear, active: colors.quiet, color: 'onQuiet' },
  danger: { fill: colors.danger, active: colors.dangerPressed, color: 'onAccent' },
  dangerQuiet: { fill: colors.card, active: colors.dangerTint, color: 'danger', border: colors.hairline },
};

/** `small` suits headers and rows. With `iconOnly`, the label is for screen readers alone. */
export function Button({ label, icon, variant = 'primary', small, iconOnly, busy, onPress, style, ...props }) {
  const { fill, active, color, border = colors.clear } = VARIANTS[variant];
  const look = { backgroundColor: fill, borderColor: border };

  return (
    <Touchable
      label={label}
      aria-busy={busy}
      activeColor={active}
      onPress={busy ? undefined : onPress}
      style={[styles.button, look, small && styles.small, iconOnly && styles.iconOnly, style]}
      {...props}
    >
      <Row style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon name={icon} color={color} size={iconOnly ? 22 : 18} />}
        {!iconOnly && (
          <Text variant={small ? 'label' : 'row'} color={color} align="center">
            {label}
          </Text>
        )}
      </Row>
      {busy && <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: size.control,
    paddingHorizontal: space.gutter,
  },
  small: { minHeight: size.touch, paddingHorizontal: 14 },
  iconOnly: { minHeight: size.touch, paddingHorizontal: 0, width: size.touch },
  content: { maxWidth: '100%' },
  hidden: { opacity: 0 },
});
