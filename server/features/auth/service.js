import { createHash, randomBytes, randomInt, randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/calendar.js';
import { found, Problem } from '../../../domain/errors/index.js';
import { SIGN_IN } from '../../../domain/signIn.js';
import { letter } from '../../adapters/letter.js';
import { ensurePerson, findMembership } from '../accounts/service.js';
import * as queries from './queries.js';

const after = (now, milliseconds) => new Date(now.getTime() + milliseconds).toISOString();

const codeLetter = (to, code) =>
  letter({
    to,
    code,
    subject: 'Your Shelfward sign-in code',
    title: 'Your sign-in code',
    body: `Enter this code on the sign-in page. It works once, for ${SIGN_IN.codeMinutes} minutes.`,
    footnote: 'If you did not ask for it, ignore this mail. Never pass the code on.',
  });

export async function requestCode({ db, mail, tokens, now, publicUrl }, request) {
  const allowed = [publicUrl + SIGN_IN.browserRedirectPath, SIGN_IN.phoneRedirectUri];
  if (!allowed.includes(request.redirectUri)) throw new Problem('redirect_not_allowed');

  const id = randomUUID();
  const code = String(randomInt(10 ** SIGN_IN.codeDigits)).padStart(SIGN_IN.codeDigits, '0');
  await db.write(() => {
    queries.deleteRequestsBefore(db, after(now, -HOUR_MS));
    const limit = SIGN_IN.codesPerHour;
    if (queries.countRequests(db, request.email) >= limit) throw new Problem('too_many_codes', { limit });
    queries.insertRequest(db, {
      ...request,
      id,
      codeHash: tokens.hash(id + code),
      createdAt: now.toISOString(),
      expiresAt: after(now, SIGN_IN.codeMinutes * MINUTE_MS),
    });
  });

  try {
    await mail.send(codeLetter(request.email, code));
  } catch (error) {
    // A code that never left must not use up one of the hour's five.
    await db.write(() => queries.deleteRequest(db, id));
    throw error;
  }
  return { requestId: id };
}

export async function verifyCode({ db, tokens, now }, { requestId: id, code }) {
  const grant = randomBytes(32).toString('base64url');
  // A refusal is thrown after the commit, so that a wrong try stays counted.
  const { request, refusal } = await db.write(() => {
    const open = queries.spendTry(db, { id, maxTries: SIGN_IN.triesPerCode, now: now.toISOString() });
    if (!open) return { refusal: 'code_expired' };
    if (open.codeHash !== tokens.hash(id + code)) {
      return { refusal: open.tries < SIGN_IN.triesPerCode ? 'code_wrong' : 'code_expired' };
    }
    const expiresAt = after(now, SIGN_IN.grantMinutes * MINUTE_MS);
    queries.replaceCodeWithGrant(db, { id, grantHash: tokens.hash(grant), expiresAt });
    return { request: open };
  });
  if (refusal) throw new Problem(refusal);
  return { redirectTo: `${request.redirectUri}?${new URLSearchParams({ code: grant, state: request.state })}` };
}

/** Opens a session for someone who has proved that `email` is theirs. */
export function openSession(ctx, email) {
  const session = {
    sessionId: randomUUID(),
    personId: ensurePerson(ctx, email).id,
    createdAt: ctx.now.toISOString(),
    expiresAt: after(ctx.now, SIGN_IN.tokenDays * DAY_MS),
  };
  queries.insertSession(ctx.db, session);
  return session;
}

export async function logIn(ctx, { code, codeVerifier }) {
  const { db, tokens, now } = ctx;
  const challenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const session = await db.write(() => {
    const grant = queries.spendGrant(db, { grantHash: tokens.hash(code), now: now.toISOString() });
    return grant?.codeChallenge === challenge ? openSession(ctx, grant.email) : null;
  });
  if (!session) throw new Problem('unauthenticated');
  return { token: await tokens.sign(session, now) };
}

export async function selectOrg({ db, tokens, now, actor }, choice) {
  found(findMembership(db, { personId: actor.personId, ...choice }));
  return { token: await tokens.sign({ ...actor, ...choice }, now) };
}

export function logOut({ db, actor }, { everywhere }) {
  if (everywhere) queries.deleteSessionsOf(db, actor.personId);
  else queries.deleteSession(db, actor.sessionId);
}

/** Who is asking: `{personId, email, name, orgId, role, org}`, from the live session and membership. */
export async function authenticate({ db, tokens, now }, token) {
  const claims = token && (await tokens.read(token, now));
  const session = claims && queries.findSession(db, claims.sessionId);
  if (!session) throw new Problem('unauthenticated');

  const actor = { ...session, orgId: claims.orgId, role: claims.role };
  const org = actor.orgId && findMembership(db, actor);
  if (actor.orgId && !org) throw new Problem('unauthenticated');
  return { ...actor, org };
}
