import { randomBytes } from 'node:crypto';
import express from 'express';
import sharp from 'sharp';
import { createFaultSwitch } from '../../dev/server/faultSwitch.js';
import { IN_MEMORY } from '../../dev/server/inMemory.js';
import { createApi } from '../../src/services/api/client.js';
import { openFieldStore } from '../../src/services/store/fieldStore.js';
import { createSyncEngine } from '../../src/services/sync/engine.js';
import { createDatabases } from './deviceDatabases.js';
import { SHOP } from './fieldTrade.js';
import { serverFor } from './server.js';

export const JPEG = await sharp({ create: { width: 16, height: 12, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

// Packing thousands of small replies only slows a run down.
function unpacked(request, response, next) {
  delete request.headers['accept-encoding'];
  next();
}

/** The real server on a database in memory, behind its `faults` switch. */
export async function faultyServerFor(t, options) {
  const faults = createFaultSwitch({ silenceMs: 0 });
  const wrap = (app) => express().use('/api', unpacked, faults.middleware).use(app);
  return { ...(await serverFor(t, { wrap, storage: IN_MEMORY, ...options })), faults };
}

function photosInMemory() {
  const files = new Map();
  return {
    files,
    keep: async (id, bytes) => files.set(`${id}.jpg`, new File([bytes], 'photo.jpg')) && `${id}.jpg`,
    part: async (path) => files.get(path) ?? null,
    remove: async (path) => files.delete(path),
  };
}

/** The app's own store, sync and API client for `agent`, with no screens and no timers: it syncs when told to. */
async function openPhone(server, agent, { clockErrorMs = 0, photoFiles = photosInMemory() } = {}) {
  const databases = createDatabases();
  const clock = () => new Date(server.services.clock().getTime() + phone.clockErrorMs);
  const now = () => clock().toISOString();

  async function start({ url } = server, { token, user } = agent) {
    const client = createApi({ apiUrl: `${url}/api`, token });
    const recorded =
      (method) =>
      (...input) => {
        phone.calls.push(() => client[method](...input));
        return Promise.allSettled([client[method](...input), phone.duringCall?.()]).then(([call, during]) => {
          if (during.reason) phone.mistake = during.reason;
          if (call.reason) throw call.reason;
          return (phone.lastReply = call.value);
        });
      };
    const api = { post: recorded('post'), upload: recorded('upload'), delete: recorded('delete') };
    const sqlite = await databases.open('agent.db');
    const store = await openFieldStore({ sqlite, photoFiles, agentId: user.id, randomBytes, clock });
    const { sync, wantHistory, stop } = createSyncEngine({ store, api });
    return Object.assign(phone, store, { sqlite, sync, wantHistory, stop });
  }

  async function add(kind, fields) {
    const id = fields.id ?? phone.newId();
    await phone.save(kind, { id, ...fields });
    return id;
  }

  const phone = {
    clockErrorMs,
    /** Each call that it has made, as a function that makes it again. */
    calls: [],
    /** The app is killed and opened again, optionally against another `server` and `agent` client. */
    async restart(...elsewhere) {
      phone.stop();
      await phone.sqlite.closeAsync();
      await start(...elsewhere);
    },
    now,
    all: (kind) => phone.memory.table(kind).all(),
    stateOf: (kind, id) => phone.get(kind, id).syncState,
    addOutlet: (fields) => add('outlet', { ...SHOP, ...fields }),
    checkIn: (outletId, fields) =>
      add('visit', {
        outletId,
        status: 'inProgress',
        checkInAt: now(),
        checkInLat: SHOP.lat,
        checkInLng: SHOP.lng,
        ...fields,
      }),
    checkOut: (id, fields) => phone.save('visit', { id, status: 'done', checkOutAt: now(), ...fields }),
    order: (visitId, lines, state = 'submitted') => add('order', { visitId, lines, state }),
    locate: (visitId, place) => add('position', { visitId, ...place, at: now() }),
    async photograph(visitId, categoryId) {
      const id = phone.newId();
      return add('photo', { id, visitId, categoryId, takenAt: now(), localUri: await photoFiles.keep(id, JPEG) });
    },
  };
  return start();
}

export async function syncedPhone(...input) {
  const phone = await openPhone(...input);
  const failure = await phone.sync();
  if (failure) throw failure;
  return phone;
}
