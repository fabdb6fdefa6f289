import { StyleSheet } from 'react-native';
import { size } from '../styles/theme';
import { Row } from './Row';

/** The buttons in a Screen's footer: from edge to edge on a phone, and no wider than a form elsewhere. */
export function FooterButtons({ children }) {
  return (
    <Row gap="md" style={styles.buttons}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { alignSelf: 'center', maxWidth: size.form, width: '100%' },
});
