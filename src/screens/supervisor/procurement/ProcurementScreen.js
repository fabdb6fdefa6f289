import { useTranslation } from 'react-i18next';
import { SaveStatus } from '../../../components/cells/SaveStatus';
import { InnerTabs } from '../../../components/InnerTabs';
import { Screen } from '../../../components/Screen';
import { useTroubles } from '../../../hooks/useCellEditor';
import { useLayout } from '../../../hooks/useLayout';
import { useStockEditor } from '../../../hooks/useProcurement';
import { useViewParams } from '../../../hooks/useViewParams';
import { BuyTab } from './BuyTab';
import { OrdersTab } from './OrdersTab';
import { StockTab } from './StockTab';
import { StockTroubles } from './StockTroubles';

const TABS = { buy: BuyTab, orders: OrdersTab, stock: StockTab };

export function ProcurementScreen() {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const [params, setParams] = useViewParams();
  // It lives above the tabs, so that a level goes on saving while another tab is shown.
  const editor = useStockEditor();
  const troubles = useTroubles(editor);
  const tab = Object.keys(TABS).includes(params.tab) ? params.tab : 'buy';
  const Tab = TABS[tab];
  const options = Object.keys(TABS).map((value) => ({ value, label: t(`procurement.tabs.${value}`) }));
  const openTab = (value) => setParams({ tab: value, state: undefined, only: undefined });

  return (
    <Screen
      // A phone has no room for the longer title beside the save status.
      title={t(isPhone && tab === 'stock' ? 'procurement.tabs.stock' : 'tabs.Procurement')}
      scroll={false}
      actions={tab === 'stock' && <SaveStatus editor={editor} />}
      tabs={<InnerTabs options={options} value={tab} onChange={openTab} />}
      footer={troubles.length > 0 && <StockTroubles troubles={troubles} editor={editor} />}
    >
      <Tab editor={editor} onOpenTab={openTab} />
    </Screen>
  );
}
