import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../styles/theme';
import { Column } from './Column';

/** Grey blocks that hold the place of `count` cards while they load. */
export function Skeleton({ height = 76, count = 1 }) {
  return (
    <Column gap="md">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.quiet, borderRadius: radius.card },
});
