import { rateLimit } from 'express-rate-limit';
import { HOUR_MS, MINUTE_MS } from '../../domain/calendar.js';
import { Problem } from '../../domain/errors/index.js';
import { LIMITS } from '../../domain/limits.js';

function limiter(code, limit, options) {
  const handler = (request, response, next) => next(new Problem(code, { limit }));
  return rateLimit({ limit, handler, standardHeaders: true, legacyHeaders: false, validate: false, ...options });
}

export function createRateLimits() {
  return {
    signIn: limiter('too_many_sign_ins', LIMITS.signInRequestsPerHour, { windowMs: HOUR_MS }),
    person: limiter('too_many_requests', LIMITS.requestsPerMinute, {
      windowMs: MINUTE_MS,
      keyGenerator: (request, response) => response.locals.actor.personId,
    }),
  };
}
