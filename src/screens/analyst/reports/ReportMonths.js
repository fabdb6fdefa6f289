import { useTranslation } from 'react-i18next';
import { monthRange } from '../../../../domain/calendar';
import { LIMITS } from '../../../../domain/limits';
import { Card } from '../../../components/Card';
import { MonthChart } from '../../../components/charts/MonthChart';
import { chartColors } from '../../../styles/theme';

/** A file's units by month, where a stray date or a swapped day and month stands out. */
export function ReportMonths({ totals = [] }) {
  const { t } = useTranslation();
  if (totals.length < 2) return null;
  const months = monthRange(totals[0].month, totals.at(-1).month).slice(-LIMITS.periodMonths);
  const units = new Map(totals.map(({ month, qty }) => [month, qty]));
  const values = months.map((month) => units.get(month) ?? 0);
  return (
    <Card title={t('reports.byMonth')}>
      <MonthChart
        unit={t('measures.units')}
        height={140}
        months={months}
        series={[{ label: t('reports.inThisFile'), kind: 'bar', color: chartColors.main, values }]}
      />
    </Card>
  );
}
