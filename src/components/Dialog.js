import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../styles/theme';
import { Button } from './Button';
import { Lead } from './Lead';
import { Overlay } from './Overlay';
import { Row } from './Row';

/** A short question or form. `action` holds the main button's props. Render it only while it is open. */
export function Dialog({ icon, tone, title, message, action, cancelLabel, holdOpen, onClose, children }) {
  const { t } = useTranslation();
  return (
    <Overlay label={title} holdOpen={holdOpen} onClose={onClose} style={styles.panel}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Lead icon={icon} tone={tone} title={title} message={message} />
        {children}
        <Row gap="md" style={styles.buttons}>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={onClose}
            style={styles.button}
          />
          {action && <Button variant={tone === 'danger' ? 'danger' : 'primary'} style={styles.button} {...action} />}
        </Row>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: 440 },
  content: { gap: space.lg, padding: space.section },
  buttons: { flexWrap: 'wrap-reverse', marginTop: space.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
