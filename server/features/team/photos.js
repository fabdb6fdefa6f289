import { found } from '../../../domain/errors/index.js';
import { spanAround } from '../../../domain/weeks.js';
import { Download } from '../../http/download.js';
import { todayOf } from '../../today.js';
import { findAgent } from '../routes/service.js';
import * as queries from './photoQueries.js';

const PAGE_SIZE = 60;

/** One page of an agent's photos. The first also gives their number, and the choices for the filters. */
export function readAgentPhotos(ctx, { id, span, date, ...filters }) {
  const { db, actor } = ctx;
  const days = span && spanAround(span, date ?? todayOf(ctx));
  const filter = { ...filters, ...days, orgId: actor.orgId, agentId: findAgent(ctx, id).id };

  const rows = queries.listPhotos(db, { ...filter, limit: PAGE_SIZE + 1 });
  const page = { items: rows.slice(0, PAGE_SIZE), next: rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1].cursor : null };
  if (filters.after) return page;
  const total = page.next ? queries.countPhotos(db, filter) : rows.length;
  return { ...page, total, ...queries.listPhotoFilters(db, actor.orgId) };
}

export function downloadPhoto({ db, actor, media }, { id, size }) {
  const { outlet, day, remoteKey, thumbnailKey } = found(queries.findImage(db, { orgId: actor.orgId, id }));
  const path = media.pathOf(size === 'thumbnail' ? thumbnailKey : remoteKey);
  return new Download({ name: `${outlet} ${day} ${id.slice(0, 8)}.jpg`, path });
}
