import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { promisify } from 'node:util';
import { can, ROLES } from '../../domain/permissions.js';
import { endpoints } from '../../server/features/index.js';
import { codeIn } from '../support/client.js';
import { addScene, EXAMPLES } from '../support/examples/index.js';
import { settingsFor, startProduction } from '../support/production.js';
import { shareServer } from '../support/quickServer.js';
import { temporaryFolder } from '../support/server.js';

const PAGE = readFileSync(new URL('../../docs/api.md', import.meta.url), 'utf8');
const blockOf = (language) => PAGE.split(`\`\`\`${language}`)[1].split('```')[0].trim();

const ROWS = PAGE.match(/^\| `[A-Z]+ \/.*/gm).map((line) => {
  const [, route, who, takes, gives] = line.split('|').map((cell) => cell.trim());
  return { route: route.slice(1, -1), who, takes, gives };
});

const AUDIENCES = { public: 'anyone', signingIn: 'anyone', signedIn: 'signed in', member: 'member' };

function describeEndpoint({ route, permission, schema, uploadMegabytes }) {
  const fields = Object.entries(schema.shape)
    .filter(([name]) => !route.includes(`:${name}`))
    .map(([name, field]) => (field.safeParse(undefined).success ? `${name}?` : name));
  const who = AUDIENCES[permission] ?? ROLES.filter((role) => can(role, permission)).join(', ');
  return { route, who, takes: [...fields, ...(uploadMegabytes ? ['file'] : [])].join(', ') };
}

describe('docs/api.md', () => {
  const shared = shareServer(async (server) => ({ scene: await addScene(server) }));

  test('lists exactly the registered routes, with their roles and inputs', () => {
    const linesOf = (rows) => rows.map(({ route, who, takes }) => `${route} | ${who} | ${takes}`).sort();
    assert.deepEqual(linesOf(ROWS), linesOf(endpoints.map(describeEndpoint)));
  });

  test('names only fields that the replies have', async () => {
    for (const { route, gives } of ROWS.filter((row) => row.gives.includes('`'))) {
      const call = await EXAMPLES.find((example) => example.route === route).prepare(shared.scene);
      const reply = await call.send();
      await call.finish(reply);
      for (const [, field] of gives.matchAll(/`(\w+)`/g)) assert.ok(field in reply.body, `${route} gives no ${field}`);
    }
  });

  test('has a script that signs in to production and publishes a report', async (t) => {
    const folder = temporaryFolder();
    const server = await startProduction({ dataDir: path.join(folder, 'data') });
    t.after(() => server.stop().then(() => rmSync(folder, { recursive: true })));
    const email = 'ana@example.com';
    const person = await server.signIn(email);
    await person.post('/orgs', { name: 'Sol', kind: 'supplier', timeZone: 'UTC', currency: 'EUR' });
    writeFileSync(path.join(folder, 'publish.mjs'), blockOf('js'));
    writeFileSync(path.join(folder, 'march.csv'), blockOf('csv'));

    const options = { cwd: folder, env: { NODE_EXTRA_CA_CERTS: settingsFor({}).TLS_CERT_FILE } };
    const run = promisify(execFile)(
      process.execPath,
      ['publish.mjs', server.url, email, 'North', 'march.csv'],
      options,
    );
    run.child.stdout.once('data', () => run.child.stdin.end(`${codeIn(server.mail.lastTo(email))}\n`));
    assert.equal((await run).stdout, `Code from the mail: ${blockOf('console').split('\n').at(-1)}\n`);
  });
});
