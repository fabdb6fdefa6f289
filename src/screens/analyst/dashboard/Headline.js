import { useTranslation } from 'react-i18next';
import { Change } from '../../../components/Change';
import { Grid } from '../../../components/Grid';
import { StatCard } from '../../../components/StatCard';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { formatNumber, formatPercent, formatPeriod, formatTenths } from '../../../utils/format';
import { soldVolume, useVolume } from './useVolume';
import { distributorMonths, formatPoints } from './wording';

function comparisonText(t, { period, previous, notCompared, headline }) {
  const before = { previous: formatPeriod(previous.from, previous.to) };
  if (!headline.sellIn.compared) return t('dashboard.headline.nothingBefore', before);

  const compared = t(period.soFar ? 'dashboard.headline.comparedSoFar' : 'dashboard.headline.compared', before);
  if (notCompared.length === 0) return compared;
  const leftOut = notCompared.map(({ name, months }) => ({ name, months: months.map((month) => ({ month })) }));
  return `${compared} ${t('dashboard.headline.notCompared', { names: distributorMonths(t, leftOut) })}`;
}

export function Headline({ figures }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { format } = useVolume(figures.measure);
  const { sellIn, distribution, buyingOutlets, skusPerOutlet } = figures.headline;
  const words = (key, values) => t(`dashboard.headline.${key}`, values);

  const changeOf = ({ change }, formatChange) =>
    change === null
      ? { changeNote: words('noComparison') }
      : { change: <Change value={change} format={formatChange} />, changeNote: words('likeForLike') };

  return (
    <>
      <Grid columns={isPhone ? 2 : 4}>
        <StatCard
          label={words('sellIn')}
          value={format(soldVolume(figures).volume)}
          {...changeOf(sellIn, formatPercent)}
          note={words(`sold.${figures.measure}`, sellIn)}
        />
        <StatCard
          label={words('distribution')}
          value={formatPercent(distribution.percent)}
          {...changeOf(distribution, (points) => formatPoints(t, points))}
          note={words(figures.skus.length === 1 ? 'boughtIt' : 'boughtAny', distribution)}
        />
        <StatCard
          label={words('buyingOutlets')}
          value={formatNumber(buyingOutlets.outlets)}
          {...changeOf(buyingOutlets, formatNumber)}
          note={words(buyingOutlets.compared ? 'ofActiveWithMoves' : 'ofActive', buyingOutlets)}
        />
        <StatCard
          label={words('skusPerOutlet')}
          value={formatTenths(skusPerOutlet.value)}
          {...changeOf(skusPerOutlet, formatTenths)}
          note={words('range', { count: skusPerOutlet.outlets, skus: figures.skus.length })}
        />
      </Grid>
      <Text variant="caption" color="secondary">
        {comparisonText(t, figures)}
      </Text>
    </>
  );
}
