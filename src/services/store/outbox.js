import { parentsOf } from '../../../domain/sync.js';
import { entryKey, keyOf } from './memory.js';

/** Where an edit stands: next in the series of its record's unacknowledged edits, or first in a new one. */
export function placeInSeries(memory, kind, id, newId) {
  const last = memory.entriesOf(kind, id).at(-1);
  if (last)
    return { series: last.series, step: last.step + 1, baseUpdatedAt: last.baseUpdatedAt, notBefore: last.notBefore };
  const baseUpdatedAt = memory.copies(kind).get(id)?.updatedAt ?? null;
  return { series: newId(), step: 1, baseUpdatedAt, notBefore: memory.contact().serverTime };
}

const stageOf = ({ deleted, record }) => (deleted ? 'deleted' : (record.state ?? record.status));

/**
 * The entries that `entry` makes needless, since it holds the whole record. The first of each stage stays: it keeps a
 * record ahead of its children, and takes a rejected order through draft.
 */
export function supersededBy(memory, { kind, record, seq }) {
  const earlier = memory.entriesOf(kind, record.id).filter((entry) => entry.seq < seq);
  return earlier.filter((entry, index) => index > 0 && stageOf(entry) === stageOf(earlier[index - 1]));
}

/** A record's entries, with those of everything that could never be sent without it. */
export function withDependants(memory, kind, id) {
  const going = new Set([keyOf(kind, id)]);
  const isGone = (parent) => going.has(keyOf(parent.kind, parent.id)) && !memory.copies(parent.kind).has(parent.id);
  const outbox = memory.outbox();
  for (const entry of outbox) if (parentsOf(entry).some(isGone)) going.add(entryKey(entry));
  return outbox.filter((entry) => going.has(entryKey(entry)));
}
