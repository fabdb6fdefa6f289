import { useTranslation } from 'react-i18next';
import { sum } from '../../../../domain/lists';
import { Grid } from '../../../components/Grid';
import { StatCard } from '../../../components/StatCard';
import { useLayout } from '../../../hooks/useLayout';
import { formatBriefMoney, formatMoney, formatNumber, joinFacts } from '../../../utils/format';

// In minor units. A card has no room for the pennies of so large a sum.
const ROUNDED_FROM = 1e7;

export function TeamStats({ agents, currency }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const total = (figure) => sum(agents.map((agent) => agent[figure]));
  const skipped = total('skipped');
  const orderValue = total('orderValue');
  const rest = joinFacts(
    t('team.stats.left', { count: total('planned') - total('done') - skipped }),
    skipped > 0 && t('team.agent.skipped', { count: skipped }),
  );
  const active = agents.filter((agent) => agent.active);
  const out = active.filter(({ visiting, done, unplanned }) => visiting || done + unplanned > 0);

  return (
    <Grid columns={isPhone ? 2 : 4}>
      {!isPhone && (
        <StatCard
          label={t('team.stats.out')}
          value={t('team.partOf', { part: out.length, whole: active.length })}
          note={t('team.stats.visiting', { count: out.filter((agent) => agent.visiting).length })}
        />
      )}
      <StatCard
        label={t('team.stats.visits')}
        value={t('team.partOf', { part: total('done'), whole: total('planned') })}
        note={total('planned') > 0 ? rest : t('team.stats.noRoutes')}
      />
      <StatCard
        label={t('team.score.value')}
        value={(orderValue < ROUNDED_FROM ? formatMoney : formatBriefMoney)(orderValue, currency)}
        note={t('team.orders', { count: total('orders') })}
      />
      {!isPhone && (
        <StatCard
          label={t('team.stats.flagged')}
          value={formatNumber(total('flagged'))}
          note={t('team.stats.flaggedNote')}
        />
      )}
    </Grid>
  );
}
