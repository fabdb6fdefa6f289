import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { REPORT_STATES } from './reportStates';

export function ReportBadge({ state }) {
  const { t } = useTranslation();
  return <Badge {...REPORT_STATES[state]} label={t(`reports.states.${state}`)} />;
}
