import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';

const WORD_JOINER = '\u2060';
const DASH = /([-–])/;

// It cannot be selected, so a copied SKU is still the SKU.
const joiner = (key) => (
  <Text key={key} variant="small" aria-hidden style={styles.uncopied}>
    {WORD_JOINER}
  </Text>
);

/** A SKU within a sentence, which goes to the next line whole rather than wrap at a dash. */
export function UnbrokenSku({ children }) {
  return children.split(DASH).flatMap((part, index) => (DASH.test(part) ? [part, joiner(index)] : part));
}

const styles = StyleSheet.create({
  uncopied: { userSelect: 'none' },
});
