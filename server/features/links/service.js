export { acceptInvitation, recordInvitation } from './invitations.js';
