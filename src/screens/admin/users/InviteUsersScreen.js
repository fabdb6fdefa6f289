import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { JOINING, splitAddresses } from '../../../../domain/invitations';
import { typedInvitations } from '../../../../domain/schemas/users';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FormField } from '../../../components/FormField';
import { Loaded } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useFeedback } from '../../../context/FeedbackContext';
import { useMe } from '../../../hooks/useAccount';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useUnsavedGuard } from '../../../hooks/useUnsavedGuard';
import { useInviteUsers } from '../../../hooks/useUsers';
import { errorText } from '../../../utils/errorText';
import { RoleChoices } from './RoleChoices';

export function InviteUsersScreen() {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const me = useMe();
  const invite = useInviteUsers();
  const form = useSchemaForm(typedInvitations, { emails: '', roles: [] });
  const typed = useWatch({ control: form.control, name: 'emails' });
  const count = new Set(splitAddresses(typed.toLowerCase())).size;
  const leave = useUnsavedGuard(count > 0);
  const refusals = invite.data?.refused.map(({ error }) => errorText(t, error)) ?? [];

  function onSuccess({ invited, refused }) {
    if (invited.length > 0) toast(t('users.invite.sent', { count: invited.length, email: invited[0] }));
    if (refused.length > 0) form.setValue('emails', refused.map(({ email }) => email).join('\n'));
    else leave();
  }

  const footer = (
    <>
      <ErrorNotice error={invite.error} />
      <Button
        label={t('users.invite.submit', { count: count || 1 })}
        busy={invite.isPending}
        onPress={form.handleSubmit((invitations) => invite.mutate(invitations, { onSuccess }))}
      />
    </>
  );

  return (
    <Screen back title={t('users.invite.title')} width="form" footer={me.data && footer}>
      <Loaded query={me}>
        {({ org }) => (
          <Column gap="gutter">
            <FormField
              form={form}
              name="emails"
              label={t('users.invite.emails')}
              hint={t('users.invite.emailsHint', JOINING)}
              multiline
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
            />
            {refusals.length > 0 && (
              <Notice
                tone="warning"
                title={t('users.invite.refused', { count: refusals.length })}
                message={refusals.join('\n')}
              />
            )}
            <FormField form={form} name="roles" as={RoleChoices} kind={org.kind} />
          </Column>
        )}
      </Loaded>
    </Screen>
  );
}
