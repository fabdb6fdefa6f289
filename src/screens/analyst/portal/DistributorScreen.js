import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { InnerTabs } from '../../../components/InnerTabs';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { useDistributor, useDistributors } from '../../../hooks/useDistributors';
import { useLayout } from '../../../hooks/useLayout';
import { DistributorOutlets } from './DistributorOutlets';
import { DistributorOverview } from './DistributorOverview';
import { DistributorSettings } from './DistributorSettings';
import { ItemCodes } from './ItemCodes';
import { standingText } from './standingText';

const TABS = {
  overview: { Tab: DistributorOverview, scroll: true },
  outlets: { Tab: DistributorOutlets, scroll: false },
  codes: { Tab: ItemCodes, scroll: false },
  settings: { Tab: DistributorSettings, scroll: true },
};

export function DistributorScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const query = useDistributor(params.id);
  // The list has all that the header needs, so the page does not jump when the rest arrives.
  const listed = useDistributors().data?.distributors.find(({ id }) => id === params.id);
  const known = query.data ?? listed;
  const sendsFiles = known?.kind === 'file';
  const tab = sendsFiles && Object.keys(TABS).includes(params.tab) ? params.tab : 'overview';
  const { Tab, scroll } = TABS[tab];
  const options = Object.keys(TABS).map((value) => ({ value, label: t(`portal.page.${value}`) }));

  return (
    <Screen
      back
      title={known?.name ?? t('portal.distributor')}
      subtitle={known && standingText(t, known)}
      awaitsSubtitle={query.isPending}
      scroll={scroll}
      tabs={
        sendsFiles && (
          <InnerTabs options={options} value={tab} onChange={(value) => navigation.setParams({ tab: value })} />
        )
      }
      actions={
        sendsFiles && (
          <Button
            small
            iconOnly={isPhone}
            icon="cloud-upload-outline"
            label={t('reports.upload.title')}
            onPress={() => navigation.navigate('Upload', { distributorId: params.id })}
          />
        )
      }
    >
      <Loaded query={query}>{(distributor) => <Tab distributor={distributor} />}</Loaded>
    </Screen>
  );
}
