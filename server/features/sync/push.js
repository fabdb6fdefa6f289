import { found, Problem } from '../../../domain/errors/index.js';
import { routeId } from '../../../domain/route.js';
import { parseInput } from '../../../domain/schemas/common.js';
import { AGENT_RECORDS } from '../../../domain/schemas/sync.js';
import { parentsOf, shiftEventTimes } from '../../../domain/sync.js';
import { saveOutlet } from '../catalogue/service.js';
import { deleteDraft, saveOrder } from '../orders/service.js';
import { saveRoute } from '../routes/service.js';
import { savePosition, saveVisit } from '../visits/service.js';
import { loadCopies } from './copyQueries.js';
import * as queries from './queries.js';

function saveOwnRoute(ctx, { id, date, outletIds }) {
  const agentId = ctx.actor.personId;
  found(id === routeId(agentId, date));
  return saveRoute(ctx, { agentId, date, outletIds });
}

const SAVE = { outlet: saveOutlet, route: saveOwnRoute, visit: saveVisit, order: saveOrder, position: savePosition };

// The record has moved on for good, so trying again would never help.
const OVERTAKEN = ['order_locked', 'order_not_draft', 'visit_locked'];

function write(ctx, { agent, skewMs }, { kind, record: given, deleted, notBefore }) {
  if (deleted) return deleteDraft(ctx, given);

  const record = parseInput(AGENT_RECORDS[kind], shiftEventTimes(given, skewMs, notBefore));
  try {
    return SAVE[kind](ctx, record);
  } catch (error) {
    const isMissing = (parent) => !queries.findVersion(ctx.db, parent.kind, { ...agent, id: parent.id });
    const missing = error.code === 'not_found' && parentsOf({ kind, record }).find(isMissing);
    throw missing ? new Problem('parent_missing', { parent: missing.kind }) : error;
  }
}

// A stored copy that is older than the expected one is no conflict: the server was restored, and the phone knows more.
const hasChangedSince = (stored, updatedAt) => stored.state !== 'draft' && stored.updatedAt > (updatedAt ?? '');

/** Writes a step unless the server's copy wins, and gives its series' receipt as it then stands. */
function settle(ctx, sender, entry, receipt) {
  const { kind, record, deleted } = entry;
  if (deleted && kind !== 'order') throw new Problem('forbidden');
  const lost = { ...receipt, settledStep: entry.step };
  const stored = kind === 'position' ? null : queries.findVersion(ctx.db, kind, { id: record.id, ...sender.agent });
  if (stored && hasChangedSince(stored, receipt.updatedAt)) return lost;

  // The phone has seen the rejection, but a restore has lost the step that took the order back to draft.
  const skipsDraft = stored?.state === 'rejected' && record.state === 'submitted';
  try {
    const saved = ctx.db.atomically(() => {
      if (skipsDraft) write(ctx, sender, { ...entry, record: { ...record, state: 'draft' } });
      return write(ctx, sender, entry);
    });
    return { settledStep: entry.step, writtenStep: entry.step, updatedAt: saved?.updatedAt ?? null };
  } catch (error) {
    if (OVERTAKEN.includes(error.code)) return lost;
    throw error;
  }
}

// A fault of ours over one record must not hold up the rest for ever. One of the database itself ends the request.
function asRefusal({ log }, error) {
  if (error instanceof Problem) return error;
  if (/^SQLITE_(?!CONSTRAINT)/.test(error.code)) throw error;
  log.error({ err: error }, 'record failed');
  return new Problem('server_fault');
}

/** Takes one outbox entry and gives its result. A refusal settles nothing, so the step may be sent again. */
export function takeEntry(ctx, sender, entry) {
  const { db, now } = ctx;
  const { kind, record, series, step, baseUpdatedAt } = entry;
  const key = { series: `${kind} ${series}`, ...sender.agent };
  let receipt = queries.findReceipt(db, key) ?? { settledStep: 0, writtenStep: 0, updatedAt: baseUpdatedAt };

  if (step > receipt.settledStep) {
    try {
      receipt = settle(ctx, sender, entry, receipt);
    } catch (error) {
      return { id: record.id, syncState: 'error', error: asRefusal(ctx, error) };
    }
    queries.storeReceipt(db, { settledAt: now.toISOString(), ...key, ...receipt });
  }
  if (step <= receipt.writtenStep) return { id: record.id, syncState: 'synced' };

  const [serverCopy = null] = loadCopies(db, sender.agent, kind, [record.id]);
  return { id: record.id, syncState: 'error', error: new Problem('edit_conflict'), serverCopy };
}
