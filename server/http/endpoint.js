import { rm } from 'node:fs/promises';
import express from 'express';
import { Problem } from '../../domain/errors/index.js';
import { can, isPermission } from '../../domain/permissions.js';
import { parseInput } from '../../domain/schemas/common.js';
import { authenticate } from '../features/auth/service.js';
import { readJson } from './body.js';
import { Download } from './download.js';
import { createRateLimits } from './rateLimits.js';
import { receiveUpload } from './upload.js';

function guards(services, limits, permission) {
  if (permission === 'public') return [];
  if (permission === 'signingIn') return [limits.signIn];
  if (permission !== 'signedIn' && !isPermission(permission)) throw new Error(`Unknown permission: ${permission}`);

  async function authorise(request, response, next) {
    const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    const actor = await authenticate({ ...services, now: services.clock() }, token);
    response.locals.actor = actor;
    if (permission !== 'signedIn' && !can(actor.role, permission)) throw new Problem('forbidden');
    next();
  }
  return [authorise, limits.person];
}

function call({ handle, transaction = true }, method, ctx, input) {
  const work = () => handle(ctx, input);
  if (!transaction) return work();
  return method === 'GET' ? ctx.db.atomically(work) : ctx.db.write(work);
}

function responder(services, endpoint, method) {
  const upload = endpoint.uploadMegabytes && {
    folder: services.media.incomingDir,
    megabytes: endpoint.uploadMegabytes,
  };

  return async (request, response) => {
    const file = upload && (await receiveUpload(request, response, upload));
    try {
      const given = { ...(method === 'GET' ? request.query : request.body), ...request.params };
      const input = parseInput(endpoint.schema, given);
      const ctx = { ...services, now: services.clock(), actor: response.locals.actor };
      const result = await call(endpoint, method, ctx, file ? { ...input, file } : input);
      if (result instanceof Download) result.sendTo(response);
      else if (typeof result === 'string') response.type('json').send(result);
      else response.json(result ?? {});
    } finally {
      if (file) await rm(file.path, { force: true });
    }
  };
}

/**
 * Builds the API from endpoints, each with:
 * - `route`: such as 'POST /reports/:id/undo'.
 * - `permission`: one of domain/permissions.js, or 'public', 'signingIn' or 'signedIn', which need no role.
 * - `schema`: checks the path's parameters together with the query (GET) or the body.
 * - `handle(ctx, input)`: runs as one transaction, and returns the reply (an object, or JSON text) or a Download.
 * - `transaction: false`: for a handler that awaits, and so calls `db.write()` itself.
 * - `uploadMegabytes`: takes a multipart body, and adds `file` to the input.
 */
export function createApi(services, endpoints) {
  const router = express.Router();
  const limits = createRateLimits();

  router.use((request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  for (const endpoint of endpoints) {
    if (!endpoint.schema) throw new Error(`${endpoint.route} needs a schema`);
    const [method, path] = endpoint.route.split(' ');
    const checks = guards(services, limits, endpoint.permission);
    const takesJson = method !== 'GET' && !endpoint.uploadMegabytes;
    router[method.toLowerCase()](path, ...checks, takesJson ? readJson : [], responder(services, endpoint, method));
  }
  return router;
}
