import { randomUUID } from 'node:crypto';
import { addDays } from '../../../domain/calendar.js';
import { Problem } from '../../../domain/errors/index.js';
import { LIMITS } from '../../../domain/limits.js';
import { todayOf } from '../../today.js';
import { pull } from './pull.js';
import { takeEntry } from './push.js';
import * as queries from './queries.js';

// A step that is sent again after this long meets the record that it wrote, and is answered as a conflict.
const RECEIPT_DAYS = 180;

export const beginEpoch = ({ db }) => db.write(() => queries.insertEpoch(db, randomUUID()));

/** Takes a batch from the acting agent's outbox, and gives a result for each entry together with what has changed. */
export function sync(ctx, { records, sentAt, cursor, historyOf }) {
  const { db, actor, now } = ctx;
  if (records.length > LIMITS.syncRecords) throw new Problem('too_many_records', { limit: LIMITS.syncRecords });

  const agent = { orgId: actor.orgId, agentId: actor.personId };
  const skewMs = sentAt ? now - Date.parse(sentAt) : 0;
  const results = records.map((entry) => takeEntry(ctx, { agent, skewMs }, entry));

  const { name, timeZone, currency } = actor.org;
  const today = todayOf(ctx);
  const changes = pull(db, agent, { today, cursor, sent: records, historyOf });
  if (changes.full) queries.forgetReceipts(db, { ...agent, before: addDays(today, -RECEIPT_DAYS) });
  queries.storeLastSync(db, { ...agent, at: now.toISOString() });
  return { results, ...changes, org: { name, timeZone, currency }, now };
}
