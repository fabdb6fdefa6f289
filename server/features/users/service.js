export { recordJoinInvitation } from './invitations.js';
export { deactivateUser, listUsers } from './members.js';
