import { useUserAction } from '../../../hooks/useUsers';
import { INVITATION_ROWS, ManageSection } from '../ManageSection';
import { UnsentWork } from './UnsentWork';

const { resend, withdraw, clear } = INVITATION_ROWS;

const ROWS_BY_STATE = {
  active: [{ texts: 'users.deactivate', icon: 'person-remove-outline', tone: 'danger', action: 'deactivate' }],
  deactivated: [{ texts: 'users.reactivate', icon: 'person-add-outline', action: 'reactivate' }],
  invited: [resend, withdraw],
  declined: [resend, clear],
  expired: [resend, clear],
};

export function UserActions({ user, isSelf, onGone }) {
  const words = { name: user.name ?? user.email, context: isSelf ? 'self' : undefined };
  return (
    <ManageSection
      rows={ROWS_BY_STATE[user.state]}
      words={words}
      warning={<UnsentWork user={user} />}
      write={useUserAction(user)}
      onGone={onGone}
    />
  );
}
