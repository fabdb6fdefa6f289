import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthChart } from '../../../components/charts/MonthChart';
import { useLayout } from '../../../hooks/useLayout';
import { chartColors } from '../../../styles/theme';

function noteOf(t, entry) {
  const lists = ['estimatedFor', 'missingFor'].filter((list) => entry[list]?.length > 0);
  return lists.map((list) => t(`forecast.chart.${list}`, { names: entry[list].join(', ') })).join('. ');
}

const ownQty = ({ own }) => own?.qty ?? null;
const withFigures = (series) => series.filter(({ values }) => values.some(Number.isFinite));

function chartOf(t, { history, forecast }, isPhone) {
  const entries = [...history, ...forecast];
  const past = (valueOf) => [...history.map(valueOf), ...forecast.map(() => null)];
  const coming = (valueOf) => [...history.map(() => null), ...forecast.map(valueOf)];
  const line = (name, color, values) => ({ label: t(`forecast.chart.${name}`), kind: 'line', color, values });
  const field = (name) => (entry) => entry[name];
  const leadIn = history.at(-1).qty;

  const marks = past(({ estimated }) => (estimated ? chartColors.marked : null));
  const sales = { ...line('sales', chartColors.main, past(field('qty'))), colors: marks };
  const computed = { ...line('forecast', chartColors.main, coming(field('computed'))), dashed: true, leadIn };
  const own = line('own', chartColors.second, coming(ownQty));
  const band = { kind: 'range', lows: coming(field('low')), leadIn };
  const range = { ...line('range', chartColors.faint, coming(field('high'))), ...band };
  const lastYear = { ...line('lastYear', chartColors.comparison, entries.map(field('lastYear'))), thin: true };
  // A phone's table has room for three columns of figures.
  const narrowTable = [line('final', chartColors.main, entries.map(field('qty'))), range, lastYear];

  return {
    months: entries.map(field('month')),
    series: withFigures([range, lastYear, computed, sales, own]),
    listed: withFigures([sales, computed, own, range, lastYear]),
    tabled: isPhone ? withFigures(narrowTable) : undefined,
    legend: [{ label: t('forecast.chart.estimate'), color: chartColors.marked }],
    tags: entries.map(({ estimated }) => (estimated ? t('forecast.chart.estimateTag') : '')),
    notes: entries.map((entry) => noteOf(t, entry)),
  };
}

export function ForecastChart({ figures }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const chart = useMemo(() => chartOf(t, figures, isPhone), [t, figures, isPhone]);
  return <MonthChart {...chart} unit={t('forecast.chart.unit')} height={isPhone ? 170 : 200} />;
}
