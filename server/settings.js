import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import express from 'express';
import { z } from 'zod';

const isOrigin = (address) => URL.canParse(address) && `${new URL(address).origin}/` === new URL(address).href;
const isStrong = (secret) => secret.length >= 32 && new Set(secret).size >= 8;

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
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: 'must name the mail server, as in smtps://user:password@host' })
    .refine((address) => !/%(?![\da-f]{2})/i.test(address), 'must have each % of its password written as %25'),
  MAIL_FROM: z.string('must be the address that mail is sent from').includes('@', 'must hold an e-mail address'),
});

function readTrustProxy(text = 'false') {
  if (text === 'true' || text === 'false') return text === 'true';
  return /^\d+$/.test(text) ? Number(text) : text;
}

const readTls = ({ TLS_CERT_FILE, TLS_KEY_FILE }) =>
  TLS_CERT_FILE && { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) };

function faultsOf(attempt, need) {
  try {
    attempt();
    return [];
  } catch (error) {
    return [`${need} (${error.message})`];
  }
}

function tlsFaults(given) {
  const { TLS_CERT_FILE, TLS_KEY_FILE } = given;
  const trustProxy = readTrustProxy(given.TRUST_PROXY);
  if (Boolean(TLS_CERT_FILE) !== Boolean(TLS_KEY_FILE)) return ['TLS_CERT_FILE and TLS_KEY_FILE must be set together'];
  if (!TLS_CERT_FILE && !trustProxy) {
    return ['TLS_CERT_FILE with TLS_KEY_FILE must be set, or TRUST_PROXY behind a proxy that ends TLS'];
  }
  return [
    ...faultsOf(
      () => createSecureContext(readTls(given)),
      'TLS_CERT_FILE and TLS_KEY_FILE must name a PEM certificate and its key',
    ),
    ...faultsOf(
      () => express().set('trust proxy', trustProxy),
      'TRUST_PROXY must be "loopback", the addresses of the proxies, or their number',
    ),
  ];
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
    tls: readTls(given),
    trustProxy: readTrustProxy(given.TRUST_PROXY),
  };
}
