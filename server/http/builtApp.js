import { existsSync } from 'node:fs';
import path from 'node:path';
import express from 'express';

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
    const options = { immutable: true, maxAge: '1y', fallthrough: false };
    router.use(`/${hashed}`, express.static(path.join(folder, hashed), options));
  }
  router.use(express.static(folder));
  return router.get('/{*screen}', (request, response) => response.sendFile('index.html', { root: folder }));
}
