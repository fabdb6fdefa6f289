import { useTranslation } from 'react-i18next';
import { MonthChart } from '../../../components/charts/MonthChart';
import { useLayout } from '../../../hooks/useLayout';
import { formatPercent } from '../../../utils/format';
import { FigureCard } from './FigureCard';
import { monthBars, monthMarks } from './monthMarks';
import { formatWholePercent, periodName } from './wording';

const SKUS_OF_A_TALL_LIST = 6;

export function TrendCard({ figures, onNarrow }) {
  const { t } = useTranslation();
  const { isDesktop } = useLayout();
  const { months, skus } = figures;
  const known = months.filter(({ percent }) => percent !== null);
  const ended = known.filter(({ soFar, inPeriod }) => inPeriod && !soFar);
  const latest = ended.findLast(({ incomplete }) => !incomplete) ?? ended.at(-1) ?? known.at(-1);
  const month = latest && periodName(t, { from: latest.month, to: latest.month, soFar: latest.soFar });

  return (
    <FigureCard card="trend" figures={figures} note={latest && t('dashboard.trend.note', { ...latest, month })}>
      <MonthChart
        {...monthMarks(t, months, onNarrow)}
        unit={t('dashboard.trend.unit')}
        format={formatPercent}
        formatTick={formatWholePercent}
        height={isDesktop && skus.length >= SKUS_OF_A_TALL_LIST ? 400 : 180}
        series={[monthBars(t('dashboard.trend.series'), months, 'percent')]}
      />
    </FigureCard>
  );
}
