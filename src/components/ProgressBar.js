import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../styles/theme';

/** A bar filled to `value` (0 to 1). Without a `label` it only pictures a figure that stands beside it. */
export function ProgressBar({ value, label, color = colors.accent, height = 8 }) {
  const percent = Math.min(100, Math.max(0, value * 100));
  const spoken = {
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(percent),
  };
  return (
    <View {...(label ? spoken : { 'aria-hidden': true })} style={[styles.track, { height }]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', backgroundColor: colors.hairline, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { borderRadius: radius.pill, height: '100%' },
});
