import { useTranslation } from 'react-i18next';
import { SyncContext } from '../../../context/SyncContext';
import { useOpenFieldWork } from '../../../hooks/useOpenFieldWork';
import { VisitPositions } from '../visit/VisitPositions';
import { FirstSync } from './FirstSync';
import { Opening } from './Opening';

export function AgentStore({ children }) {
  const { t } = useTranslation();
  const { fieldWork, blocked, failed, retry } = useOpenFieldWork();
  const words = (key) => t(`sync.opening.${key}`, { returnObjects: true });

  if (blocked) return <Opening icon="browsers-outline" {...words('blocked')} />;
  if (failed) return <Opening icon="alert-circle-outline" tone="danger" {...words('failed')} onRetry={retry} />;
  if (!fieldWork) return <Opening busy />;
  return (
    <SyncContext value={fieldWork}>
      <VisitPositions />
      <FirstSync>{children}</FirstSync>
    </SyncContext>
  );
}
