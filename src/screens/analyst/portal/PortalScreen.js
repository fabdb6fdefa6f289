import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { InnerTabs } from '../../../components/InnerTabs';
import { Screen } from '../../../components/Screen';
import { useLayout } from '../../../hooks/useLayout';
import { useReports } from '../../../hooks/useReports';
import { useViewParams } from '../../../hooks/useViewParams';
import { ReportsTab } from '../reports/ReportsTab';
import { REPORT_STATES } from '../reports/reportStates';
import { PhotosTab } from '../supply/PhotosTab';
import { PurchaseOrdersTab } from '../supply/PurchaseOrdersTab';
import { StockTab } from '../supply/StockTab';
import { DistributorsTab } from './DistributorsTab';

const TABS = {
  distributors: DistributorsTab,
  reports: ReportsTab,
  stock: StockTab,
  orders: PurchaseOrdersTab,
  photos: PhotosTab,
};

export function PortalScreen({ navigation }) {
  const { t } = useTranslation();
  const [params, setParams] = useViewParams();
  const unfinished = useReports().data?.reports.filter(({ state }) => REPORT_STATES[state].waitsForUser).length;
  const tab = Object.keys(TABS).includes(params.tab) ? params.tab : 'distributors';
  const Tab = TABS[tab];
  const context = useLayout().isPhone ? 'short' : undefined;

  const options = Object.keys(TABS).map((value) => ({
    value,
    label: t(value === 'reports' && unfinished ? 'portal.reportsToFinish' : `portal.tabs.${value}`, {
      unfinished,
      context,
    }),
  }));
  // Each tab's filters are its own.
  const noFilters = Object.fromEntries(Object.keys(params).map((name) => [name, undefined]));

  return (
    <Screen
      title={t('tabs.Portal')}
      scroll={false}
      actions={
        <Button
          small
          icon="cloud-upload-outline"
          label={t('reports.upload.title')}
          onPress={() => navigation.navigate('Upload')}
        />
      }
      tabs={<InnerTabs options={options} value={tab} onChange={(value) => setParams({ ...noFilters, tab: value })} />}
    >
      <Tab />
    </Screen>
  );
}
