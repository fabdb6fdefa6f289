import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** A name over a grey line, for a table's first cell. A product's detail is always its SKU, since names repeat. */
export function NameWithDetail({ name, detail, lines = 2 }) {
  return (
    <View style={styles.names}>
      <Text variant="label" lines={lines}>
        {name}
      </Text>
      {Boolean(detail) && (
        <Text variant="caption" color="secondary" lines={1}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flexShrink: 1 },
});
