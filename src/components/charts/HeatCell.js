import { StyleSheet, View } from 'react-native';
import { colors, heatSteps, space } from '../../styles/theme';
import { NO_VALUE } from '../../utils/format';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const NONE = { fill: colors.page, color: 'secondary' };

/** One figure of a HeatGrid, filled by its `share` (0 to 1) of the largest. Without `text` it has no figure. */
export function HeatCell({ text, description, share, onPoint, onPress, keys }) {
  const { fill, color } = share > 0 ? heatSteps[Math.ceil(share * heatSteps.length) - 1] : NONE;
  const figure = (
    <Text variant="caption" color={color} bold={share > 0} lines={1}>
      {text ?? NO_VALUE}
    </Text>
  );
  const [point, leave] = [() => onPoint(description), () => onPoint(null)];

  if (!text) return <View style={styles.cell}>{figure}</View>;
  return (
    <Touchable
      {...keys}
      label={description}
      activeColor={fill}
      onHoverIn={point}
      onHoverOut={leave}
      onFocus={point}
      onBlur={leave}
      onPress={onPress ?? point}
      style={[styles.cell, { backgroundColor: fill }]}
    >
      {figure}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', borderRadius: space.xs, flex: 1, justifyContent: 'center' },
});
