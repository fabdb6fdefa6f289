import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { readSettings } from '../../server/settings.js';
import { createApi } from '../../src/services/api/client.js';
import { newPath } from '../support/hosting/folders.js';
import { settingsFor, startProduction } from '../support/production.js';

const NO_TLS = { TLS_CERT_FILE: '', TLS_KEY_FILE: '' };

test('each missing or unsafe setting is named alone, before the data folder is made', async () => {
  const dataDir = newPath();
  const good = settingsFor({ dataDir, port: 8443 });
  const otherKey = newPath();
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  writeFileSync(otherKey, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  const wrong = {
    PORT: ['https', '70000'],
    PUBLIC_URL: ['', 'http://example.com', 'https://example.com/app', 'example.com'],
    DATA_DIR: [''],
    TOKEN_SECRET: ['', good.TOKEN_SECRET.slice(0, 31), 'ab'.repeat(20)],
    SMTP_URL: ['', 'https://example.com', 'smtp://', 'smtp:example.com', 'smtp://ana:100%@example.com'],
    MAIL_FROM: ['', 'Shelfward'],
    TLS_CERT_FILE: ['', newPath(), good.TLS_KEY_FILE],
    TLS_KEY_FILE: ['', otherKey],
    TRUST_PROXY: ['nginx'],
  };
  const assertNamed = (name, change) =>
    assert.throws(
      () => readSettings({ ...good, ...change }),
      { message: new RegExp(`^.*\\n.*${name}.*$`) },
      JSON.stringify(change),
    );
  for (const [name, values] of Object.entries(wrong)) for (const value of values) assertNamed(name, { [name]: value });
  for (const TRUST_PROXY of ['', 'false', '0']) assertNamed('TRUST_PROXY', { ...NO_TLS, TRUST_PROXY });

  await assert.rejects(startProduction({ dataDir, env: NO_TLS }), /TLS_CERT_FILE/);
  assert.ok(!existsSync(dataDir));
});

test('with its own TLS the server speaks no plain HTTP, and every reply has HSTS and a strict CSP', async (t) => {
  const server = await startProduction({ dataDir: newPath() });
  t.after(() => server.stop());
  await assert.rejects(fetch(`http://127.0.0.1:${server.port}/api/health`));

  for (const path of ['/', '/dashboard', '/sign-in/', '/api/health', '/api/me', '/api/nothing']) {
    const { headers } = await fetch(server.url + path, { method: 'HEAD' });
    assert.match(headers.get('Strict-Transport-Security'), /max-age=31536000/);
    const rules = headers.get('Content-Security-Policy').split(';');
    for (const rule of ["default-src 'self'", "script-src 'self' 'wasm-unsafe-eval'", "frame-ancestors 'none'"]) {
      assert.ok(rules.includes(rule), `${path} lacks ${rule}`);
    }
    assert.doesNotMatch(rules.join(), /[*.]|https?:|wss?:/);
  }
});

test('behind a proxy only what that proxy got over TLS is served, and the health call', async (t) => {
  async function answers(TRUST_PROXY) {
    const server = await startProduction({ dataDir: newPath(), env: { ...NO_TLS, TRUST_PROXY } });
    t.after(() => server.stop());
    async function ask(path, scheme) {
      const headers = scheme && { 'X-Forwarded-Proto': scheme };
      const { status, error } = await (await fetch(`http://127.0.0.1:${server.port}${path}`, { headers })).json();
      return status ?? error.code;
    }
    return Promise.all([ask('/api/health'), ask('/'), ask('/api/me', 'http'), ask('/api/nothing', 'https')]);
  }
  assert.deepEqual(await answers('loopback'), ['ok', 'tls_required', 'tls_required', 'not_found']);
  assert.deepEqual(await answers('127.0.0.9'), ['ok', 'tls_required', 'tls_required', 'tls_required']);
});

test('the app refuses a plain-HTTP API other than loopback', () => {
  const lookalikes = ['http://localhost.example.com', 'http://127.0.0.1.example.com', 'http://localhost@example.com'];
  for (const apiUrl of [undefined, 'http://example.com/api', 'http://192.168.1.5:4000/api', ...lookalikes]) {
    assert.throws(() => createApi({ apiUrl }), /must be an HTTPS address/, apiUrl);
  }
  for (const apiUrl of ['https://example.com/api', 'http://localhost:4000/api', 'http://127.0.0.1', 'http://[::1]']) {
    assert.doesNotThrow(() => createApi({ apiUrl }), apiUrl);
  }
});
