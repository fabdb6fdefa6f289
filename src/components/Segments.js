import { StyleSheet, View } from 'react-native';
import { useRadioKeys } from '../hooks/useRadioKeys';
import { colors, radius, shadows, size, space } from '../styles/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One of a few `{value, label}` options, all in view. */
export function Segments({ label, options, value, onChange, style }) {
  const isChosen = (option) => option.value === value;
  const keysOf = useRadioKeys(options, isChosen);

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option, index) => {
        const chosen = isChosen(option);
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            activeColor={chosen ? colors.quiet : colors.hairline}
            style={styles.target}
            {...keysOf(index)}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text variant="label" color={chosen ? 'accent' : 'onQuiet'} lines={1}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: colors.quiet, borderRadius: radius.card, flexDirection: 'row' },
  target: { borderRadius: radius.card, flexGrow: 1, flexShrink: 1, minHeight: size.touch, padding: space.xs },
  segment: {
    alignItems: 'center',
    borderRadius: radius.input,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
  },
  chosen: { backgroundColor: colors.card, ...shadows.card },
});
