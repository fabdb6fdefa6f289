import { useSession } from '../context/SessionContext';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

const INLINE = { inline: true };

/** A write whose reply may hold the token for a new place to work, which the app then opens. */
function useMovingWrite(send, options) {
  const { adopt } = useSession();
  return useWrite(async (api, input) => {
    const { token } = await send(api, input);
    if (token) await adopt(token);
  }, options);
}

/** Whether an entry of the list of users has joined. The others are invitations. */
export const isMember = ({ state }) => state === 'active' || state === 'deactivated';

const pathOf = (user) => `/${isMember(user) ? 'users' : 'invitations'}/${user.id}`;

export const useUsers = () => useRead('/users');

export const useInviteUsers = () => useWrite((api, invitations) => api.post('/invitations', invitations), INLINE);

export const useChangeRoles = (user) =>
  useMovingWrite((api, roles) => api.put(`${pathOf(user)}/roles`, { roles, seen: user }), INLINE);

/** Takes 'deactivate' or 'reactivate' for a member, and 'resend' or 'withdraw' for an invitation. */
export const useUserAction = (user) => useMovingWrite((api, action) => api.post(`${pathOf(user)}/${action}`));

export const useJoinInvitations = () => useRead('/join-invitations');

export const useJoinInvitation = (id) => useRead(`/join-invitations/${encodeURIComponent(id)}`);

export const useJoin = (id) =>
  useMovingWrite((api, profile) => api.post(`/join-invitations/${id}/accept`, profile), INLINE);

export const useDeclineToJoin = (id) => useWrite((api) => api.post(`/join-invitations/${id}/decline`), INLINE);
