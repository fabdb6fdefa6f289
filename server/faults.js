import { Problem } from '../domain/errors/index.js';

// SQLite reports a quota or a limit on file size as a failed write.
const DISK_FULL = new Set(['ENOSPC', 'EDQUOT', 'EFBIG', 'SQLITE_FULL', 'SQLITE_IOERR_WRITE', 'SQLITE_IOERR_SHMSIZE']);

/** The Problem that an error means for the user, or null if it is a fault of ours. */
export function expectedProblem(error) {
  if (error instanceof Problem) return error;
  return DISK_FULL.has(error?.code) ? new Problem('storage_full', {}, { cause: error }) : null;
}
