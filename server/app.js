import { constants } from 'node:zlib';
import compression from 'compression';
import express from 'express';
import { SIGN_IN } from '../domain/signIn.js';
import { signInPage } from './features/auth/page/router.js';
import { endpoints } from './features/index.js';
import { createApi } from './http/endpoint.js';
import { answerErrors, notFound } from './http/errors.js';
import { logRequests } from './http/requestLog.js';
import { requireTls, securityHeaders } from './http/security.js';

// Each chunk is a trip to another thread and back.
const CHUNK_BYTES = 65_536;
// A connection sends this much without waiting, so a smaller reply would arrive no sooner for being packed.
const FIRST_FLIGHT_BYTES = 12_000;
// At the default levels, packing a dashboard takes half as long as working it out.
const QUICKEST = {
  threshold: FIRST_FLIGHT_BYTES,
  level: 1,
  chunkSize: CHUNK_BYTES,
  brotli: { chunkSize: CHUNK_BYTES, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

/** Builds the Express app. `browserApp` answers every address that is not the API or the sign-in page. */
export function createApp(services, { browserApp = notFound, trustProxy = false } = {}) {
  const app = express();
  app.set('trust proxy', trustProxy);
  app.set('etag', false);
  app.use(securityHeaders(), requireTls(services.publicUrl), compression(QUICKEST));
  app.use('/api', logRequests(services.log), createApi(services, endpoints), notFound);
  app.use(SIGN_IN.pagePath, signInPage());
  app.use(browserApp, notFound, answerErrors(services.log));
  return app;
}
