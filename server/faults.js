import { Problem } from '../domain/errors/index.js';

const DISK_FULL = new Set(['ENOSPC', 'EDQUOT', 'SQLITE_FULL']);

/** The Problem that an error means for the user, or null if it is a fault of ours. */
export function expectedProblem(error) {
  if (error instanceof Problem) return error;
  return DISK_FULL.has(error?.code) ? new Problem('storage_full', {}, { cause: error }) : null;
}
