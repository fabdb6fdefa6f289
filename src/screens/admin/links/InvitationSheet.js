import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Lead } from '../../../components/Lead';
import { Loaded } from '../../../components/Loaded';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useSession } from '../../../context/SessionContext';
import { useSelectOrg } from '../../../hooks/useAccount';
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
  const select = useSelectOrg();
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
  const { orgs = [], side, currency } = query.data ?? {};
  const able = orgs.filter(({ obstacle }) => !obstacle);
  const acting = able.find((org) => org.id === orgId && role === 'admin');
  const enter = (org) => select.mutate({ orgId: org.id, role: 'admin' });
  const create = () => leaveFor('NewOrganisation', { kind: side, currency, role: 'admin' });

  function nextStep() {
    if (acting) return { label: t('links.received.accept'), onPress: () => leaveFor('AcceptLink', { id }) };
    if (able.length === 1)
      return { label: t('links.received.asAdmin'), busy: select.isPending, onPress: () => enter(able[0]) };
    return orgs.length === 0 && { label: t('actions.continue'), onPress: create };
  }

  return (
    <Sheet
      {...frame}
      footer={query.data && <InvitationAnswer invitation={query.data} next={nextStep()} onDeclined={onClose} />}
    >
      <Loaded query={query}>
        {({ from, inviterName, inviterEmail, products, sharing }) => (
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
            <AcceptingOrganisations invitation={query.data} acting={acting} onEnter={enter} onCreate={create} />
            {sharing && <Sight side={side} sharing={sharing} />}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
