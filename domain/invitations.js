import { DAY_MS, MINUTE_MS } from './calendar.js';
import { Problem } from './errors/index.js';

const RESEND_MINUTES = 5;

/** The limits of invitations to join. Mails are counted for each sender. */
export const JOINING = { addressesAtOnce: 50, mailsPerHour: 200, mailsPerAddress: 3, validDays: 14 };

/** Refuses to mail an invitation, to join or to link, that was mailed a moment ago. */
export function checkResendWait({ sentAt }, now) {
  if (now - new Date(sentAt) < RESEND_MINUTES * MINUTE_MS) {
    throw new Problem('invitation_just_sent', { minutes: RESEND_MINUTES });
  }
}

/** Only an invitation that is 'invited' can be answered. It lapses with its sender, who could else let themselves back in. */
export function joinState({ sentAt, declinedAt, inviterActive }, now) {
  if (declinedAt) return 'declined';
  return inviterActive && now - new Date(sentAt) < JOINING.validDays * DAY_MS ? 'invited' : 'expired';
}

// "Ana Silva <ana@sol.example>" from a mail program, or a name and an address from a sheet's neighbouring cells.
const NAME_BEFORE_BRACKET = /(^|[,;])(\s*"[^"]*"\s*|[^<>@,;]*)</g;
const cellsWithAddresses = (line) =>
  line.includes('@') ? line.split('\t').filter((cell) => cell.includes('@')) : [line];

/** The entries of a typed or pasted list of addresses. What is no address stays in, so that it can be named. */
export function splitAddresses(text) {
  const cells = text.split('\n').flatMap(cellsWithAddresses);
  return cells.flatMap((cell) => cell.replace(NAME_BEFORE_BRACKET, ',').split(/[\s,;<>]+/)).filter(Boolean);
}
