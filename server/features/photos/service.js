import { dayIn } from '../../../domain/calendar.js';
import { found, Problem } from '../../../domain/errors/index.js';
import { eventTime } from '../../../domain/instants.js';
import { PHOTOS_PER_CATEGORY } from '../../../domain/visits.js';
import { Download } from '../../http/download.js';
import { findOwnVisit } from '../visits/service.js';
import { cleanImages } from './images.js';
import * as queries from './queries.js';

export { cleanLogo } from './images.js';

// These write files as well as rows, so each takes its own turn to write.

function findOwnPhoto(ctx, id) {
  const photo = queries.findPhoto(ctx.db, { orgId: ctx.actor.orgId, id });
  return photo && findOwnVisit(ctx, photo.visitId) && photo;
}

function visitWithRoom(ctx, { id, visitId, categoryId }) {
  if (queries.wasDeleted(ctx.db, { ...ctx.actor, id })) throw new Problem('photo_deleted');
  const visit = found(findOwnVisit(ctx, visitId));
  const place = { orgId: ctx.actor.orgId, visitId, categoryId };
  found(queries.hasCategory(ctx.db, place));
  const limit = PHOTOS_PER_CATEGORY;
  if (queries.countInCategory(ctx.db, place) >= limit) throw new Problem('photo_limit', { limit });
  return visit;
}

function storePhoto(ctx, given, [remoteKey, thumbnailKey]) {
  const { orgId, org } = ctx.actor;
  const { outletId } = visitWithRoom(ctx, given);
  const takenAt = eventTime(ctx.now, given.takenAt);
  const day = dayIn(org.timeZone, takenAt);
  queries.insertPhoto(ctx.db, { ...given, orgId, outletId, remoteKey, thumbnailKey, takenAt, day });
  return findOwnPhoto(ctx, given.id);
}

/** Adds a picture to the acting agent's visit, and gives the photo. A repeat is recognised before the limit is. */
export async function addPhoto(ctx, { bytes, ...given }) {
  const repeated = findOwnPhoto(ctx, given.id);
  if (repeated) return repeated;
  visitWithRoom(ctx, given);

  const keys = [];
  let photo;
  try {
    for (const image of await cleanImages(bytes)) keys.push(await ctx.media.save(ctx.actor.orgId, image));
    // Other uploads may have finished meanwhile, so the transaction looks again.
    photo = await ctx.db.write(() => findOwnPhoto(ctx, given.id) ?? storePhoto(ctx, given, keys));
    return photo;
  } finally {
    if (!keys.includes(photo?.remoteKey)) await Promise.all(keys.map(ctx.media.remove));
  }
}

export function downloadOwnPhoto(ctx, { id, size }) {
  const { takenAt, remoteKey, thumbnailKey } = found(findOwnPhoto(ctx, id));
  const name = `Photo ${dayIn(ctx.actor.org.timeZone, takenAt)} ${id.slice(0, 8)}.jpg`;
  return new Download({ name, path: ctx.media.pathOf(size === 'thumbnail' ? thumbnailKey : remoteKey) });
}

/** Deletes the acting agent's photo, even one that has yet to arrive, and gives whether it was there. */
export async function deletePhoto(ctx, { id }) {
  const keys = await ctx.db.write(() => {
    const photo = findOwnPhoto(ctx, id);
    queries.deletePhoto(ctx.db, { ...ctx.actor, id });
    return photo ? [photo.remoteKey, photo.thumbnailKey] : [];
  });
  await Promise.all(keys.map(ctx.media.remove));
  return keys.length > 0;
}
