import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { LIMITS } from '../../domain/limits.js';
import { endpoints } from '../../server/features/index.js';
import { anything, BAD_VALUES, ODD_DATES, sampler } from '../support/badValues.js';
import { addScene, asText, EXAMPLES } from '../support/examples/index.js';
import { placesIn, replaced } from '../support/examples/places.js';
import { shareServer } from '../support/quickServer.js';

const sample = sampler(Number(process.env.SEED ?? 1));

/** For each place in an input, every bad value that gets past the schema, and one of any kind. */
function changesTo(input, { route, schema, uploadMegabytes }) {
  const leftOut = Object.keys(schema.shape).filter((field) => !(field in input));
  const paths = [...placesIn(input).map(([path]) => path), ...leftOut.map((field) => [field])];

  return paths
    .filter((path) => path[0] !== 'file' && !path.slice(0, -1).includes('record'))
    .flatMap((path) => {
      const isText = path.length === 1 && (uploadMegabytes || route.startsWith('GET') || route.includes(`:${path}`));
      const passes = (value) => schema.safeParse(replaced(input, path, isText ? asText(value) : value)).success;
      // To a name or an id, a date is one more plain text. A page's cursor starts with one.
      const dates = passes('plain') && path[0] !== 'after' ? [] : ODD_DATES;
      const values = [...BAD_VALUES, ...dates, ...sample(anything, 2)];
      return [...new Set([...values.filter(passes), ...sample(fc.noBias(fc.constantFrom(...values)), 1)])].map(
        (value) => [path, value],
      );
    });
}

describe('generated bad input', () => {
  const shared = shareServer(async (server) => ({ scene: await addScene(server) }));

  async function assertAllReadable() {
    for (const { route, prepare } of EXAMPLES.filter((example) => example.route.startsWith('GET'))) {
      assert.equal((await (await prepare(shared.scene)).send()).status, 200, route);
    }
  }

  test('no value in any field of any route is a fault, or spoils what is read afterwards', async () => {
    const faults = [];
    for (const { route, prepare } of EXAMPLES) {
      let call = await prepare(shared.scene);
      for (const [path, value] of changesTo(
        call.whole,
        endpoints.find((endpoint) => endpoint.route === route),
      )) {
        const reply = await call.send(replaced(call.whole, path, value));
        await call.finish(reply);
        const isClear = reply.status === 200 || (reply.status < 500 && reply.body.error?.message);
        if (!isClear) faults.push(`${route} with ${path} of ${JSON.stringify(value)?.slice(0, 40)}`);
        if (reply.status === 200 && !route.startsWith('GET')) call = await prepare(shared.scene);
      }
      await call.finish(await call.send());
    }
    assert.deepEqual([...faults, ...shared.faults()], []);
    await assertAllReadable();
  });

  test('no value in a synced record is a fault, or spoils what the supervisor reads', async () => {
    const { agent, supervisor } = shared.scene;
    const { input } = await EXAMPLES.find(({ route }) => route === 'POST /sync').prepare(shared.scene);
    const records = input.records.flatMap((entry) =>
      placesIn(entry.record).flatMap(([path]) =>
        [...BAD_VALUES, ...ODD_DATES, ...sample(anything, 3)].map((value) => {
          const record = { ...entry.record, ...(entry.kind !== 'route' && { id: randomUUID() }) };
          return { ...entry, series: randomUUID(), notBefore: null, record: replaced(record, path, value) };
        }),
      ),
    );

    // An entry with a bad id has no result to carry its refusal, so that is the whole request's.
    const hasOwnId = ({ record }) => /^[\da-f-]{36}/.test(record.id?.length && record.id);
    const batches = records.filter((entry) => !hasOwnId(entry)).map((entry) => [entry]);
    for (const rest = records.filter(hasOwnId); rest.length > 0;) batches.push(rest.splice(0, LIMITS.syncRecords));
    for (const batch of batches) {
      const { status } = await agent.attempt.post('/sync', { records: batch });
      assert.ok(status === 200 || (status === 400 && batch.length === 1), JSON.stringify(batch[0]));
    }

    const { items } = await supervisor.get('/approvals/orders');
    assert.ok(items.length > 10);
    await supervisor.post('/orders/approve', { ids: items.map(({ id }) => id) });
    for (const { id } of items.filter((record) => !hasOwnId({ record }))) await agent.get(`/orders/${id}/document`);
    await agent.post('/sync');
    await assertAllReadable();
    assert.deepEqual(shared.faults(), []);
  });
});
