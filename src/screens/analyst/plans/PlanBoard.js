import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { NoMatches } from '../../../components/NoMatches';
import { useLayout } from '../../../hooks/useLayout';
import { usePastPlans } from '../../../hooks/usePlans';
import { createCellFocus } from '../../../utils/cellFocus';
import { totalsOf } from './figures';
import { PlanCards } from './PlanCards';
import { PlanGrid } from './PlanGrid';
import { PlanNotes } from './PlanNotes';
import { PlanStats } from './PlanStats';
import { PlanToolbar } from './PlanToolbar';
import { usePasting } from './usePasting';
import { usePlanView } from './usePlanView';
import { useShownSkus } from './useShownSkus';

const NO_SKUS = [];
// In a lower window the rows need the room, and the grid's own totals say nearly the same.
const HEIGHT_FOR_STATS = 700;

export function PlanBoard({ grid, editor }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { height } = useWindowDimensions();
  const view = usePlanView(grid);
  const { isPast } = view.page;
  const past = usePastPlans(view.page);
  const { shown, search } = useShownSkus(isPast ? (past.data?.skus ?? NO_SKUS) : grid.skus, view);
  const totals = useMemo(() => totalsOf(shown, view), [shown, view]);

  const [focus] = useState(createCellFocus);
  const sheet = useMemo(() => ({ view, editor, focus, dense: !isPhone }), [view, editor, focus, isPhone]);
  usePasting({ skus: shown, view, editor, focus });

  function emptyState() {
    if (isPast && !past.data) return <Loaded query={past} />;
    if (search.value || !view.shortOnly) return <NoMatches />;
    const { action, ...words } = t('plans.noneShort', { returnObjects: true });
    const showAll = { label: action, onPress: () => view.showShortOnly(false) };
    return <EmptyState icon="checkmark-circle-outline" tone="success" {...words} action={showAll} />;
  }

  const controls = (
    <>
      <PlanToolbar skus={shown} search={search} view={view} editor={editor} />
      <PlanNotes skus={shown} view={view} />
    </>
  );

  if (isPhone) return <PlanCards skus={shown} totals={totals} sheet={sheet} header={controls} empty={emptyState()} />;
  return (
    <>
      {height >= HEIGHT_FOR_STATS && <PlanStats totals={totals} view={view} />}
      {controls}
      {shown.length > 0 ? <PlanGrid skus={shown} totals={totals} sheet={sheet} /> : emptyState()}
    </>
  );
}
