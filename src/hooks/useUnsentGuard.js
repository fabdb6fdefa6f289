import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/FeedbackContext';
import { useFieldWork } from '../context/SyncContext';

/** Gives `guarded(signOut)`: a handler that first asks an agent who has unsent work. */
export function useUnsentGuard() {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const fieldWork = useFieldWork();

  function ask(count) {
    const { title, confirmLabel, cancelLabel } = t('sync.signOut', { returnObjects: true, count });
    const message = t('sync.signOut.message', { count });
    return confirm({ title, message, confirmLabel, cancelLabel, icon: 'cloud-offline-outline', tone: 'danger' });
  }

  return (signOut) => async () => {
    const count = fieldWork?.store.memory.unsent().length;
    if (!count || (await ask(count))) await signOut();
  };
}
