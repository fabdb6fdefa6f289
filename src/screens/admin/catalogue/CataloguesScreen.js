import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { InnerTabs } from '../../../components/InnerTabs';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { useMe } from '../../../hooks/useAccount';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { LIST_ICONS, listsOf } from './lists';
import { NameDialog } from './NameDialog';
import { NamesTab } from './NamesTab';
import { OutletsTab } from './OutletsTab';
import { ProductsTab } from './ProductsTab';

const NAMES = { Tab: NamesTab, width: 'reading' };
const TABS = {
  products: { Tab: ProductsTab, newScreen: 'NewProduct' },
  outlets: { Tab: OutletsTab, newScreen: 'NewOutlet' },
  chains: NAMES,
  categories: NAMES,
};

/** Takes the param `tab`. */
export function CataloguesScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const me = useMe();
  const org = me.data?.org;
  const lists = listsOf(org?.kind);
  const list = lists.includes(params?.tab) ? params.tab : lists[0];
  const hasRecords = useCatalogue(list).data?.[list].length > 0;
  const [named, setNamed] = useState(null);

  const { Tab, newScreen, width } = TABS[list];
  const options = lists.map((value) => ({ value, label: t(`catalogue.${value}.title`) }));
  const add = () => (newScreen ? navigation.navigate(newScreen) : setNamed({ list, record: { name: '' } }));

  return (
    <Screen
      back
      scroll={false}
      title={t('catalogue.title')}
      width={width}
      actions={org && hasRecords && <Button small icon="add" label={t(`catalogue.${list}.add`)} onPress={add} />}
      tabs={org && <InnerTabs options={options} value={list} onChange={(tab) => navigation.setParams({ tab })} />}
    >
      {org ? (
        <Tab key={list} list={list} org={org} onAdd={add} onRename={(record) => setNamed({ list, record })} />
      ) : (
        <Loaded query={me} />
      )}
      {named && <NameDialog {...named} icon={LIST_ICONS[named.list]} onClose={() => setNamed(null)} />}
    </Screen>
  );
}
