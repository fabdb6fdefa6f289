import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/theme';
import { Text } from '../Text';
import { PIN_SIZE } from './pinLayout';

/** A disc with a number or initials, filled with `color`, or only ringed with it if `hollow`. */
export function PinFace({ text, color, hollow, size = PIN_SIZE }) {
  const look = hollow ? { backgroundColor: colors.card, borderColor: color } : { backgroundColor: color };
  return (
    <View aria-hidden style={[styles.face, look, { width: size, height: size, borderRadius: size / 2 }]}>
      <Text
        bold
        variant={size > PIN_SIZE ? 'small' : 'caption'}
        color={hollow ? 'text' : 'onAccent'}
        allowFontScaling={false}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', borderColor: colors.card, borderWidth: 2, justifyContent: 'center' },
});
