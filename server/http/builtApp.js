import { existsSync } from 'node:fs';
import path from 'node:path';
import express from 'express';
import servePrecompressed from 'express-static-gzip';

const KEPT_FOR_GOOD = {
  enableBrotli: true,
  orderPreference: ['br'],
  serveStatic: { immutable: true, maxAge: '1y', fallthrough: false },
};

export const NOT_BUILT = 'The browser app is not built. Run "npm run build", then start Shelfward again.';

export const isBuilt = (folder) => existsSync(path.join(folder, 'index.html'));

/** Serves the exported browser app, with its page at every screen's address. */
export function serveBuiltApp(folder) {
  const router = express.Router();
  if (!isBuilt(folder)) {
    return router.get('/{*screen}', (request, response) => response.status(503).type('text').send(NOT_BUILT));
  }
  // These files carry a hash of their content in their names.
  for (const hashed of ['_expo', 'assets']) {
    router.use(`/${hashed}`, servePrecompressed(path.join(folder, hashed), KEPT_FOR_GOOD));
  }
  router.use(express.static(folder));
  return router.get('/{*screen}', (request, response) => response.sendFile('index.html', { root: folder }));
}
