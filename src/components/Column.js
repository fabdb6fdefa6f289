import { View } from 'react-native';
import { space } from '../styles/theme';

/** Children one under another. `gap` is a key of the theme's spaces; `grow` takes the room that is left. */
export function Column({ gap, align, grow, style, ...props }) {
  return <View style={[{ gap: space[gap], alignItems: align }, grow && { flex: Number(grow) }, style]} {...props} />;
}
