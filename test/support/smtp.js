import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A mail server on loopback that puts what it gets in `mailbox`. It offers no TLS unless `options` say otherwise. */
export async function startSmtp(mailbox, { port = 0, ...options } = {}) {
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope, secure }, done) {
      const [, plainPart] = (await text(stream)).split(/Content-Type: text\/plain.*?\r\n\r\n/s);
      await mailbox.send({ to: envelope.rcptTo[0].address, text: plainPart.replace(/=\r\n/g, ''), secure });
      done();
    },
    ...options,
  });
  // A sender that distrusts the certificate hangs up.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return { port: smtp.server.address().port, close: () => smtp.close() };
}
