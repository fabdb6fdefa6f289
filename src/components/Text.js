import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, type } from '../styles/theme';

/** All text. `variant` is a key of the theme's type scale and `color` one of its colours. */
export function Text({ variant = 'body', color = 'text', align, bold, heading, lines, style, ...props }) {
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      aria-level={heading}
      numberOfLines={lines}
      style={[styles.text, styles[variant], { color: colors[color], textAlign: align }, bold && styles.bold, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...type,
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  bold: { fontWeight: '600' },
});
