import { JOINING } from '../../../domain/invitations.js';
import { letter } from '../../adapters/letter.js';

const inWords = new Intl.ListFormat('en-GB');

export function joinLetter({ publicUrl }, { id, email, roles, orgName, inviterName, inviterEmail }) {
  return letter({
    to: email,
    subject: `${orgName} invites you to join on Shelfward`,
    title: `Join ${orgName}`,
    body: `${inviterName} (${inviterEmail}) invites you to work with ${orgName} on Shelfward, as ${inWords.format(roles)}.`,
    action: { label: 'See the invitation', url: `${publicUrl}/account?join=${id}` },
    footnote:
      `Sign in as ${email}. You need no password. The invitation is open for ${JOINING.validDays} days, ` +
      'and nothing is shared until you accept.',
  });
}
