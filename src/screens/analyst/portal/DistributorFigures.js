import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { latestMonthOf } from '../../../../domain/arrears';
import { addMonths } from '../../../../domain/calendar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { MonthChart } from '../../../components/charts/MonthChart';
import { Grid } from '../../../components/Grid';
import { Loaded } from '../../../components/Loaded';
import { StatCard } from '../../../components/StatCard';
import { useDashboard } from '../../../hooks/useDashboard';
import { useLayout } from '../../../hooks/useLayout';
import { formatMonth, formatNumber, formatPercent, formatPeriod } from '../../../utils/format';
import { monthBars, monthMarks } from '../dashboard/monthMarks';
import { SoldSkus } from './SoldSkus';

/** A distributor's latest twelve months, as the dashboard counts them. */
export function DistributorFigures({ distributor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPhone, isDesktop } = useLayout();
  const to = latestMonthOf(distributor);
  const view = { distributorId: distributor.id, from: addMonths(to, -11), to };
  const period = formatPeriod(view.from, to);
  const openDashboard = (narrower) =>
    navigation.popTo('Tabs', { screen: 'Dashboard', params: { ...view, ...narrower } });
  const stat = (name, value, note) => (
    <StatCard label={t(`portal.overview.${name}`)} value={formatNumber(value)} note={note} />
  );

  return (
    <Loaded query={useDashboard(view)}>
      {({ headline: { sellIn, distribution }, months, skus }) => (
        <>
          <Grid columns={isPhone ? 2 : 4}>
            {stat('units', sellIn.qty, period)}
            {stat('outlets', distribution.activeOutlets, formatMonth(to))}
            {stat(
              'buyers',
              distribution.outlets,
              t('portal.overview.ofActive', { percent: formatPercent(distribution.percent) }),
            )}
            {stat(
              'skusSold',
              skus.filter(({ qty }) => qty).length,
              t('portal.overview.ofSkus', { count: skus.length }),
            )}
          </Grid>
          <Grid columns={isDesktop ? 2 : 1}>
            <Card
              fill
              title={t('portal.overview.sellIn')}
              action={<Button small variant="quiet" label={t('tabs.Dashboard')} onPress={openDashboard} />}
            >
              <MonthChart
                unit={t('measures.units')}
                height={isDesktop ? 300 : 180}
                {...monthMarks(t, months, openDashboard)}
                marked={undefined}
                series={[monthBars(t('portal.overview.units'), months, 'qty')]}
              />
            </Card>
            <SoldSkus skus={skus} period={period} onOpen={({ sku }) => openDashboard({ sku })} />
          </Grid>
        </>
      )}
    </Loaded>
  );
}
