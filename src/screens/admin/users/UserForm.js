import { useTranslation } from 'react-i18next';
import { roleChange } from '../../../../domain/schemas/users';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Column } from '../../../components/Column';
import { FormField } from '../../../components/FormField';
import { Loaded } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useFeedback } from '../../../context/FeedbackContext';
import { useSession } from '../../../context/SessionContext';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useUnsavedGuard } from '../../../hooks/useUnsavedGuard';
import { isMember, useChangeRoles } from '../../../hooks/useUsers';
import { RoleChoices } from './RoleChoices';
import { UnsentWork } from './UnsentWork';
import { UserActions } from './UserActions';
import { UserCard } from './UserCard';
import { rolesText } from './wording';

const isAdmin = ({ state, roles }) => state === 'active' && roles.includes('admin');

export function UserForm({ user, query }) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const isSelf = useSession().personId === user.id;
  const change = useChangeRoles(user);
  const form = useSchemaForm(roleChange, { id: user.id, roles: user.roles });
  const { isDirty } = form.formState;
  const onlyAdmin = isSelf && query.data.users.filter(isAdmin).length === 1;
  const leave = useUnsavedGuard(isDirty);

  // Asks only where someone would lose the place in which they may be working now.
  function mayDrop(dropped) {
    if (isSelf ? !dropped.includes('admin') : dropped.length === 0 || user.state !== 'active') return true;
    const words = { name: user.name, roles: rolesText(t, dropped), context: isSelf ? 'self' : undefined };
    return confirm({
      tone: 'danger',
      title: t('users.dropRole.title', words),
      message: t('users.dropRole.message', words),
      confirmLabel: t('users.dropRole.confirm'),
      children: dropped.includes('agent') && <UnsentWork user={user} />,
    });
  }

  const save = form.handleSubmit(async (values) => {
    function onSuccess() {
      form.reset(values);
      toast(t('users.roles.saved'));
    }
    const dropped = user.roles.filter((role) => !values.roles.includes(role));
    if (await mayDrop(dropped)) change.mutate(values.roles, { onSuccess });
  });

  const footer = isDirty && (
    <>
      <ErrorNotice error={change.error} />
      <Button label={t('users.roles.save')} busy={change.isPending} onPress={save} />
    </>
  );

  return (
    <Screen back title={t(isMember(user) ? 'users.user' : 'users.invitation')} width="form" footer={footer}>
      <Loaded query={query}>
        {({ kind }) => (
          <Column gap="lg">
            <UserCard user={user} />
            <FormField form={form} name="roles" as={RoleChoices} kind={kind} fixed={onlyAdmin && 'admin'} />
            {onlyAdmin ? (
              <Notice message={t('users.onlyAdmin')} />
            ) : (
              <UserActions user={user} isSelf={isSelf} onGone={leave} />
            )}
          </Column>
        )}
      </Loaded>
    </Screen>
  );
}
