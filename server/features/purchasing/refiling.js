import { randomUUID } from 'node:crypto';
import * as queries from './refilingQueries.js';

/** Moves each draft line to a draft for whoever supplies its product now. What has been sent stays as it was sent. */
export function refileDrafts(db, orgId) {
  for (const line of queries.listMisfiledLines(db, orgId)) {
    const toId = queries.findDraft(db, line) ?? queries.insertDraft(db, { ...line, id: randomUUID() });
    queries.moveLine(db, { ...line, toId });
  }
}
