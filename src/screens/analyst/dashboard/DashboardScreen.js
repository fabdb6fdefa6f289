import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../../components/ChipRow';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { useDashboard, useDashboardChoices } from '../../../hooks/useDashboard';
import { useLayout } from '../../../hooks/useLayout';
import { useViewParams } from '../../../hooks/useViewParams';
import { joinFacts } from '../../../utils/format';
import { isBrokenView } from '../isBrokenView';
import { DashboardSkeleton } from './DashboardSkeleton';
import { ExportButton } from './ExportButton';
import { Figures } from './Figures';
import { FilterBar } from './FilterBar';
import { FilterChips } from './FilterChips';
import { NoData } from './NoData';
import { OPENING_VIEW } from './views';
import { placeName, productName } from './wording';

const narrowedTo = (t, { sku, distributor, chain }) =>
  joinFacts(sku && productName(t, sku), distributor?.name, chain && placeName(t, chain));

export function DashboardScreen() {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const [view, setView] = useViewParams();
  const { data: choices } = useDashboardChoices();
  const dashboard = useDashboard(view);
  const scroller = useRef(null);

  // What was tapped far down the page becomes the subject of the headline figures.
  const narrow = useCallback(
    (changes) => {
      setView(changes);
      scroller.current.scrollTo({ y: 0, animated: false });
    },
    [setView],
  );

  const shown = dashboard.data;
  const neverSold = choices?.lastMonth === null;
  const filters = { view, choices, onChange: setView };

  if (isBrokenView(dashboard)) {
    return (
      <Screen title={t('tabs.Dashboard')}>
        <EmptyState
          icon="funnel-outline"
          title={t('dashboard.brokenView.title')}
          message={t('dashboard.brokenView.message')}
          action={{ label: t('dashboard.brokenView.reset'), onPress: () => setView(OPENING_VIEW) }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('tabs.Dashboard')}
      subtitle={isPhone && shown && narrowedTo(t, shown.filters)}
      actions={shown?.hasData && <ExportButton figures={shown} />}
      tabs={!neverSold && <FilterBar {...filters} period={shown?.period} loading={dashboard.isPending} />}
      scrollRef={scroller}
    >
      {isPhone && !neverSold && (
        <ChipRow>
          <FilterChips {...filters} />
        </ChipRow>
      )}
      <Loaded query={dashboard} skeleton={<DashboardSkeleton />}>
        {(figures) =>
          figures.hasData ? (
            <Figures figures={figures} onNarrow={narrow} />
          ) : (
            <NoData figures={figures} onNarrow={narrow} />
          )
        }
      </Loaded>
    </Screen>
  );
}
