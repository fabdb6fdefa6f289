import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { useReceivedInvitations } from '../../../hooks/useLinks';

/** The invitations to link that wait for the signed-in person, if there are any. */
export function ReceivedInvitations() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invitations = useReceivedInvitations().data?.invitations ?? [];
  if (invitations.length === 0) return null;

  return (
    <Section title={t('links.received.section')}>
      {invitations.map(({ id, from, side }) => (
        <RowCard
          key={id}
          icon="mail-unread-outline"
          tone="warning"
          title={from}
          detail={t('links.received.detail', { context: side })}
          onPress={() => navigation.navigate('LinkInvitation', { id })}
        />
      ))}
    </Section>
  );
}
