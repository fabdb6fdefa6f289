import { useTranslation } from 'react-i18next';
import { knownVolume } from '../../../../domain/knownVolume';
import { Change } from '../../../components/Change';
import { Grid } from '../../../components/Grid';
import { StatCard } from '../../../components/StatCard';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { formatNumber, formatPercent, formatPeriod, formatTenths } from '../../../utils/format';
import { useVolume } from './useVolume';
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
  const { formatBrief, inBriefWords } = useVolume(figures.measure);
  const { sellIn, distribution, buyingOutlets, skusPerOutlet } = figures.headline;
  const sold = figures.skus.filter(({ outlets }) => outlets > 0);
  const perBuyer = sold[0] && inBriefWords({ volume: sold[0].volumePerBuyer, qty: sold[0].qtyPerBuyer });
  const words = (key, values) => t(`dashboard.headline.${key}`, values);

  // The earlier figure is given only where whole periods are compared, so that it agrees with the charts.
  const wholly = !figures.period.soFar && figures.notCompared.length === 0;

  function figureOf(value, { change, compared }, formatValue, formatChange = formatValue) {
    if (change === null) return { value: formatValue(value), changeNote: words('noComparison') };
    if (change === 0) return { value: formatValue(value), changeNote: words('unchanged') };
    return {
      value: formatValue(value),
      change: <Change value={change} format={formatChange} />,
      changeNote:
        wholly && compared.now === value
          ? words('from', { before: formatValue(compared.before) })
          : words('likeForLike'),
    };
  }

  return (
    <>
      <Grid columns={isPhone ? 2 : 4}>
        <StatCard
          label={words('sellIn')}
          {...figureOf(knownVolume(figures, sellIn.volume), sellIn, formatBrief, formatPercent)}
          note={words(`sold.${figures.measure}`)}
        />
        <StatCard
          label={words('distribution')}
          {...figureOf(distribution.percent, distribution, formatPercent, (points) => formatPoints(t, points))}
          note={words('bought', { ...distribution, count: figures.skus.length })}
        />
        <StatCard
          label={words('buyingOutlets')}
          {...figureOf(buyingOutlets.outlets, buyingOutlets, formatNumber)}
          note={words(buyingOutlets.compared ? 'ofActiveWithMoves' : 'ofActive', buyingOutlets)}
        />
        {figures.filters.sku && sold[0] ? (
          <StatCard label={words('perBuyer')} value={perBuyer} note={words('perBuyerNote')} />
        ) : (
          <StatCard
            label={words('skusPerOutlet')}
            {...figureOf(skusPerOutlet.value, skusPerOutlet, formatTenths)}
            note={words('range', { count: sold.length, amount: perBuyer })}
          />
        )}
      </Grid>
      <Text variant="caption" color="secondary">
        {comparisonText(t, figures)}
      </Text>
    </>
  );
}
