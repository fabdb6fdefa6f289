import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useOverview } from '../../hooks/useSettings';
import { ReceivedInvitations } from '../auth/ReceivedInvitations';
import { Checklist } from './Checklist';
import { LinksSection } from './links/LinksSection';
import { OrganisationCard } from './OrganisationCard';
import { SettingsGroups } from './SettingsGroups';

export function SettingsScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('tabs.Settings')} width="reading">
      <Loaded query={useOverview()} skeleton={<Skeleton count={6} />}>
        {({ org, checklist, counts, company }) => (
          <>
            <OrganisationCard org={org} />
            <ReceivedInvitations />
            {checklist.length > 0 && <Checklist steps={checklist} kind={org.kind} />}
            <SettingsGroups kind={org.kind} counts={counts} company={company} />
            <LinksSection />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
