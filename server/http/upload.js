import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import multer from 'multer';
import { Problem } from '../../domain/errors/index.js';
import { MEGABYTE } from '../../domain/limits.js';
import { tidyName } from '../../domain/names.js';
import { flushInSteps } from '../adapters/flush.js';

/** Streams the request's `file` part to disk, and gives `{path, name, size}`. Its other parts become the body. */
export async function receiveUpload(request, response, { folder, megabytes }) {
  const tooLarge = new Problem('file_too_large', { megabytes });
  if (Number(request.get('Content-Length')) > (megabytes + 1) * MEGABYTE) throw tooLarge;

  const limits = { fileSize: megabytes * MEGABYTE, files: 1, fields: 20, fieldSize: 65_536, fieldNestingDepth: 0 };
  const keptAs = randomUUID();
  let flushed;
  function filename(_, { stream }, done) {
    flushed = flushInSteps(stream, join(folder, keptAs));
    done(null, keptAs);
  }
  const storage = multer.diskStorage({ destination: folder, filename });
  const receive = promisify(multer({ storage, limits, defParamCharset: 'utf8' }).single('file'));
  try {
    await receive(request, response);
    await flushed?.();
  } catch (error) {
    // multer leaves a file that it could not finish, which would keep a full disk full.
    await rm(join(folder, keptAs), { force: true });
    if (error.syscall) throw error;
    throw error.code === 'LIMIT_FILE_SIZE' ? tooLarge : new Problem('unreadable_request');
  }
  if (!request.file) throw new Problem('file_missing');
  const { path, originalname, size } = request.file;
  // React Native percent-encodes a part's name and browsers do not, so the app also sends it as a field.
  const { fileName } = request.body;
  return { path, name: tidyName(typeof fileName === 'string' ? fileName : originalname).slice(-200), size };
}
