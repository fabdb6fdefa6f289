import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { VIEW_STATES } from '../../../../domain/approvals';
import { Chip } from '../../../components/Chip';
import { DataTable } from '../../../components/DataTable';
import { ListTools } from '../../../components/ListTools';
import { Loaded } from '../../../components/Loaded';
import { NothingLeft } from '../../../components/NothingLeft';
import { PeriodChip } from '../../../components/PeriodChip';
import { PeriodSheet } from '../../../components/PeriodSheet';
import { usePastOrders, usePastOrdersExport } from '../../../hooks/useApprovals';
import { useFilters } from '../../../hooks/useFilters';
import { useLayout } from '../../../hooks/useLayout';
import { useSettled } from '../../../hooks/useSettled';
import { AgentFilter } from './AgentFilter';
import { NoOrders } from './NoOrders';
import { pastColumns } from './pastColumns';
import { PastOrderCard } from './PastOrderCard';

export function PastOrders({ overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDesktop: wide } = useLayout();
  const { filters, change, clear } = useFilters(['agentId', 'state', 'from', 'to']);
  const [search, setSearch] = useState('');
  const [choosingPeriod, setChoosingPeriod] = useState(false);
  const { query, loadMore } = usePastOrders({ ...filters, search: useSettled(search) });
  const { mutate: download, isPending: busy } = usePastOrdersExport();
  const currency = query.data?.currency;
  const columns = useMemo(() => pastColumns(t, { currency, wide }), [t, currency, wide]);
  const open = useCallback(({ id }) => navigation.navigate('Approval', { id }), [navigation]);
  const { agents, firstMonth, latestMonth } = overview;
  if (!firstMonth) return <NoOrders view="past" overview={overview} />;

  function showAll() {
    clear();
    setSearch('');
  }

  const period = { from: filters.from ?? firstMonth, to: filters.to ?? latestMonth };
  const tools = (
    <ListTools
      search={{ label: t('approvals.search'), value: search, onChange: setSearch }}
      exporting={{ busy, disabled: !query.data?.items.length, onPress: () => download({ ...filters, search }) }}
    >
      <PeriodChip {...period} onPress={() => setChoosingPeriod(true)} />
      <AgentFilter agents={agents} />
      {VIEW_STATES.past.map((state) => {
        const chosen = filters.state === state;
        const onPress = () => change({ state: chosen ? undefined : state });
        return <Chip key={state} label={t(`orders.states.${state}`)} {...{ chosen, onPress }} />;
      })}
    </ListTools>
  );

  const isNarrowed = [search, ...Object.values(filters)].some(Boolean);

  return (
    <>
      <Loaded query={query} onClear={isNarrowed && showAll}>
        {({ items }) => (
          <DataTable
            label={t('approvals.views.past')}
            columns={columns}
            rows={items}
            header={tools}
            onPressRow={open}
            renderCard={(order) => <PastOrderCard order={order} currency={currency} onPress={() => open(order)} />}
            empty={<NothingLeft onClear={showAll} />}
            onEndReached={loadMore}
          />
        )}
      </Loaded>
      {choosingPeriod && (
        <PeriodSheet
          {...period}
          {...{ firstMonth, latestMonth }}
          onChange={change}
          onClose={() => setChoosingPeriod(false)}
        />
      )}
    </>
  );
}
