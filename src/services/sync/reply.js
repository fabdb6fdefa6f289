import { DAY_MS } from '../../../domain/calendar.js';
import { indexBy } from '../../../domain/lists.js';
import { HISTORY_KINDS, lostFields, parentsOf, PULLED_KINDS, shiftEventTimes } from '../../../domain/sync.js';
import { judgeCheckIn } from '../../../domain/visits.js';
import { keyOf } from '../store/memory.js';

const PHOTO_FILE_KEPT_MS = 3 * DAY_MS;
const UNKNOWN_PLACE = { lat: null, lng: null };

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** Those of the `[entry, error]` pairs whose entry is still queued, as entries that carry their error. */
export function markRefused(memory, refusals) {
  return refusals.flatMap(([{ kind, record, seq }, { code, message, details }]) => {
    const error = { code, message, details };
    const entry = memory.entriesOf(kind, record.id).find((queued) => queued.seq === seq);
    return entry && !isSame(entry.error, error) ? [{ ...entry, error }] : [];
  });
}

/** A reply clears a series up to its own step only, so an edit made meanwhile stays. An edit that lost is kept to show. */
function settle(memory, answers) {
  const isSettled = ({ result }) => !result.error || result.error.code === 'edit_conflict';
  const lastSettled = [...indexBy(answers.filter(isSettled), ({ entry }) => entry.series).values()];
  const cleared = lastSettled.flatMap(({ entry: { kind, record, series, step } }) =>
    memory.entriesOf(kind, record.id).filter((queued) => queued.series === series && queued.step <= step),
  );
  const losses = lastSettled.flatMap(({ entry: { series, kind, record, deleted, writtenAt }, result }) => {
    const kept = result.serverCopy;
    const isLoss = result.error && (kept ? deleted || lostFields(kind, record, kept).length > 0 : !deleted);
    return isLoss ? [['loss', { id: series, kind, record, deleted, kept, writtenAt }]] : [];
  });
  const clearedSeqs = new Set(cleared.map(({ seq }) => seq));
  const refusals = answers
    .filter((answer) => !isSettled(answer) && !clearedSeqs.has(answer.entry.seq))
    .map(({ entry, result }) => [entry, result.error]);
  return { cleared, clearedSeqs, losses, refused: markRefused(memory, refusals) };
}

/** The server knows nothing of this device's files. A photo keeps its own for a few days, and is then read from there. */
function withLocalFiles(memory, { records, removed, full, now }) {
  const held = full ? [] : [...memory.copies('photo').values()].filter(({ localUri }) => localUri);
  const photos = indexBy([...held, ...records.photo], ({ id }) => id);
  for (const id of removed.photo) photos.delete(id);
  return [...photos.values()].map((photo) => {
    const isRecent = Date.parse(now) - Date.parse(photo.takenAt) < PHOTO_FILE_KEPT_MS;
    return { ...photo, localUri: (isRecent && memory.table('photo').get(photo.id)?.localUri) || null };
  });
}

/** Colleagues' changes come only from the agent's own outlets, so an outlet's history replaces what was held of it. */
function outdatedIds(memory, kind, { full, removed, historyOf }) {
  if (full) return memory.copies(kind).keys();
  if (!HISTORY_KINDS.includes(kind)) return removed[kind];
  const held = historyOf.flatMap((outletId) => memory.table(kind).where('outletId', outletId));
  return [...removed[kind], ...held.filter(({ mine }) => !mine).map(({ id }) => id)];
}

function takePull(memory, reply) {
  const records = { ...reply.records, photo: withLocalFiles(memory, reply) };
  const kept = [];
  const removed = [];
  for (const kind of PULLED_KINDS) {
    const copies = memory.copies(kind);
    const gone = new Set(outdatedIds(memory, kind, reply));
    for (const record of records[kind]) {
      gone.delete(record.id);
      if (!copies.has(record.id) || !isSame(copies.get(record.id), record)) kept.push([kind, record]);
    }
    for (const id of gone) if (copies.has(id)) removed.push([kind, id]);
  }
  return { kept, removed };
}

/** A check-in that needed no reason must need none the second time, wherever its outlet stands now. */
function withOutletPlace(memory, visit) {
  if (visit.offsiteReason) return visit;
  const { lat, lng } = memory.copies('outlet').get(visit.outletId) ?? UNKNOWN_PLACE;
  const { needsReason } = judgeCheckIn({ lat: visit.checkInLat, lng: visit.checkInLng }, { lat, lng });
  return { ...visit, outletPlace: needsReason ? UNKNOWN_PLACE : { lat, lng } };
}

/**
 * A server that was restored may have lost the visit or outlet that unsent work belongs to. This device's copy of it is
 * then sent again, ahead of everything else.
 */
function requeueLostParents({ memory, newId }, { removed, waiting, skewMs }) {
  const lost = new Set(removed.map(([kind, id]) => keyOf(kind, id)));
  const entries = [];
  function rescueParents(child) {
    for (const { kind, id } of parentsOf(child)) {
      if (!lost.delete(keyOf(kind, id)) || memory.entriesOf(kind, id).length > 0) continue;
      const copy = shiftEventTimes(memory.copies(kind).get(id), -skewMs);
      const record = kind === 'visit' ? withOutletPlace(memory, copy) : copy;
      const entry = { kind, record, deleted: false, series: newId(), step: 1, writtenAt: child.writtenAt };
      rescueParents(entry);
      entries.push(entry);
    }
  }
  waiting.forEach(rescueParents);
  const firstSeq = Math.min(0, memory.outbox()[0]?.seq ?? 0) - entries.length;
  return entries.map((entry, index) => ({ ...entry, seq: firstSeq + index }));
}

/** The change to the store that a reply to `POST /sync` makes. `answers` are `{entry, result}`, in outbox order. */
export function changeFromReply(store, { reply, answers, skewMs }) {
  const { memory } = store;
  const { cleared, clearedSeqs, losses, refused } = settle(memory, answers);
  const { kept, removed } = takePull(memory, reply);
  const waiting = memory.outbox().filter(({ seq }) => !clearedSeqs.has(seq));
  const contact = { id: 'last', cursor: reply.cursor, org: reply.org, serverTime: reply.now, skewMs };
  if (isSame(contact.org, memory.contact()?.org)) contact.org = memory.contact().org;
  return {
    kept: [...kept, ...losses, ['contact', contact]],
    removed,
    cleared,
    queued: [...refused, ...requeueLostParents(store, { removed, waiting, skewMs })],
  };
}
