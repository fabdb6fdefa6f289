import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import selfsigned from 'selfsigned';
import { SMTPServer } from 'smtp-server';
import { Agent, setGlobalDispatcher } from 'undici';
import { freePort } from '../../dev/server/freePort.js';
import { createMailbox } from '../../dev/server/mailbox.js';
import { codeIn, createClient, newProofKey } from './client.js';

const MAIN = fileURLToPath(new URL('../../server/main.js', import.meta.url));
const TOKEN_SECRET = randomBytes(32).toString('hex');

const certificate = await selfsigned.generate([{ name: 'commonName', value: 'localhost' }], {
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});
setGlobalDispatcher(new Agent({ connect: { ca: certificate.cert } }));

async function startSmtp(mailbox) {
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope }, done) {
      const [, plainPart] = (await text(stream)).split(/Content-Type: text\/plain.*?\r\n\r\n/s);
      await mailbox.send({ to: envelope.rcptTo[0].address, text: plainPart.replace(/=\r\n/g, '') });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return smtp;
}

/** Runs server/main.js with exactly these settings. `output()` is all that it has printed. */
export function spawnMain(env) {
  const child = spawn(process.execPath, [MAIN], { env });
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (printed += chunk));
  return { child, exited: once(child, 'close'), output: () => printed };
}

/** The production entry point in its own process, over TLS and SMTP on loopback. Tokens outlive a restart. */
export async function startProduction({ dataDir, port, env }) {
  const mail = createMailbox();
  const smtp = await startSmtp(mail);
  const PORT = port ?? (await freePort());
  const url = `https://127.0.0.1:${PORT}`;
  const [TLS_CERT_FILE, TLS_KEY_FILE] = ['cert', 'private'].map((part) => {
    writeFileSync(path.join(dataDir, `${part}.pem`), certificate[part]);
    return path.join(dataDir, `${part}.pem`);
  });

  const { child, exited, output } = spawnMain({
    ...{ PORT, HOST: '127.0.0.1', PUBLIC_URL: url, DATA_DIR: dataDir, TOKEN_SECRET, TLS_CERT_FILE, TLS_KEY_FILE },
    ...{ SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`, MAIL_FROM: 'shelfward@example.com', ...env },
  });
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
