import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Lead } from '../../../components/Lead';
import { Loaded } from '../../../components/Loaded';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useSession } from '../../../context/SessionContext';
import { useReceivedInvitation } from '../../../hooks/useLinks';
import { AcceptingOrganisations } from './AcceptingOrganisations';
import { InvitationAnswer } from './InvitationAnswer';
import { ListedSkus } from './ListedSkus';
import { Sight } from './Sight';

/** An invitation to link. Whoever opens it may be in any role, or in no organisation at all. */
export function InvitationSheet({ id, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId, role } = useSession();
  const query = useReceivedInvitation(id);
  const frame = { title: t('links.received.title'), onClose };

  if (query.error?.code === 'not_found') {
    return (
      <Sheet {...frame}>
        <EmptyState
          icon="mail-open-outline"
          tone="neutral"
          title={t('links.received.goneTitle')}
          message={t('links.received.goneMessage')}
        />
      </Sheet>
    );
  }

  function leaveFor(screen, params) {
    onClose();
    navigation.navigate(screen, params);
  }
  const acting = query.data?.orgs.find((org) => org.id === orgId && role === 'admin' && !org.obstacle);
  const accept = acting && (() => leaveFor('AcceptLink', { id }));

  return (
    <Sheet
      {...frame}
      footer={query.data && <InvitationAnswer invitation={query.data} onAccept={accept} onDeclined={onClose} />}
    >
      <Loaded query={query}>
        {({ from, side, currency, inviterName, inviterEmail, products, sharing }) => (
          <>
            <Lead
              icon="link-outline"
              title={t('links.received.lead', { name: from })}
              message={t('links.received.offer', { context: side })}
            />
            <Text variant="small" color="secondary" align="center">
              {t('links.received.from', { name: inviterName, email: inviterEmail })}
            </Text>
            {side === 'distributor' && <ListedSkus products={products} />}
            <AcceptingOrganisations
              invitation={query.data}
              acting={acting}
              onCreate={() => leaveFor('NewOrganisation', { kind: side, currency, role: 'admin' })}
            />
            {sharing && <Sight side={side} sharing={sharing} />}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
