import { randomUUID } from 'node:crypto';
import { supplierKey } from '../../../domain/procurement.js';
import { listDrafts } from './queries.js';
import * as queries from './refilingQueries.js';

/** Moves each draft line to a draft for whoever supplies its product now. What has been sent stays as it was sent. */
export function refileDrafts(db, orgId) {
  for (const line of queries.listDraftLines(db, orgId)) {
    const supplies = (supplier) => supplierKey(supplier) === supplierKey(line);
    if (supplies({ linkId: line.fromLinkId, supplierName: line.fromSupplierName })) continue;
    const toId = listDrafts(db, orgId).find(supplies)?.id ?? queries.insertDraft(db, { ...line, id: randomUUID() });
    queries.moveLine(db, { ...line, toId });
  }
}
