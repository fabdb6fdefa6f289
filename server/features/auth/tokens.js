import { createHmac, subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';

/** Everything that is done with the server's secret. */
export async function createTokens(secret) {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await subtle.importKey('raw', Buffer.from(secret), algorithm, false, ['sign', 'verify']);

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
      try {
        const { payload } = await jwtVerify(token, key, { algorithms: ['HS256'], currentDate: now });
        return { sessionId: payload.sid, orgId: payload.orgId ?? null, role: payload.role ?? null };
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },

    // Keyed, because eight digits under a plain hash could be found from a stolen database in seconds.
    hash: (text) => createHmac('sha256', secret).update(`code:${text}`).digest('base64url'),
  };
}
