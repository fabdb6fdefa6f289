import nodemailer from 'nodemailer';
import { isLoopback } from '../../domain/addresses.js';
import { Problem } from '../../domain/errors/index.js';

const TIMEOUT_MS = 10_000;

/** Sends `{to, subject, text, html}`. Mail to anywhere but this machine goes over TLS or not at all. */
export function createSmtpMail({ smtpUrl, mailFrom }) {
  const url = new URL(smtpUrl);
  const local = isLoopback(url.hostname);
  const transport = nodemailer.createTransport({
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || undefined,
    secure: url.protocol === 'smtps:',
    requireTLS: !local,
    ignoreTLS: local,
    auth: url.username ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) } : undefined,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async send(message) {
      try {
        await transport.sendMail({ ...message, from: mailFrom });
      } catch (cause) {
        throw new Problem('mail_unavailable', {}, { cause });
      }
    },
  };
}
