import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, type } from '../styles/theme';
import { addressParts } from '../utils/addressParts';

// A space of no width. It cannot be selected, so a copied address is still the address.
const wrapPoint = (key) => (
  <NativeText key={key} style={styles.uncopied}>
    {'\u200b'}
  </NativeText>
);

function wrappingAddresses(text) {
  if (typeof text !== 'string' || !text.includes('@')) return text;
  return addressParts(text).flatMap((part, index) => (index === 0 ? part : [wrapPoint(index), part]));
}

/** All text. `variant` is a key of the theme's type scale and `color` one of its colours. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  bold,
  heading,
  lines,
  style,
  children,
  ...props
}) {
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      aria-level={heading}
      numberOfLines={lines}
      style={[styles.text, styles[variant], { color: colors[color], textAlign: align }, bold && styles.bold, style]}
      {...props}
    >
      {wrappingAddresses(children)}
    </NativeText>
  );
});

const styles = StyleSheet.create({
  ...type,
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  bold: { fontWeight: '600' },
  uncopied: { userSelect: 'none' },
});
