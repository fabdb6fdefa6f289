import { useTranslation } from 'react-i18next';
import { VIEW_STATES } from '../../../../domain/approvals';
import { InnerTabs } from '../../../components/InnerTabs';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { useApprovalsOverview } from '../../../hooks/useApprovals';
import { useViewParams } from '../../../hooks/useViewParams';
import { PastOrders } from './PastOrders';
import { Queue } from './Queue';

const VIEWS = Object.keys(VIEW_STATES);

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const [params, change] = useViewParams();
  const query = useApprovalsOverview();
  const view = VIEWS.includes(params.view) ? params.view : 'waiting';
  const List = view === 'past' ? PastOrders : Queue;

  const options = VIEWS.map((value) => {
    const [name, count] = [t(`approvals.views.${value}`), query.data?.counts[value]];
    return { value, label: count ? t('approvals.viewWithCount', { view: name, count }) : name };
  });

  return (
    <Screen
      title={t('tabs.Approvals')}
      scroll={false}
      tabs={<InnerTabs options={options} value={view} onChange={(value) => change({ view: value })} />}
    >
      <Loaded query={query}>{(overview) => <List key={view} view={view} overview={overview} />}</Loaded>
    </Screen>
  );
}
