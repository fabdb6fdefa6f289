import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LONG_HORIZON, SHORT_HORIZON } from '../../../../domain/schemas/forecast';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { useForecast, useForecastSkus } from '../../../hooks/useForecast';
import { useLayout } from '../../../hooks/useLayout';
import { useViewParams } from '../../../hooks/useViewParams';
import { formatMonth } from '../../../utils/format';
import { isBrokenView } from '../isBrokenView';
import { BesideList } from './BesideList';
import { ExportButton } from './ExportButton';
import { createListMemory } from './listMemory';
import { SkuForecast } from './SkuForecast';
import { SkuList } from './SkuList';
import { SkuPicker } from './SkuPicker';

export function ForecastScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDesktop } = useLayout();
  const [view, setView] = useViewParams();
  const skus = useForecastSkus();
  const list = skus.data;
  const sku = view.sku || list?.skus[0]?.sku;
  const forecast = useForecast(sku);
  const scroller = useRef(null);
  const [memory] = useState(createListMemory);

  const horizon = Number(view.months) === LONG_HORIZON ? LONG_HORIZON : SHORT_HORIZON;
  const setHorizon = (months) => setView({ months: months === SHORT_HORIZON ? undefined : String(months) });
  const choose = useCallback(
    (chosen) => {
      setView({ sku: chosen });
      scroller.current?.scrollTo({ y: 0, animated: false });
    },
    [setView],
  );
  const title = t('tabs.Forecast');

  if (list && !(list.hasSales && sku)) {
    const action = { label: t('forecast.empty.action'), onPress: () => navigation.navigate('Upload') };
    return (
      <Screen title={title}>
        <Loaded query={skus}>
          {() => (
            <EmptyState
              icon="trending-up-outline"
              title={t('forecast.empty.title')}
              message={t('forecast.empty.message')}
              action={action}
            />
          )}
        </Loaded>
      </Screen>
    );
  }

  const name = list?.skus.find((row) => row.sku === sku)?.name ?? forecast.data?.name ?? sku;
  const detail = isBrokenView(forecast) ? (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('forecast.unknown.title', { sku })}
      message={t('forecast.unknown.message')}
    />
  ) : (
    <Loaded query={list ? forecast : skus} skeleton={<Skeleton count={2} height={isDesktop ? 470 : 440} />}>
      {(figures) => (
        <SkuForecast
          figures={figures}
          horizon={horizon}
          partlyReportedMonth={list.partlyReportedMonth}
          onChangeHorizon={setHorizon}
        />
      )}
    </Loaded>
  );

  const hasList = Boolean(list) || !skus.isError;
  const listInCard = list ? (
    <SkuList list={list} chosen={sku} memory={memory} onChoose={choose} />
  ) : (
    <Skeleton count={8} height={44} />
  );

  return (
    <Screen
      title={title}
      subtitle={list?.lastHistoryMonth && t('forecast.basedOn', { month: formatMonth(list.lastHistoryMonth, 'long') })}
      awaitsSubtitle={skus.isPending}
      actions={list && <ExportButton sku={sku} name={name} count={list.skus.length} horizon={horizon} />}
      tabs={hasList && !isDesktop && <SkuPicker list={list} sku={sku} name={name} memory={memory} onChoose={choose} />}
      scroll={false}
    >
      <BesideList scrollRef={scroller} list={hasList && isDesktop && listInCard}>
        {detail}
      </BesideList>
    </Screen>
  );
}
