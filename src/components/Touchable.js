import { Pressable, StyleSheet } from 'react-native';
import { colors } from '../styles/theme';

/** Anything that can be pressed. It takes `activeColor` under the pointer or the finger. */
export function Touchable({
  role = 'button',
  label,
  activeColor = colors.quiet,
  disabled,
  style,
  onPress,
  onKeyDown,
  ...props
}) {
  function handleKey(event) {
    onKeyDown?.(event);
    // The browser build presses only buttons with Space, but people expect it of checkboxes and tabs too.
    if (event.key !== ' ' || role === 'button' || disabled || event.target !== event.currentTarget) return;
    event.preventDefault();
    onPress?.();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress?.()}
      onKeyDown={handleKey}
      style={({ hovered, pressed }) => [
        style,
        (hovered || pressed) && !disabled && { backgroundColor: activeColor },
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85 },
  disabled: { opacity: 0.5 },
});
