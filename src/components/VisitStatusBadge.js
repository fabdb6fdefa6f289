import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

export const VISIT_TONES = {
  planned: 'neutral',
  inProgress: 'info',
  done: 'success',
  skipped: 'warning',
  missed: 'danger',
};

export function VisitStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`visit.statuses.${status}`)} tone={VISIT_TONES[status]} />;
}
