import { z } from 'zod';
import { problem } from '../errors/inputs.js';
import { JOINING, splitAddresses } from '../invitations.js';
import { ROLES } from '../permissions.js';
import { profile } from './accounts.js';
import { byId, email, list, seen } from './common.js';

const roles = list(z.enum(ROLES), { max: ROLES.length }).refine((chosen) => chosen.length > 0, problem('roles'));

const emails = list(email, { min: 1, max: JOINING.addressesAtOnce });

const typedEmails = z
  .string()
  .trim()
  .min(1)
  .max(20_000)
  .transform(splitAddresses)
  .superRefine((entries, context) => {
    const text = entries.find((entry) => !email.safeParse(entry).success);
    if (text) context.addIssue({ code: 'custom', ...problem('email_in_list', { text: text.slice(0, 60) }, []) });
  });

export const newInvitations = z.object({ emails, roles });

/** The same as a form holds it, with the addresses as one text. */
export const typedInvitations = z.object({ emails: typedEmails.pipe(emails), roles });

export const roleChange = byId.extend({ roles, seen });

export const joining = byId.extend(profile.partial().shape);
