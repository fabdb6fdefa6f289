import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthChart } from '../../../components/charts/MonthChart';
import { useLayout } from '../../../hooks/useLayout';
import { chartColors } from '../../../styles/theme';

function noteOf(t, entry) {
  const lists = ['estimatedFor', 'missingFor'].filter((list) => entry[list]?.length > 0);
  return lists.map((list) => t(`forecast.chart.${list}`, { names: entry[list].join(', ') })).join('. ');
}

function chartOf(t, { history, forecast }) {
  const entries = [...history, ...forecast];
  const past = (valueOf) => [...history.map(valueOf), ...forecast.map(() => null)];
  const coming = (valueOf) => [...history.map(() => null), ...forecast.map(valueOf)];
  const line = (name, color, values) => ({ label: t(`forecast.chart.${name}`), kind: 'line', color, values });
  const field = (name) => (entry) => entry[name];
  const leadIn = history.at(-1).qty;

  const series = [
    { ...line('range', chartColors.faint, coming(field('high'))), kind: 'range', lows: coming(field('low')), leadIn },
    { ...line('lastYear', chartColors.comparison, entries.map(field('lastYear'))), thin: true },
    { ...line('forecast', chartColors.main, coming(field('computed'))), dashed: true, leadIn },
    {
      ...line('sales', chartColors.main, past(field('qty'))),
      colors: past(({ estimated }) => (estimated ? chartColors.marked : null)),
    },
    line(
      'own',
      chartColors.second,
      coming(({ own }) => own?.qty ?? null),
    ),
  ];
  const estimates = { label: t('forecast.chart.estimate'), color: chartColors.marked };

  return {
    months: entries.map(field('month')),
    series: series.filter(({ values }) => values.some(Number.isFinite)),
    legend: history.some(field('estimated')) ? [estimates] : [],
    tags: entries.map(({ estimated }) => (estimated ? t('forecast.chart.estimateTag') : '')),
    notes: entries.map((entry) => noteOf(t, entry)),
  };
}

export function ForecastChart({ figures }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const chart = useMemo(() => chartOf(t, figures), [t, figures]);
  return <MonthChart {...chart} unit={t('forecast.chart.unit')} height={isPhone ? 170 : 200} />;
}
