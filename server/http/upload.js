import { promisify } from 'node:util';
import multer from 'multer';
import { Problem } from '../../domain/errors/index.js';
import { MEGABYTE } from '../../domain/limits.js';
import { tidyName } from '../../domain/names.js';

/** Streams the request's `file` part to disk, and gives `{path, name, size}`. Its other parts become the body. */
export async function receiveUpload(request, response, { folder, megabytes }) {
  const tooLarge = new Problem('file_too_large', { megabytes });
  if (Number(request.get('Content-Length')) > (megabytes + 1) * MEGABYTE) throw tooLarge;

  const limits = { fileSize: megabytes * MEGABYTE, files: 1, fields: 20, fieldSize: 65_536, fieldNestingDepth: 0 };
  const receive = promisify(multer({ dest: folder, limits, defParamCharset: 'utf8' }).single('file'));
  try {
    await receive(request, response);
  } catch (error) {
    if (error.syscall) throw error;
    throw error.code === 'LIMIT_FILE_SIZE' ? tooLarge : new Problem('unreadable_request');
  }
  if (!request.file) throw new Problem('file_missing');
  const { path, originalname, size } = request.file;
  return { path, name: tidyName(originalname).slice(-200), size };
}
