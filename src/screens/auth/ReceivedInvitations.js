import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/RowCard';
import { Section } from '../../components/Section';
import { useWaitingInvitations } from '../../hooks/useAccount';
import { LinkInvitation } from '../admin/links/LinkInvitation';
import { rolesText } from '../admin/users/wording';
import { JoinInvitation } from './JoinInvitation';

/** The invitations that wait for the signed-in person. The screen's `join` param opens one to join, `invitation` one to link. */
export function ReceivedInvitations() {
  const { t } = useTranslation();
  const { setParams } = useNavigation();
  const { join, invitation } = useRoute().params ?? {};
  const waiting = useWaitingInvitations();
  const close = () => setParams({ join: undefined, invitation: undefined });

  return (
    <>
      {waiting.length > 0 && (
        <Section title={t('account.invitation.section')}>
          {waiting.map(({ id, from, roles, side }) => (
            <RowCard
              key={id}
              icon="mail-unread-outline"
              tone="warning"
              title={from}
              detail={
                roles
                  ? t('account.join.detail', { roles: rolesText(t, roles) })
                  : t('links.received.detail', { context: side })
              }
              onPress={() => setParams(roles ? { join: id } : { invitation: id })}
            />
          ))}
        </Section>
      )}
      {Boolean(join) && <JoinInvitation id={join} onClose={close} />}
      {Boolean(invitation) && <LinkInvitation id={invitation} onClose={close} />}
    </>
  );
}
