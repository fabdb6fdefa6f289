export { recordAcceptance } from './answers.js';
export { recordInvitation } from './invitations.js';
