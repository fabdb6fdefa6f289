import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { Lead } from '../../../components/Lead';
import { useSession } from '../../../context/SessionContext';
import { colors, space } from '../../../styles/theme';

/** The whole page while the agent's records are not there yet. */
export function Opening({ busy, onRetry, ...lead }) {
  const { t } = useTranslation();
  const { signOut } = useSession();

  return (
    <Column role="main" gap="gutter" align="center" style={styles.page}>
      {lead.title && <Lead {...lead} />}
      {onRetry ? (
        <Column gap="sm">
          <Button label={t('actions.retry')} busy={busy} onPress={onRetry} />
          <Button variant="plain" label={t('account.signOut')} onPress={signOut} />
        </Column>
      ) : (
        busy && <ActivityIndicator aria-label={t('reading.loading')} color={colors.outline} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page, flex: 1, justifyContent: 'center', padding: space.gutter },
});
