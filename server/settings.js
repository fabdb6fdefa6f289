import { existsSync } from 'node:fs';
import { z } from 'zod';

const isOrigin = (address) => URL.canParse(address) && `${new URL(address).origin}/` === new URL(address).href;
const isStrong = (secret) => secret.length >= 32 && new Set(secret).size >= 8;
const existingFile = z.string().refine(existsSync, 'names a file that does not exist').optional();

const environment = z.object({
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(8443),
  HOST: z.string().default('0.0.0.0'),
  PUBLIC_URL: z
    .url({ protocol: /^https$/, abort: true, error: 'must be the HTTPS address that users open' })
    .refine(isOrigin, 'must have no path, as in https://shelfward.example.com'),
  DATA_DIR: z.string('must name the folder that holds the database and files'),
  TOKEN_SECRET: z
    .string('must be set: make one with "openssl rand -base64 32"')
    .refine(isStrong, 'must be at least 32 random characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must name the mail server, as in smtps://user:password@host' }),
  MAIL_FROM: z.string('must be the address that mail is sent from').includes('@', 'must hold an e-mail address'),
  TLS_CERT_FILE: existingFile,
  TLS_KEY_FILE: existingFile,
  TRUST_PROXY: z.string().optional(),
});

function readTrustProxy(text = 'false') {
  if (text === 'true' || text === 'false') return text === 'true';
  return /^\d+$/.test(text) ? Number(text) : text;
}

function tlsFaults({ TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY }) {
  if (Boolean(TLS_CERT_FILE) !== Boolean(TLS_KEY_FILE)) return ['TLS_CERT_FILE and TLS_KEY_FILE must be set together'];
  if (TLS_CERT_FILE || readTrustProxy(TRUST_PROXY)) return [];
  return ['TLS_CERT_FILE with TLS_KEY_FILE must be set, or TRUST_PROXY behind a proxy that ends TLS'];
}

/** Reads the production settings, or throws one error that names everything wrong with them. */
export function readSettings(variables) {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const { data, error } = environment.safeParse(given);
  const faults = [...(error?.issues ?? []).map((issue) => `${issue.path[0]} ${issue.message}`), ...tlsFaults(given)];
  if (faults.length > 0) throw new Error(['These settings need attention:', ...faults].join('\n  - '));

  return {
    port: data.PORT,
    host: data.HOST,
    publicUrl: new URL(data.PUBLIC_URL).origin,
    dataDir: data.DATA_DIR,
    tokenSecret: data.TOKEN_SECRET,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    tls: data.TLS_CERT_FILE && { certFile: data.TLS_CERT_FILE, keyFile: data.TLS_KEY_FILE },
    trustProxy: readTrustProxy(data.TRUST_PROXY),
  };
}
