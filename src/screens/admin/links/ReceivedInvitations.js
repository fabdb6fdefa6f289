import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { useReceivedInvitations } from '../../../hooks/useLinks';
import { InvitationSheet } from './InvitationSheet';

/** The invitations to link that wait for the signed-in person. The screen's `invitation` param opens one. */
export function ReceivedInvitations() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openId = useRoute().params?.invitation;
  const open = (invitation) => navigation.setParams({ invitation });
  const invitations = useReceivedInvitations().data?.invitations ?? [];

  return (
    <>
      {invitations.length > 0 && (
        <Section title={t('links.received.section')}>
          {invitations.map(({ id, from, side }) => (
            <RowCard
              key={id}
              icon="mail-unread-outline"
              tone="warning"
              title={from}
              detail={t('links.received.detail', { context: side })}
              onPress={() => open(id)}
            />
          ))}
        </Section>
      )}
      {Boolean(openId) && <InvitationSheet id={openId} onClose={() => open(undefined)} />}
    </>
  );
}
