import { StyleSheet } from 'react-native';
import { space } from '../styles/theme';
import { Button } from './Button';
import { Column } from './Column';
import { Lead } from './Lead';

/** What stands where there is nothing to show, with one `action: {label, onPress}` that leads on, and at most an `otherAction`. */
export function EmptyState({ action, otherAction, ...lead }) {
  return (
    <Column gap="gutter" align="center" style={styles.empty}>
      <Lead {...lead} />
      {action && <Button {...action} />}
      {otherAction && <Button variant="quiet" style={styles.other} {...otherAction} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.md, paddingVertical: space.xl },
  other: { marginTop: -space.md },
});
