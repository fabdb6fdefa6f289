import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { View } from 'react-native';
import { colors } from '../styles/theme';

/** An Ionicon. Its box is there before the font is, so nothing moves when that arrives. */
export const Icon = memo(function Icon({ name, size = 20, color = 'secondary' }) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={colors[color]} style={{ lineHeight: size }} />
    </View>
  );
});
