import { ScrollView, StyleSheet } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { space } from '../styles/theme';
import { Row } from './Row';

/** Chips on the page: they wrap where there is room, and scroll from edge to edge on a phone. */
export function ChipRow({ children }) {
  const { isPhone } = useLayout();
  if (!isPhone) return <Row wrap>{children}</Row>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row style={styles.chips}>{children}</Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter, marginVertical: -space.xs },
  chips: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
