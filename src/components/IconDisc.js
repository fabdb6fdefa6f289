import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../styles/theme';
import { Icon } from './Icon';

export function IconDisc({ name, tone = 'accent', size = 64 }) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon name={name} size={size / 2} color={tones[tone].color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', borderRadius: radius.pill, justifyContent: 'center' },
});
