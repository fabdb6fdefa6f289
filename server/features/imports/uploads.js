import { randomUUID } from 'node:crypto';
import * as queries from './queries.js';

const KEPT_MS = 24 * 60 * 60 * 1000;

export async function clearAbandoned({ db, media, now }) {
  const fileKeys = await db.write(() => queries.deleteUploadsBefore(db, new Date(now - KEPT_MS).toISOString()));
  await Promise.all(fileKeys.map(media.remove));
}

/** Keeps a file until it is imported or abandoned, and gives its id. */
export async function keepUpload(ctx, kind, file) {
  const { db, media, actor, now } = ctx;
  await clearAbandoned(ctx);
  const upload = { orgId: actor.orgId, id: randomUUID(), kind, fileName: file.name || kind };
  const fileKey = await media.keep(actor.orgId, file.path);
  try {
    await db.write(() => queries.insertUpload(db, { ...upload, fileKey, uploadedAt: now.toISOString() }));
  } catch (error) {
    await media.remove(fileKey);
    throw error;
  }
  return upload.id;
}
