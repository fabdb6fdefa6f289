import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits';
import { AskAdmin } from '../../../components/AskAdmin';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useSettled } from '../../../hooks/useSettled';
import { useStopSearch } from '../../../hooks/useTeam';
import { ChainFilter } from '../team/ChainFilter';
import { OutletChoices } from './OutletChoices';

export function AddOutletsSheet({ agentId, date, stops, onAdd, onClose }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [chainId, setChainId] = useState();
  const [visitedBy, setVisitedBy] = useState();
  const [ticked, setTicked] = useState([]);
  const search = useSettled(typed);
  const query = useStopSearch({ search, chainId, visitedBy, date });
  const tooMany = stops.length + ticked.length > LIMITS.routeStops;

  function add() {
    onAdd(ticked);
    onClose();
  }

  function renderOutlets({ outlets, total }) {
    const free = outlets.filter(({ id }) => !stops.some((stop) => stop.id === id));
    const unlisted = total - outlets.length;
    if (total === 0 && !(search || chainId || visitedBy || query.isPlaceholderData)) {
      return <AskAdmin icon="storefront-outline" texts="team.outlets.empty" landOn="/settings/outlets/new" />;
    }
    if (free.length === 0 && total > 0) {
      return <EmptyState icon="checkmark-done-outline" {...t('team.outlets.allAdded', { returnObjects: true })} />;
    }
    return (
      <>
        {unlisted > 0 && (
          <Text variant="caption" color="secondary">
            {t('team.outlets.more', { shown: free.length, total: free.length + unlisted })}
          </Text>
        )}
        <OutletChoices outlets={free} ticked={ticked} onChange={setTicked} />
      </>
    );
  }

  const footer = (
    <>
      {tooMany && <Notice tone="warning" message={t('errors.route_too_long', { limit: LIMITS.routeStops })} />}
      <Button
        label={t('team.outlets.add', { count: ticked.length })}
        disabled={tooMany || ticked.length === 0}
        onPress={add}
      />
    </>
  );

  return (
    <Sheet title={t('team.route.add')} scroll={false} holdOpen={ticked.length > 0} footer={footer} onClose={onClose}>
      <SearchField label={t('team.outlets.search')} maxLength={200} value={typed} onChange={setTyped} />
      <ChipRow>
        <Chip
          label={t('team.outlets.visitedBefore')}
          chosen={Boolean(visitedBy)}
          onPress={() => setVisitedBy(visitedBy ? undefined : agentId)}
        />
        <ChainFilter chains={query.data?.chains ?? []} value={chainId} onChange={setChainId} />
      </ChipRow>
      <Loaded query={query}>{renderOutlets}</Loaded>
    </Sheet>
  );
}
