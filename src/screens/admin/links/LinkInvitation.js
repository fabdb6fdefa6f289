import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../context/SessionContext';
import { useSelectOrg } from '../../../hooks/useAccount';
import { toAccept, useDecline, useReceivedInvitation } from '../../../hooks/useLinks';
import { InvitationSheet } from '../../auth/InvitationSheet';
import { AcceptingOrganisations } from './AcceptingOrganisations';
import { ListedSkus } from './ListedSkus';
import { Sight } from './Sight';

/** An invitation to link. Whoever opens it may be in any role, or in no organisation at all. */
export function LinkInvitation({ id, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId, role } = useSession();
  const query = useReceivedInvitation(id);
  const select = useSelectOrg();
  const decline = useDecline(id);

  function leaveFor(screen, params) {
    onClose();
    navigation.navigate(screen, params);
  }
  const { orgs = [], side, currency } = query.data ?? {};
  const able = orgs.filter(({ obstacle }) => !obstacle);
  const acting = able.find((org) => org.id === orgId && role === 'admin');
  const lacksCurrency = orgs.length > 0 && orgs.every(({ obstacle }) => obstacle?.code === 'link_needs_currency');
  const enter = (org) => select.mutate({ orgId: org.id, ...toAccept(id) });
  const create = () => leaveFor('NewOrganisation', { kind: side, currency, invitation: id });

  function nextStep() {
    if (acting) return { label: t('links.received.accept'), onPress: () => leaveFor('AcceptLink', { id }) };
    if (able.length === 1)
      return { label: t('links.received.asAdmin'), busy: select.isPending, onPress: () => enter(able[0]) };
    if (lacksCurrency)
      return { variant: 'secondary', label: t('links.received.createIn', { currency }), onPress: create };
    return orgs.length === 0 && { label: t('links.received.create'), onPress: create };
  }

  // The list of organisations says more, but on a phone it may lie below the fold.
  function whyNoAccept() {
    if (acting || able.length === 1 || orgs.length === 0) return null;
    if (able.length > 1) return { message: t('links.received.chooseOrg') };
    const message = lacksCurrency ? t('links.received.otherCurrency', { currency }) : t('links.received.linked');
    return { tone: 'warning', message };
  }

  const answer = { decline, next: nextStep(), notice: whyNoAccept() };
  const leadOf = ({ from }) => ({
    icon: 'link-outline',
    title: t('links.received.lead', { name: from }),
    message: t('links.received.offer', { context: side }),
  });

  return (
    <InvitationSheet query={query} leadOf={leadOf} answer={answer} onClose={onClose}>
      {({ products, sharing }) => (
        <>
          {side === 'distributor' && <ListedSkus products={products} />}
          <AcceptingOrganisations invitation={query.data} acting={acting} onEnter={enter} onCreate={create} />
          {sharing && <Sight side={side} sharing={sharing} />}
        </>
      )}
    </InvitationSheet>
  );
}
