import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useMe, useOrganisations, useWaitingInvitations } from '../../hooks/useAccount';
import { useAdminEntry } from '../../hooks/useAdminEntry';
import { MembershipList } from './MembershipList';
import { ReceivedInvitations } from './ReceivedInvitations';

export function OrganisationsScreen({ navigation }) {
  const { t } = useTranslation();
  const organisations = useOrganisations();
  const { data: me, isPending } = useMe();
  // Someone who was invited must not be led to create their company a second time.
  const invited = useWaitingInvitations().length > 0;
  useAdminEntry();

  return (
    <Screen title={t('account.picker.title')} subtitle={me?.email} awaitsSubtitle={isPending} width="form">
      <ReceivedInvitations />
      <Loaded query={organisations}>
        {({ orgs }) =>
          orgs.length === 0 && !invited ? (
            <EmptyState
              icon="business-outline"
              title={t('account.picker.emptyTitle')}
              message={me && t('account.picker.emptyMessage', { email: me.email })}
              action={{ label: t('account.picker.addFirst'), onPress: () => navigation.navigate('NewOrganisation') }}
            />
          ) : (
            <>
              <Text color="secondary">{t(orgs.length > 0 ? 'account.picker.lead' : 'account.picker.invited')}</Text>
              <MembershipList orgs={orgs} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
