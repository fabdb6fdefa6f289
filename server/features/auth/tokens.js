import { createHmac, subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';

const MOST_REMEMBERED = 20_000;

/** Everything that is done with the server's secret. */
export async function createTokens(secret) {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await subtle.importKey('raw', Buffer.from(secret), algorithm, false, ['sign', 'verify']);

  // Checking a signature waits for the threads that also encode photos, so a good one is checked once.
  const verified = new Map();
  async function verify(token, now) {
    try {
      const { payload } = await jwtVerify(token, key, { algorithms: ['HS256'], currentDate: now });
      if (verified.size >= MOST_REMEMBERED) verified.clear();
      verified.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }

  return {
    sign({ sessionId, personId, expiresAt, orgId, role }, now) {
      return new SignJWT({ sid: sessionId, orgId, role })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(personId)
        .setIssuedAt(now)
        .setExpirationTime(new Date(expiresAt))
        .sign(key);
    },

    /** What the token says, or null if it is altered, expired or no token at all. */
    async read(token, now) {
      const payload = verified.get(token) ?? (await verify(token, now));
      if (!payload || payload.exp * 1000 <= now) return null;
      return { sessionId: payload.sid, orgId: payload.orgId ?? null, role: payload.role ?? null };
    },

    // Keyed, because eight digits under a plain hash could be found from a stolen database in seconds.
    hash: (text) => createHmac('sha256', secret).update(`code:${text}`).digest('base64url'),
  };
}
