import { StyleSheet } from 'react-native';
import { space } from '../styles/theme';
import { Column } from './Column';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

/** An icon disc, a title and one sentence: how dialogs and empty states begin. */
export function Lead({ icon, tone, title, message }) {
  return (
    <Column gap="sm" align="center" style={styles.lead}>
      <IconDisc name={icon} tone={tone} />
      <Text variant="section" heading={2} align="center" style={styles.title}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="secondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  lead: { alignSelf: 'center', maxWidth: 400, width: '100%' },
  title: { alignSelf: 'stretch', marginTop: space.sm },
  message: { alignSelf: 'stretch' },
});
