import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { syncText } from './wording';

/** What an admin should know before an agent loses access. */
export function UnsentWork({ user }) {
  const { t } = useTranslation();
  const synced = syncText(t, user);
  return synced && <Notice tone="warning" icon="sync-outline" title={synced} message={t('users.unsent')} />;
}
