import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { knownVolume } from '../../../../domain/knownVolume';
import { Button } from '../../../components/Button';
import { MonthChart } from '../../../components/charts/MonthChart';
import { useLayout } from '../../../hooks/useLayout';
import { chartColors, colors } from '../../../styles/theme';
import { FigureCard } from './FigureCard';
import { monthBars, monthMarks } from './monthMarks';
import { useVolume } from './useVolume';
import { periodName } from './wording';

const LINES = { lastYear: colors.darkBar, shipments: chartColors.second };

export function SellInCard({ figures, onNarrow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPhone, isDesktop } = useLayout();
  const { months, period, skus, headline } = figures;
  const volume = knownVolume(figures, headline.sellIn.volume);
  const inUnits = volume === null;
  const { inWords, unit, format, formatTick } = useVolume(inUnits ? 'units' : figures.measure);

  const lines = Object.entries(inUnits ? {} : LINES)
    .map(([figure, color]) => ({
      label: t(`dashboard.sellIn.${figure}`),
      kind: 'line',
      thin: true,
      dashed: figure === 'lastYear',
      color,
      values: months.map((month) => month[figure]),
    }))
    .filter(({ values }) => values.some(Boolean));

  const forecast = skus.length === 1 && (
    <Button
      small
      variant="quiet"
      icon="trending-up"
      iconOnly={isPhone}
      label={t('dashboard.sellIn.forecast')}
      onPress={() => navigation.navigate('Forecast', { sku: skus[0].sku })}
    />
  );

  return (
    <FigureCard
      card="sellIn"
      figures={figures}
      note={t('dashboard.sellIn.note', {
        amount: inWords({ ...headline.sellIn, volume }),
        period: periodName(t, period),
      })}
      action={forecast}
    >
      <MonthChart
        {...{ unit, format, formatTick }}
        {...monthMarks(t, months, onNarrow)}
        height={isDesktop ? 250 : 180}
        series={[monthBars(t('dashboard.sellIn.series'), months, inUnits ? 'qty' : 'volume'), ...lines]}
      />
    </FigureCard>
  );
}
