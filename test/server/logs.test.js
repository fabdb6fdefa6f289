import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { codeIn } from '../support/client.js';
import { addScene, EXAMPLES } from '../support/examples/index.js';
import { PLACE } from '../support/examples/scene.js';
import { shareServer } from '../support/quickServer.js';

const START_OF_ANY_TOKEN = 'eyJ';

describe('the log', () => {
  const shared = shareServer(async (server) => ({ scene: await addScene(server, { label: 'Zebra' }) }));

  test('holds no token, code, position or name, whether a route works, refuses or fails', async (t) => {
    const { server, scene, logged } = shared;
    const secrets = [START_OF_ANY_TOKEN, PLACE.lat, PLACE.lng, 'Zebra', '@example.com'];
    async function whileFailing(object, methods, work) {
      for (const method of methods) t.mock.method(object, method, () => assert.fail('Out of order'));
      await work();
      t.mock.reset();
    }

    for (const { route, prepare } of EXAMPLES) {
      const { person, whole, send, finish } = await prepare(scene);
      const [method, path] = route.split(' ');
      if (route.includes('/auth/')) secrets.push(...[whole.code, whole.codeVerifier].filter(Boolean));

      const cutShort = method === 'GET' ? undefined : JSON.stringify(whole).slice(0, -1);
      const address = `${path}?token=${person.token}&lat=${PLACE.lat}`;
      await person.attempt.send(method, address, cutShort, { 'Content-Type': 'application/json' });
      await whileFailing(server.db, ['write', 'atomically'], () => send(whole));
      await finish(await send(whole));
    }
    const asking = await EXAMPLES.find(({ route }) => route === 'POST /auth/code').prepare(scene);
    await whileFailing(server.mail, ['send'], async () => {
      await asking.send();
      secrets.push(codeIn(server.mail.send.mock.calls[0].arguments[0]));
    });

    const log = logged.join('');
    for (const { route } of EXAMPLES) assert.ok(log.includes(`"route":"${route.split(' ')[1]}"`), route);
    assert.ok(shared.faults().length > EXAMPLES.length / 2);
    assert.deepEqual(
      secrets.filter((secret) => log.includes(secret)),
      [],
    );
  });
});
