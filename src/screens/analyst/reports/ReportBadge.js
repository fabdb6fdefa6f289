import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { REPORT_STATES, shownState } from './reportStates';

export function ReportBadge({ report }) {
  const { t } = useTranslation();
  const state = shownState(report);
  return <Badge {...REPORT_STATES[state]} label={t(`reports.states.${state}`)} />;
}
