import { StyleSheet } from 'react-native';
import { space } from '../styles/theme';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

/** A titled group of cards on the page. */
export function Section({ title, action, children }) {
  return (
    <Column gap="md" style={styles.section}>
      <Row justify="space-between">
        <Text variant="section" heading={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.md },
});
