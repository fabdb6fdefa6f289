import { useTranslation } from 'react-i18next';
import { NameFilter } from '../../../components/NameFilter';
import { useViewParams } from '../../../hooks/useViewParams';

export function AgentFilter({ agents }) {
  const { t } = useTranslation();
  const [{ agentId: value }, change] = useViewParams();
  const texts = { label: t('approvals.facts.agent'), all: t('approvals.allAgents') };
  return <NameFilter {...texts} choices={agents} value={value} onChange={(agentId) => change({ agentId })} />;
}
