import assert from 'node:assert/strict';
import { test } from 'node:test';
import nodemailer from 'nodemailer';
import { freePort } from '../../dev/server/freePort.js';
import { createMailbox } from '../../dev/server/mailbox.js';
import { createSmtpMail } from '../../server/adapters/smtp.js';
import { assertRefused, codeIn, createClient, newProofKey } from '../support/client.js';
import { newPath } from '../support/hosting/folders.js';
import { certificate, startProduction } from '../support/production.js';
import { startSmtp } from '../support/smtp.js';

const { createTransport } = nodemailer;
const WITH_TLS = { disabledCommands: [], key: certificate.private, cert: certificate.cert };

/** Sends to a mail server that has a remote name, but is reached on loopback. Gives the error and all that it saw. */
async function sendAfar(t, scheme, { isTrusted = true, ...options }) {
  const mailbox = createMailbox();
  const logins = [];
  function onAuth({ username, password }, session, done) {
    logins.push([username, password]);
    done(null, { user: username });
  }
  const smtp = await startSmtp(mailbox, { allowInsecureAuth: true, onAuth, ...options });
  t.after(smtp.close);
  const { mock } = t.mock.method(nodemailer, 'createTransport', (given) =>
    createTransport({
      ...given,
      host: '127.0.0.1',
      tls: { ...given.tls, ca: isTrusted ? certificate.cert : undefined },
    }),
  );
  const smtpUrl = `${scheme}://ana%40sol:p%2Fw@mail.invalid:${smtp.port}`;
  const mail = createSmtpMail({ smtpUrl, mailFrom: 'shelfward@example.com' });
  assert.equal(mock.callCount(), 1);
  mock.restore();

  const message = { to: 'bo@example.com', subject: 'Code', text: '12345678' };
  const error = await mail.send(message).catch((problem) => problem.code);
  return { error, logins, secure: mailbox.messages.map((each) => each.secure) };
}

test('mail to another machine goes over verified TLS, or neither it nor the password goes at all', async (t) => {
  const sent = { error: undefined, logins: [['ana@sol', 'p/w']], secure: [true] };
  assert.deepEqual(await sendAfar(t, 'smtp', WITH_TLS), sent);
  assert.deepEqual(await sendAfar(t, 'smtps', { ...WITH_TLS, secure: true }), sent);

  const withheld = { error: 'mail_unavailable', logins: [], secure: [] };
  assert.deepEqual(await sendAfar(t, 'smtp', {}), withheld);
  assert.deepEqual(await sendAfar(t, 'smtp', { ...WITH_TLS, isTrusted: false }), withheld);
  assert.deepEqual(await sendAfar(t, 'smtps', { ...WITH_TLS, secure: true, isTrusted: false }), withheld);
});

test('while the mail server is down sign-in says so, and it works again with no restart', async (t) => {
  const port = await freePort();
  const env = { SMTP_URL: `smtp://ana:mail-password@127.0.0.1:${port}` };
  const mailbox = createMailbox();
  const open = () => startSmtp(mailbox, { port, disabledCommands: ['STARTTLS', 'AUTH'] });
  const smtp = await open();
  const server = await startProduction({ dataDir: newPath(), env });
  t.after(() => server.stop());
  const anonymous = createClient(server.url);
  const request = { email: 'ana@example.com', ...newProofKey(), redirectUri: `${server.url}/signed-in`, state: 's' };

  smtp.close();
  for (let tries = 0; tries < 6; tries += 1) {
    await assertRefused(anonymous.attempt.post('/auth/code', request), 503, 'mail_unavailable');
  }
  t.after((await open()).close);
  const { requestId } = await anonymous.post('/auth/code', request);
  await anonymous.post('/auth/verify', { requestId, code: codeIn(mailbox.lastTo(request.email)) });
  assert.match(server.output(), /ECONNREFUSED/);
  assert.doesNotMatch(server.output(), /mail-password/);
});
