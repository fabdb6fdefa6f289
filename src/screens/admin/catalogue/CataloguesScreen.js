import { useTranslation } from 'react-i18next';
import { InnerTabs } from '../../../components/InnerTabs';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { useMe } from '../../../hooks/useAccount';
import { listsOf } from './lists';
import { NamesTab } from './NamesTab';
import { OutletsTab } from './OutletsTab';
import { ProductsTab } from './ProductsTab';

const TABS = { products: ProductsTab, outlets: OutletsTab, chains: NamesTab, categories: NamesTab };

/** Takes the param `tab`. */
export function CataloguesScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const me = useMe();
  const header = { back: true, title: t('catalogue.title'), scroll: false };
  if (!me.data) {
    return (
      <Screen {...header}>
        <Loaded query={me} />
      </Screen>
    );
  }

  const { org } = me.data;
  const lists = listsOf(org.kind);
  const list = lists.includes(params?.tab) ? params.tab : lists[0];
  const options = lists.map((value) => ({ value, label: t(`catalogue.${value}.title`) }));
  const tabs = <InnerTabs options={options} value={list} onChange={(tab) => navigation.setParams({ tab })} />;
  const Tab = TABS[list];
  return <Tab key={list} list={list} org={org} frame={{ ...header, tabs }} />;
}
