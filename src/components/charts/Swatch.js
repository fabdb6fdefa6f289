import { StyleSheet, View } from 'react-native';

/** A series' mark in small, for legends and tooltips. */
export function Swatch({ kind = 'bar', color, dashed }) {
  const piece = <View style={[kind === 'line' ? styles.stroke : styles.block, { backgroundColor: color }]} />;
  return (
    <View style={styles.swatch}>
      {piece}
      {dashed && piece}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { flexDirection: 'row', gap: 3, justifyContent: 'center', width: 14 },
  stroke: { borderRadius: 2, flex: 1, height: 3 },
  block: { borderRadius: 3, height: 10, width: 10 },
});
