import { useTranslation } from 'react-i18next';
import { InnerTabs } from '../../../components/InnerTabs';
import { NameList } from './NameList';
import { OutletChains } from './OutletChains';

const TABS = ['chain', 'category', 'outlets'];
const DISTRIBUTORS = { screen: 'Portal', params: { tab: 'distributors' } };

/** Takes the params `tab`, and for the outlets' tab `distributorId` and `chainId`. */
export function NamesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { tab: wanted, distributorId, chainId } = route.params ?? {};
  const tab = TABS.includes(wanted) ? wanted : TABS[0];
  const show = (next) => navigation.setParams({ tab: next });
  const options = TABS.map((value) => ({ value, label: t(`names.tabs.${value}`) }));
  const frame = {
    back: true,
    title: t('names.title'),
    width: 'reading',
    scroll: false,
    tabs: <InnerTabs options={options} value={tab} onChange={show} />,
  };

  if (tab === 'outlets') {
    return (
      <OutletChains
        frame={frame}
        narrowing={{ distributorId, chainId }}
        onNarrow={navigation.setParams}
        emptyAction={{ label: t('names.outlets.emptyAction'), onPress: () => navigation.navigate('Upload') }}
      />
    );
  }
  const emptyAction = {
    label: t(`names.${tab}.emptyAction`),
    onPress: () => (tab === 'chain' ? show('outlets') : navigation.popTo('Tabs', DISTRIBUTORS)),
  };
  return <NameList key={tab} frame={frame} kind={tab} emptyAction={emptyAction} />;
}
