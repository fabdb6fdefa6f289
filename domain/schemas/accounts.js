import { z } from 'zod';
import { isTimeZone } from '../calendar.js';
import { problem } from '../errors/inputs.js';
import { ORG_KINDS, ROLES } from '../permissions.js';
import { email, id, line, seen } from './common.js';

export const codeRequest = z.object({
  email,
  codeChallenge: z.string().regex(/^[\w-]{43}$/),
  redirectUri: z.string().max(500),
  state: z.string().min(1).max(500),
});

export const codeAnswer = z.object({ requestId: id, code: z.string().trim().max(64) });

export const loginGrant = z.object({ code: z.string().max(200), codeVerifier: z.string().max(200) });

export const orgChoice = z.object({ orgId: id, role: z.enum(ROLES) });

export const newOrganisation = z.object({
  name: line(120),
  kind: z.enum(ORG_KINDS),
  timeZone: z.string().max(64).refine(isTimeZone, problem('time_zone')),
  currency: z
    .string()
    .toUpperCase()
    .refine((code) => /^[A-Z]{3}$/.test(code), problem('currency')),
});

export const organisationChange = newOrganisation.pick({ name: true, timeZone: true }).extend({ seen });

export const profile = z.object({ name: line(120) });

export const firstOrganisation = newOrganisation.extend({ founderName: profile.shape.name });

export const signOut = z.object({ everywhere: z.boolean().default(false) });
