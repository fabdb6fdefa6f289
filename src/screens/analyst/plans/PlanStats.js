import { useTranslation } from 'react-i18next';
import { Grid } from '../../../components/Grid';
import { StatCard } from '../../../components/StatCard';
import { formatNumber, formatPeriod, formatSigned } from '../../../utils/format';

export function PlanStats({ totals: { cells, overall, skuCount, shortCount, plannedCount }, view: { page, measure } }) {
  const { t } = useTranslation();
  const scope = t('plans.stats.forecastNote', {
    measure: t(`measures.${measure}`),
    period: formatPeriod(page.from, page.to),
  });

  return (
    <Grid columns={4}>
      <StatCard
        label={t('plans.stats.planned')}
        value={formatNumber(overall.qty)}
        note={t('plans.stats.plannedNote', { planned: plannedCount, cells: skuCount * page.months.length })}
      />
      <StatCard
        label={t('plans.figures.forecast')}
        value={formatNumber(overall.forecast)}
        note={page.isPast ? t('plans.stats.madeAgainst') : scope}
      />
      {page.isPast ? (
        <StatCard
          label={t('plans.figures.actual')}
          value={formatNumber(overall.actual) + (cells.some((cell) => cell.incomplete) ? '*' : '')}
          note={scope}
        />
      ) : (
        <StatCard label={t('plans.figures.gap')} value={formatSigned(overall.gap)} note={t('plans.stats.gapNote')} />
      )}
      <StatCard
        label={t('plans.stats.short')}
        value={formatNumber(skuCount > 0 ? shortCount : null)}
        color={shortCount > 0 ? 'danger' : undefined}
        note={t(page.isPast ? 'plans.stats.pastShortNote' : 'plans.stats.shortNote')}
      />
    </Grid>
  );
}
