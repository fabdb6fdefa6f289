import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { globalAgent } from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import selfsigned from 'selfsigned';
import { Agent, setGlobalDispatcher } from 'undici';
import { freePort } from '../../dev/server/freePort.js';
import { createMailbox } from '../../dev/server/mailbox.js';
import { codeIn, createClient, newProofKey } from './client.js';
import { startSmtp } from './smtp.js';

const MAIN = fileURLToPath(new URL('../../server/main.js', import.meta.url));
const { scripts } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
/** What `npm start` runs. */
export const START = [process.execPath, ...scripts.start.match(/--\S+/g), MAIN];
const TOKEN_SECRET = randomBytes(32).toString('hex');

export const certificate = await selfsigned.generate([{ name: 'commonName', value: 'localhost' }], {
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});
setGlobalDispatcher(new Agent({ connect: { ca: certificate.cert } }));
globalAgent.options.ca = certificate.cert;

const tlsFolder = mkdtempSync(path.join(tmpdir(), 'shelfward-'));
process.once('exit', () => rmSync(tlsFolder, { recursive: true }));
const [TLS_CERT_FILE, TLS_KEY_FILE] = ['cert', 'private'].map((part) => {
  writeFileSync(path.join(tlsFolder, `${part}.pem`), certificate[part]);
  return path.join(tlsFolder, `${part}.pem`);
});

/** Settings that the server accepts. */
export const settingsFor = ({ dataDir, port = 0, smtpPort = 0 }) => ({
  ...{ PORT: String(port), HOST: '127.0.0.1', PUBLIC_URL: `https://127.0.0.1:${port}`, DATA_DIR: dataDir },
  ...{ TOKEN_SECRET, TLS_CERT_FILE, TLS_KEY_FILE },
  ...{ SMTP_URL: `smtp://127.0.0.1:${smtpPort}`, MAIL_FROM: 'shelfward@example.com' },
});

/** Runs server/main.js, or another `command`, with exactly these settings. `output()` is all that it has printed. */
export function spawnMain(env, { command: [program, ...input] = START, ...options } = {}) {
  const child = spawn(program, input, { env, ...options });
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => (printed += chunk));
  return { child, exited: once(child, 'close'), output: () => printed };
}

/** The production entry point in its own process, over TLS and SMTP on loopback. Tokens outlive a restart. */
export async function startProduction({ dataDir, port, env, ...options }) {
  const mail = createMailbox();
  const smtp = await startSmtp(mail);
  const PORT = port ?? (await freePort());
  const url = `https://127.0.0.1:${PORT}`;
  const settings = { ...settingsFor({ dataDir, port: PORT, smtpPort: smtp.port }), ...env };
  const { child, exited, output } = spawnMain(settings, options);
  exited.then(() => smtp.close());
  await new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => chunk.includes('is ready') && resolve());
    exited.then(() => reject(new Error(output())));
  });

  /** Signs in as a user does, by the mailed code, and enters `{orgId, role}` if given. */
  async function signIn(email, membership) {
    const anonymous = createClient(url);
    const { codeVerifier, codeChallenge } = newProofKey();
    const { requestId } = await anonymous.post('/auth/code', {
      email,
      codeChallenge,
      redirectUri: `${url}/signed-in`,
      state: 's',
    });
    const { redirectTo } = await anonymous.post('/auth/verify', { requestId, code: codeIn(mail.lastTo(email)) });
    const code = new URL(redirectTo).searchParams.get('code');
    const client = createClient(url, (await anonymous.post('/auth/login', { code, codeVerifier })).token);
    return membership ? createClient(url, (await client.post('/auth/select-org', membership)).token) : client;
  }

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }
  return { url, port: PORT, pid: child.pid, mail, output, signIn, stop };
}
