import { StyleSheet, View } from 'react-native';
import { space } from '../styles/theme';

/** Children side by side. `gap` is a key of the theme's spaces. */
export function Row({ gap = 'sm', align = 'center', justify, wrap, grow, style, ...props }) {
  const layout = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View style={[styles.row, layout, wrap && styles.wrap, grow && styles.grow, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
