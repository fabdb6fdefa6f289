import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { test } from 'node:test';
import { codeIn } from '../support/client.js';
import { spawnMain, startProduction } from '../support/production.js';
import { temporaryFolder } from '../support/server.js';

test('the server refuses to start without its settings, and names each one', async () => {
  const { exited, output } = spawnMain({ TOKEN_SECRET: 'short', PUBLIC_URL: 'http://example.com' });
  assert.deepEqual(await exited, [1, null]);
  for (const name of [
    'PUBLIC_URL',
    'DATA_DIR',
    'TOKEN_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'TLS_CERT_FILE',
    'TRUST_PROXY',
  ]) {
    assert.match(output(), new RegExp(name));
  }
});

test('production signs in over TLS and SMTP, logs no secret, and stops cleanly', async (t) => {
  const dataDir = temporaryFolder();
  const server = await startProduction({ dataDir });
  t.after(() => server.stop().then(() => rmSync(dataDir, { recursive: true })));

  const person = await server.signIn('ana@example.com');
  const { body, headers } = await person.attempt.get('/me');
  assert.equal(body.email, 'ana@example.com');
  assert.match(headers.get('Strict-Transport-Security'), /max-age=\d{8}/);
  assert.match(headers.get('Content-Security-Policy'), /default-src 'self'/);

  assert.deepEqual(await server.stop(), [0, null]);
  assert.match(server.output(), /"route":"\/auth\/verify"/);
  for (const secret of [person.token, codeIn(server.mail.lastTo('ana@example.com'))])
    assert.ok(!server.output().includes(secret));
});
