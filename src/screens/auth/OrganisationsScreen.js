import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useMe, useOrganisations } from '../../hooks/useAccount';
import { ReceivedInvitations } from '../admin/links/ReceivedInvitations';
import { MembershipList } from './MembershipList';

export function OrganisationsScreen({ navigation }) {
  const { t } = useTranslation();
  const organisations = useOrganisations();
  const { data: me } = useMe();

  return (
    <Screen title={t('account.picker.title')} subtitle={me?.email} width="form">
      <ReceivedInvitations />
      <Loaded query={organisations}>
        {({ orgs }) =>
          orgs.length === 0 ? (
            <EmptyState
              icon="business-outline"
              title={t('account.picker.emptyTitle')}
              message={me && t('account.picker.emptyMessage', { email: me.email })}
              action={{ label: t('account.picker.addFirst'), onPress: () => navigation.navigate('NewOrganisation') }}
            />
          ) : (
            <>
              <Text color="secondary">{t('account.picker.lead')}</Text>
              <MembershipList orgs={orgs} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
