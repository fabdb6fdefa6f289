import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { PinFace } from '../../../components/map/PinFace';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { RowCard } from '../../../components/RowCard';
import { Text } from '../../../components/Text';
import { size } from '../../../styles/theme';
import { formatMoney, initialsOf, joinFacts } from '../../../utils/format';
import { activityText, positionText, syncText } from './wording';

const REMARKS = { flagged: 'warning', skipped: 'warning', unplanned: 'neutral' };

export function AgentCard({ agent, currency, onPress, onPlan }) {
  const { t } = useTranslation();
  const { name, color, planned, done, orders, orderValue } = agent;
  const remarks = Object.keys(REMARKS).filter((remark) => agent[remark] > 0);

  return (
    <RowCard
      leading={<PinFace size={size.touch} text={initialsOf(name)} color={color} />}
      title={name}
      detail={activityText(t, agent)}
      onPress={onPress}
      footer={
        agent.active &&
        planned === 0 && (
          <Button small variant="secondary" icon="add" label={t('team.day.planToday')} onPress={onPlan} />
        )
      }
    >
      <Column gap="sm">
        {planned + orders > 0 && (
          <Row wrap justify="space-between">
            {planned > 0 && <Text variant="label">{t('team.progress', { done, count: planned })}</Text>}
            <Text variant="small">
              {joinFacts(t('team.orders', { count: orders }), orders > 0 && formatMoney(orderValue, currency))}
            </Text>
          </Row>
        )}
        {planned > 0 && <ProgressBar value={done / planned} color={color} height={6} />}
        <Text variant="caption" color="secondary">
          {joinFacts(agent.active && positionText(t, agent), syncText(t, agent))}
        </Text>
        {remarks.length > 0 && (
          <Row wrap gap="xs">
            {remarks.map((remark) => (
              <Badge key={remark} tone={REMARKS[remark]} label={t(`team.agent.${remark}`, { count: agent[remark] })} />
            ))}
          </Row>
        )}
      </Column>
    </RowCard>
  );
}
