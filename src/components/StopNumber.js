import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../styles/theme';
import { Text } from './Text';
import { VISIT_TONES } from './VisitStatusBadge';

/** A stop's place in its route, tinted like its status. */
export function StopNumber({ number, status = 'planned' }) {
  const { color, tint } = tones[VISIT_TONES[status]];
  return (
    <View style={[styles.disc, { backgroundColor: tint }]}>
      <Text variant="label" color={color}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', borderRadius: radius.pill, justifyContent: 'center', minHeight: 32, minWidth: 32 },
});
