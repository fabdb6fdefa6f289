import { describeActor } from '../../server/features/accounts/service.js';
import { authenticate, openSession } from '../../server/features/auth/service.js';

/** Signs someone in without a code, and gives their `token` and `user` record. */
export async function signInWithoutCode(services, { email, orgId, role }) {
  const ctx = { ...services, now: services.clock() };
  const session = await ctx.db.write(() => openSession(ctx, email));
  const token = await ctx.tokens.sign({ ...session, orgId, role }, ctx.now);
  return { token, user: describeActor({ actor: await authenticate(ctx, token) }) };
}
