import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckList } from '../../../components/CheckList';
import { EmptyState } from '../../../components/EmptyState';
import { StepFooter } from '../../../components/import/StepFooter';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { useFeedback } from '../../../context/FeedbackContext';
import { useNames, useOutletChains, useRestoreChains, useSetOutletsChain } from '../../../hooks/useNames';
import { useSearchTicks } from '../../../hooks/useSearchTicks';
import { useSettled } from '../../../hooks/useSettled';
import { joinFacts } from '../../../utils/format';
import { LoadedInFilters } from '../supply/LoadedInFilters';
import { ChainSheet } from './ChainSheet';
import { OutletFilters } from './OutletFilters';

const NO_CHAINS = [];
const toRow = (t, { number, name, code, address, chain, distributor }) => ({
  value: number,
  label: name,
  detail: [joinFacts(code, address), joinFacts(chain ?? t('names.outlets.noChain'), distributor)]
    .filter(Boolean)
    .join('\n'),
});

/** A search of file distributors' outlets, to set the chain of many at once. */
export function OutletChains({ frame, narrowing, onNarrow, emptyAction }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [typed, setTyped] = useState('');
  const [choosing, setChoosing] = useState(false);
  const filter = { ...narrowing, search: useSettled(typed) };
  const { query, loadMore } = useOutletChains(filter);
  const chains = useNames('chain').data?.names ?? NO_CHAINS;
  const { items, total = 0 } = query.data ?? {};
  const rows = useMemo(() => items?.map((outlet) => toRow(t, outlet)), [items, t]);
  const ticks = useSearchTicks(filter, total);
  const setChain = useSetOutletsChain();
  const restore = useRestoreChains();

  function showAll() {
    setTyped('');
    onNarrow({ distributorId: undefined, chainId: undefined });
  }

  function choose(name) {
    setChoosing(false);
    function onSuccess({ count, undo, addedChainId }) {
      ticks.setAll(false);
      const action = { label: t('actions.undo'), onPress: () => restore.mutate({ chains: undo, addedChainId }) };
      toast(t(name ? 'names.outlets.done' : 'names.outlets.cleared', { count, name }), { action });
    }
    setChain.mutate({ ...filter, ...ticks.selection, name }, { onSuccess });
  }

  if (rows?.length === 0 && !query.isPlaceholderData && !Object.values(filter).some(Boolean)) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="storefront-outline"
          title={t('names.outlets.emptyTitle')}
          message={t('names.outlets.emptyMessage')}
          action={emptyAction}
        />
      </Screen>
    );
  }

  const action = t('names.outlets.set', { count: ticks.count });
  const footer = (
    <StepFooter
      label={action}
      blocker={ticks.count === 0 && t('names.outlets.needsOne')}
      disabled={ticks.count === 0 || query.isPlaceholderData}
      busy={setChain.isPending}
      onPress={() => setChoosing(true)}
    />
  );

  return (
    <Screen {...frame} footer={footer}>
      <Text variant="small" color="secondary">
        {t('names.outlets.help')}
      </Text>
      <SearchField label={t('names.outlets.search')} value={typed} onChange={setTyped} />
      <OutletFilters chains={chains} {...narrowing} onChange={onNarrow} />
      <LoadedInFilters query={query} filters={filter} onClear={showAll}>
        {() => (
          <CheckList label={t('names.tabs.outlets')} rows={rows} total={total} ticks={ticks} onEndReached={loadMore} />
        )}
      </LoadedInFilters>
      {choosing && <ChainSheet title={action} chains={chains} onChoose={choose} onClose={() => setChoosing(false)} />}
    </Screen>
  );
}
