import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from './Button';

/** A way past a long run of controls for a browser's Tab key. It shows, over its parent's corner, while it has the focus. */
export function SkipLink({ label, onPress }) {
  const [focused, setFocused] = useState(false);
  if (Platform.OS !== 'web') return null;

  return (
    <Button
      small
      label={label}
      onPress={onPress}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.link, !focused && styles.unseen]}
    />
  );
}

const styles = StyleSheet.create({
  link: { left: 0, position: 'absolute', top: 0, zIndex: 1 },
  unseen: { opacity: 0, pointerEvents: 'none' },
});
