import { useTranslation } from 'react-i18next';
import { profile } from '../../../domain/schemas/accounts';
import { FormField } from '../../components/FormField';
import { RowCard } from '../../components/RowCard';
import { useFormWithName } from '../../hooks/useFormWithName';
import { useDeclineToJoin, useJoin, useJoinInvitation } from '../../hooks/useUsers';
import { InvitationSheet } from './InvitationSheet';
import { ROLE_ICONS } from './MembershipList';

/** An invitation to join. It asks for the person's name, which for a newcomer is only a guess from their address. */
export function JoinInvitation({ id, onClose }) {
  const { t } = useTranslation();
  const join = useJoin(id);
  const decline = useDeclineToJoin(id);
  const form = useFormWithName(profile, 'name');
  const accept = form.handleSubmit((values) => join.mutate(values));
  const next = { label: t('account.join.accept'), busy: join.isPending, onPress: accept };
  const leadOf = ({ from }) => ({
    icon: 'people-outline',
    title: t('account.join.lead', { name: from }),
    message: t('account.join.offer'),
  });

  return (
    <InvitationSheet
      query={useJoinInvitation(id)}
      leadOf={leadOf}
      answer={{ decline, next, error: join.error }}
      onClose={onClose}
    >
      {({ roles }) => (
        <>
          {roles.map((role) => (
            <RowCard key={role} icon={ROLE_ICONS[role]} title={t(`roles.${role}`)} detail={t(`users.roles.${role}`)} />
          ))}
          <FormField
            form={form}
            name="name"
            label={t('account.yourName')}
            hint={t('account.join.nameHint')}
            autoComplete="name"
          />
        </>
      )}
    </InvitationSheet>
  );
}
