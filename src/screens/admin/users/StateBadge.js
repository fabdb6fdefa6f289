import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';

const TONES = { active: 'success', deactivated: 'neutral', invited: 'info', declined: 'danger', expired: 'warning' };

export function StateBadge({ state }) {
  const { t } = useTranslation();
  return <Badge tone={TONES[state]} label={t(`users.states.${state}`)} />;
}
