import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../styles/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A name over a grey line that leads somewhere, in a row or card whose other parts have their own uses. */
export function NameLink({ name, detail, dense, ...props }) {
  return (
    <Touchable {...props} activeColor={colors.accentTint} style={styles.link}>
      <Text variant={dense ? 'label' : 'row'} lines={dense ? 1 : 2}>
        {name}
      </Text>
      <Text variant="caption" color="onQuiet" lines={1}>
        {detail}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    borderRadius: radius.input,
    justifyContent: 'center',
    marginLeft: -space.sm,
    minHeight: size.touch,
    paddingLeft: space.sm,
  },
});
