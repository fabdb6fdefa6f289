import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

const TONES = { draft: 'neutral', submitted: 'info', approved: 'success', rejected: 'danger', delivered: 'accent' };

export function OrderStateBadge({ state }) {
  const { t } = useTranslation();
  return <Badge label={t(`orders.states.${state}`)} tone={TONES[state]} />;
}
