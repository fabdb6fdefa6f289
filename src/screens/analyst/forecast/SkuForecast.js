import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Grid } from '../../../components/Grid';
import { useLayout } from '../../../hooks/useLayout';
import { ChartCard } from './ChartCard';
import { MethodCard } from './MethodCard';
import { MonthsCard } from './MonthsCard';
import { ReportingNotice } from './ReportingNotice';
import { WorkingCard } from './WorkingCard';

// Below this, the sidebar and the list of SKUs leave room for only one card across.
const WIDE_DESKTOP = 1280;

export function SkuForecast({ figures: all, horizon, partlyReportedMonth, onChangeHorizon }) {
  const { width } = useWindowDimensions();
  const { isPhone, isDesktop } = useLayout();
  const figures = useMemo(() => ({ ...all, forecast: all.forecast.slice(0, horizon) }), [all, horizon]);
  const twoAcross = isDesktop ? width >= WIDE_DESKTOP : !isPhone;

  return (
    <>
      <ChartCard figures={figures} onChangeHorizon={onChangeHorizon} />
      <ReportingNotice history={figures.history} partlyReportedMonth={partlyReportedMonth} />
      {figures.forecast.length > 0 ? (
        <>
          <Grid columns={twoAcross ? 2 : 1}>
            <MonthsCard sku={figures.sku} months={figures.forecast} />
            <MethodCard figures={figures} />
          </Grid>
          <WorkingCard figures={figures} />
        </>
      ) : (
        <MonthsCard sku={figures.sku} months={figures.ownMonths} />
      )}
    </>
  );
}
