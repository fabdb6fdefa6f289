import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { Button } from '../Button';
import { Column } from '../Column';
import { Text } from '../Text';

/** The pinned button of an import's step. While `blocker` says what is still needed, it cannot be pressed. */
export function StepFooter({ blocker, ...button }) {
  const { isPhone } = useLayout();
  return (
    <Column gap={isPhone ? 'sm' : 'lg'} style={!isPhone && styles.sideBySide}>
      {Boolean(blocker) && (
        <Text variant="small" color="secondary" align="center" role="status">
          {blocker}
        </Text>
      )}
      <Button disabled={Boolean(blocker)} style={styles.button} {...button} />
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { alignItems: 'center', flexDirection: 'row', justifyContent: 'flex-end' },
  button: { minWidth: 240 },
});
