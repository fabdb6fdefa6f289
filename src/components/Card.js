import { StyleSheet, View } from 'react-native';
import { space, surface } from '../styles/theme';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

/** A white card, with an optional `title`, a `note` under it and an `action` beside it. */
export function Card({ title, note, action, fill, style, children, ...props }) {
  return (
    <View
      role={title ? 'region' : undefined}
      aria-label={title}
      style={[styles.card, fill && styles.fill, style]}
      {...props}
    >
      {title && (
        <Row align="flex-start" gap="md">
          <Column grow style={styles.heading}>
            <Text variant="section" heading={2}>
              {title}
            </Text>
            {Boolean(note) && (
              <Text variant="small" color="secondary">
                {note}
              </Text>
            )}
          </Column>
          {action && <Row style={styles.action}>{action}</Row>}
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surface, gap: space.md, padding: space.lg },
  fill: { flexGrow: 1 },
  heading: { gap: 2 },
  // A 44-point target lines up with the title without making the heading taller.
  action: { marginRight: -space.sm, marginVertical: -10 },
});
