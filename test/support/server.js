import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { addMember, addOrganisation } from '../../dev/sample/actors.js';
import { createMailbox } from '../../dev/server/mailbox.js';
import { signInWithoutCode } from '../../dev/server/signInStandIn.js';
import { FOUNDER_ROLE } from '../../domain/permissions.js';
import { createApp } from '../../server/app.js';
import { openServices } from '../../server/services.js';
import { createClient } from './client.js';

export const temporaryFolder = () => mkdtempSync(path.join(tmpdir(), 'shelfward-'));

/**
 * The real server on loopback, with its own data folder, a mailbox, and a clock that starts at `now` and can be moved.
 * The people it makes are API clients that also carry their `user` record and a `ctx` for calling services directly.
 */
export async function startServer({
  now,
  browserApp,
  wrap = (app) => app,
  dataDir = temporaryFolder(),
  storage,
  transport,
} = {}) {
  let clockOffset = 0;
  const clock = () => new Date(Date.now() + clockOffset);
  function setNow(instant) {
    clockOffset = new Date(instant) - Date.now();
  }
  if (now) setNow(now);

  const listener = createServer({ keepAliveTimeout: 120_000 }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;
  const settings = { dataDir, publicUrl: url, tokenSecret: randomBytes(32).toString('hex') };
  const services = await openServices({
    settings,
    mail: createMailbox(),
    clock,
    log: pino({ level: 'error' }),
    ...storage,
  });
  listener.on('request', wrap(createApp(services, { browserApp }), services));

  let people = 0;
  const newEmail = (role) => `${role}${(people += 1)}@example.com`;

  async function signIn(makeCtx) {
    const { actor } = await services.db.write(() => makeCtx({ ...services, now: clock() }));
    const { token, user } = await signInWithoutCode(services, actor);
    return {
      ...createClient(url, token, transport),
      user,
      get ctx() {
        return { ...services, actor, now: clock() };
      },
    };
  }

  async function addOrg(kind, { name = `Test ${kind}`, email = newEmail('founder'), ...details } = {}) {
    const org = { kind, name, email, timeZone: 'UTC', currency: 'USD', ...details };
    const admin = await signIn((ctx) => addOrganisation(ctx, org));
    const { orgId } = admin.user;
    const member = (role, address = newEmail(role)) => signIn((ctx) => addMember(ctx, { orgId, role, email: address }));
    return { id: orgId, name, admin, [FOUNDER_ROLE[kind]]: await member(FOUNDER_ROLE[kind], email), addMember: member };
  }

  return {
    url,
    dataDir,
    services,
    db: services.db,
    mail: services.mail,
    anonymous: createClient(url, undefined, transport),
    setNow,
    /** Gives `{id, name, admin, analyst, addMember(role)}`. */
    addSupplier: (details) => addOrg('supplier', details),
    /** Gives `{id, name, admin, supervisor, addMember(role)}`. */
    addDistributor: (details) => addOrg('distributor', details),
    async stop({ keepData = false } = {}) {
      listener.close();
      listener.closeAllConnections();
      await services.close();
      if (!keepData) rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

/** A server that stops when the node:test test `t` ends. */
export async function serverFor(t, options) {
  const server = await startServer(options);
  t.after(() => server.stop());
  return server;
}
