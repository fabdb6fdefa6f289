import { Avatar } from '../../../components/Avatar';
import { IconDisc } from '../../../components/IconDisc';
import { isMember } from '../../../hooks/useUsers';

export function UserAvatar({ user, size = 40 }) {
  if (user.state === 'active') return <Avatar name={user.name} size={size} />;
  return <IconDisc name={isMember(user) ? 'person-outline' : 'mail-outline'} tone="neutral" size={size} />;
}
