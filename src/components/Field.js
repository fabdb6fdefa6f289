import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <Text variant="label">{label}</Text>
      {children}
      {Boolean(error || hint) && (
        <Text variant="small" color={error ? 'danger' : 'secondary'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
