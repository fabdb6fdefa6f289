import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { z } from 'zod';
import { endpoints } from '../../server/features/index.js';
import { addScene, EXAMPLES } from '../support/examples/index.js';
import { fieldAt, placesIn, replaced } from '../support/examples/places.js';
import { PLACE } from '../support/examples/scene.js';
import { shareServer } from '../support/quickServer.js';
import { textOf } from '../support/walkReads.js';

const namesRecord = (field) => /^(ids?|\w+Ids?|visitedBy|historyOf|sku)$/.test(field);

// A sign-in request is nobody's yet, and a tax ID or a new product's SKU is only text.
const isExempt = (route, field) =>
  ['requestId', 'taxId'].includes(field) || (field === 'sku' && route.includes(' /products'));

// Everywhere else, an unknown id is not found.
const ANSWERED_OTHERWISE = {
  'the sender chooses it': /^POST \/(sync|photos|stock\/counts|purchase-orders) id$| receiptId$/,
  'a filter that matches nothing':
    /^GET .* (chainId|categoryId|agentIds?|visitedBy)$|^POST \/outlet-chains chainId|stock\/export| historyOf$/,
  'a pair that is not on offer is asked about again': /(matches|accept) (productId|ownProductId)$/,
  'passed over among many': /^POST \/orders\/approve ids$/,
  'an error of its own': /^PUT \/plans sku|hand-over outletIds/,
};

/** Every row, in any table, that holds one of `ids`. */
function rowsHolding(db, ids) {
  const tables = db.rows("SELECT name FROM sqlite_schema WHERE type = 'table'").flat();
  const wanted = new Set(ids);
  return tables.flatMap((table) => db.rows(`SELECT * FROM ${table}`).filter((row) => row.some((v) => wanted.has(v))));
}

const outcomeOf = ({ status, body }) => [status, body.error?.code, ...(body.results ?? []).map((r) => r.error?.code)];

function fieldsOf(schema) {
  const described = z.toJSONSchema(schema, { unrepresentable: 'any' });
  return placesIn(described).flatMap(([path]) => (path.at(-2) === 'properties' ? path.at(-1) : []));
}

describe('between tenants', () => {
  const shared = shareServer(async (server) => ({
    ours: await addScene(server),
    theirs: await addScene(server, { label: 'Zebra' }),
  }));

  async function send(example, change) {
    const call = await example.prepare(shared.ours);
    const reply = await call.send(change(call.whole));
    await call.finish(reply);
    return reply;
  }

  test('wherever an id is taken, another tenant’s is as good as one that does not exist', async () => {
    const { server, theirs } = shared;
    const tried = new Set();

    for (const example of EXAMPLES) {
      const { route } = example;
      const { person, whole: foreign } = await example.prepare(theirs);
      const places = placesIn(foreign).filter(
        ([path, value]) => typeof value === 'string' && namesRecord(fieldAt(path)) && !isExempt(route, fieldAt(path)),
      );
      const ids = places.map(([, id]) => id);
      const owners = [theirs.supplier.id, theirs.distributor.id, person.user?.orgId, person.user?.id];
      const links = route.includes('/link') ? ids : [];
      const theirRows = () => rowsHolding(server.db, [...owners, theirs.linkId, ...links]);
      const before = theirRows();

      const replies = [await send(example, (input) => input)];
      for (const [path, id] of places) {
        const reply = await send(example, (input) => replaced(input, path, id));
        const toUnknown = await send(example, (input) => replaced(input, path, randomUUID()));
        const place = `${route} ${fieldAt(path)}`;
        assert.deepEqual(outcomeOf(reply), outcomeOf(toUnknown), place);
        const isMissing = outcomeOf(reply).some((code) => ['not_found', 'parent_missing'].includes(code));
        assert.ok(isMissing || Object.values(ANSWERED_OTHERWISE).some((kind) => kind.test(place)), place);
        tried.add(place);
        replies.push(reply);
      }
      const allForeign = (input) => places.reduce((sent, [path, id]) => replaced(sent, path, id), input);
      if (places.length > 1) replies.push(await send(example, allForeign));

      for (const reply of replies) {
        const repeatsWhatWasSent = reply.body.error?.code === 'plan_sku';
        if (!repeatsWhatWasSent) assert.doesNotMatch(await textOf(reply), /zebra/i, route);
      }
      assert.deepEqual(theirRows(), before, route);
    }

    const taken = endpoints.flatMap(({ route, schema }) =>
      fieldsOf(schema).flatMap((field) => (namesRecord(field) && !isExempt(route, field) ? `${route} ${field}` : [])),
    );
    assert.deepEqual(
      taken.filter((place) => !tried.has(place)),
      [],
      'The examples need these ids',
    );
  });

  test('a link gives one admin no hold on the other’s catalogues, users or invitations', async () => {
    const { ours } = shared;
    let asked = 0;
    for (const { route, prepare } of EXAMPLES.filter((example) => example.route.includes('/:id'))) {
      const call = await prepare(ours);
      const side = [ours.admin, ours.supplier.admin].indexOf(call.person);
      if (side < 0 || call.input.id === ours.linkId || route.startsWith('PUT /links')) continue;
      assert.equal((await call.send(call.whole, [ours.supplier.admin, ours.admin][side])).status, 404, route);
      asked += 1;
    }
    assert.ok(asked > 30);
  });
});

describe('within one distributor', () => {
  const shared = shareServer(async (server) => ({ scene: await addScene(server) }));
  const WORK = ['visits', 'orders', 'order_lines', 'photos', 'route_plans', 'route_stops', 'agent_positions'];
  const allWork = () => WORK.map((table) => shared.server.db.rows(`SELECT * FROM ${table}`));

  test('a colleague’s photos, documents and routes are not found', async () => {
    const { scene } = shared;
    const refused = [];
    for (const { route, prepare } of EXAMPLES.filter((example) => !example.route.includes('/sync'))) {
      const { person, whole, send } = await prepare(scene);
      if (person !== scene.agent || !Object.keys(whole).some(namesRecord)) continue;
      const before = allWork();
      assert.equal((await send(whole, scene.colleague)).status, 404, route);
      assert.deepEqual(allWork(), before, route);
      refused.push(route);
    }
    const photos = ['POST /photos', 'GET /photos/:id', 'DELETE /photos/:id'];
    assert.deepEqual(refused, [...photos, 'GET /routes', 'GET /orders/:id/document']);
  });

  test('a draft is in none of the supervisor’s reads', async () => {
    const { scene } = shared;
    const id = await scene.order('draft');
    for (const { route, prepare } of EXAMPLES.filter((example) => example.route.startsWith('GET'))) {
      const { person, input, send } = await prepare(scene);
      if (person !== scene.supervisor) continue;
      assert.ok(!(await textOf(await send())).includes(id), route);
      if (input.id) assert.equal((await send({ id })).status, 404, route);
    }
  });

  test('sync neither changes nor shows a colleague’s route, visit, draft or position', async () => {
    const { scene } = shared;
    const { whole } = await EXAMPLES.find(({ route }) => route === 'POST /sync').prepare(scene);
    const [, route, visit, order, deletion, position] = whole.records;
    const own = replaced(visit, ['record'], { id: 'own', outletId: scene.outletId, status: 'planned' });
    await scene.colleague.post('/sync', { records: [{ ...own, series: 'own' }] });

    const draftId = deletion.record.id;
    const records = [
      ...[route, order, deletion, position],
      replaced(visit, ['record', 'id'], order.record.visitId),
      replaced(order, ['record'], { ...order.record, id: draftId, visitId: 'own' }),
    ];
    const before = allWork();
    const reply = await scene.colleague.post('/sync', { records, historyOf: [scene.outletId] });
    assert.deepEqual(allWork(), before);
    assert.deepEqual(
      reply.results.map(({ syncState, serverCopy }) => [syncState, serverCopy]),
      records.map(() => ['error', undefined]),
    );
    const { outlet, ...work } = reply.records;
    assert.ok(work.visit.some(({ mine }) => !mine));
    for (const hidden of [PLACE.lat, draftId, route.record.id, scene.photoId, 'Example reason']) {
      assert.ok(!JSON.stringify(work).includes(hidden), `${hidden} is shown`);
    }
  });
});
