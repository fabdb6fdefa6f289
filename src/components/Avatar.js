import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../styles/theme';
import { initialsOf } from '../utils/format';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

export function Avatar({ name, size = 40 }) {
  if (!name) return <IconDisc name="person-outline" size={size} />;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text variant={size > 48 ? 'section' : 'label'} color="accent" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    backgroundColor: colors.accentTint,
    borderRadius: radius.pill,
    justifyContent: 'center',
  },
});
