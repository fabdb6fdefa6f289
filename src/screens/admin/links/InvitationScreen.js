import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { EmptyState } from '../../../components/EmptyState';
import { Lead } from '../../../components/Lead';
import { Loaded } from '../../../components/Loaded';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useFeedback } from '../../../context/FeedbackContext';
import { useSession } from '../../../context/SessionContext';
import { useDecline, useReceivedInvitation } from '../../../hooks/useLinks';
import { AcceptingOrganisations } from './AcceptingOrganisations';
import { Sight } from './Sight';

/** Where an invitation's mail leads. Whoever opens it may be in any role, or in no organisation at all. */
export function InvitationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orgId, role } = useSession();
  const { confirm, toast } = useFeedback();
  const { id } = route.params;
  const query = useReceivedInvitation(id);
  const decline = useDecline(id);
  const gone = query.error?.code === 'not_found';
  const acting = query.data?.orgs.find((org) => org.id === orgId && role === 'admin');

  function onDeclined() {
    toast(t('links.received.declined'));
    navigation.goBack();
  }

  async function askToDecline() {
    const title = t('links.received.declineTitle');
    const message = t('links.received.declineMessage', { name: query.data.from });
    if (await confirm({ title, message, tone: 'danger', confirmLabel: t('links.received.decline') })) {
      decline.mutate(undefined, { onSuccess: onDeclined });
    }
  }

  const footer = query.data && !gone && (
    <Row gap="md">
      <Column grow>
        <Button
          variant="dangerQuiet"
          label={t('links.received.decline')}
          busy={decline.isPending}
          onPress={askToDecline}
        />
      </Column>
      {acting && !acting.obstacle && (
        <Column grow={2}>
          <Button label={t('links.received.accept')} onPress={() => navigation.navigate('AcceptLink', { id })} />
        </Column>
      )}
    </Row>
  );

  return (
    <Screen back title={t('links.received.title')} width="form" footer={footer}>
      {gone ? (
        <EmptyState
          icon="mail-open-outline"
          tone="neutral"
          title={t('links.received.goneTitle')}
          message={t('links.received.goneMessage')}
          action={{ label: t('actions.close'), onPress: navigation.goBack }}
        />
      ) : (
        <Loaded query={query}>
          {(invitation) => (
            <>
              <Card>
                <Lead
                  icon="link-outline"
                  title={t('links.received.lead', { name: invitation.from })}
                  message={t('links.received.offer', { context: invitation.side })}
                />
                <Text variant="small" color="secondary" align="center">
                  {t('links.received.from', { name: invitation.inviterName, email: invitation.inviterEmail })}
                </Text>
              </Card>
              <AcceptingOrganisations invitation={invitation} acting={acting} />
              {invitation.sharing && <Sight side={invitation.side} sharing={invitation.sharing} />}
            </>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
