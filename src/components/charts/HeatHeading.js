import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../styles/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The name of a HeatGrid's row or, with `above`, of its column. */
export function HeatHeading({ title, detail, above, onPress, keys, style }) {
  const look = [styles.heading, above ? styles.above : styles.beside, style];
  const align = above ? 'center' : 'left';
  const words = (
    <>
      <Text variant="caption" align={align} lines={2} bold>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="caption" color="secondary" align={align} lines={1}>
          {detail}
        </Text>
      )}
    </>
  );

  if (!onPress) return <View style={look}>{words}</View>;
  return (
    <Touchable {...keys} onPress={onPress} activeColor={colors.page} style={look}>
      {words}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { borderRadius: space.xs },
  above: { flex: 1, justifyContent: 'flex-end', paddingBottom: space.xs },
  beside: { justifyContent: 'center', paddingRight: space.sm },
});
