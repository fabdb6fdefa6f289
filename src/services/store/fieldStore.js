import { dayIn } from '../../../domain/calendar.js';
import { randomId } from '../../utils/ids.js';
import { createListeners } from '../../utils/listeners.js';
import { readDatabase, writeChange } from './database.js';
import { createMemory } from './memory.js';
import { placeInSeries, supersededBy, withDependants } from './outbox.js';
import { createQueue } from './queue.js';
import { checkDeletion, completeRecord } from './records.js';

/** One agent's records on this device. Reads come from memory; a write shows at once and is undone if the disk refuses it. */
export async function openFieldStore({ sqlite, photoFiles, agentId, randomBytes, clock = () => new Date() }) {
  const memory = createMemory();
  memory.apply(await readDatabase(sqlite));

  const inTurn = createQueue();
  const writeListeners = createListeners();
  let lastSeq = Math.max(0, memory.outbox().at(-1)?.seq ?? 0);
  let lastSeqOnDisk = lastSeq;

  const newId = () => randomId(randomBytes);
  const get = (kind, id) => memory.table(kind).get(id);
  const where = (kind, field, value) => memory.table(kind).where(field, value);

  function today() {
    const { org, skewMs } = memory.contact();
    return dayIn(org.timeZone, clock().getTime() + skewMs);
  }

  function photoPaths() {
    const queued = memory.unsent().filter(({ kind }) => kind === 'photo');
    const photos = [...memory.copies('photo').values(), ...queued.map(({ record }) => record)];
    return new Set(photos.map(({ localUri }) => localUri).filter(Boolean));
  }

  /** Works out a change when its turn comes, and shows it once it is on disk. Photo files go when nothing names them. */
  const commit = (makeChange) =>
    inTurn(async () => {
      const change = makeChange();
      await writeChange(sqlite, change);
      const unnamed = photoPaths();
      memory.apply(change);
      for (const path of photoPaths()) unnamed.delete(path);
      await Promise.allSettled([...unnamed].map(async (path) => photoFiles.remove(path)));
    });

  function append(kind, record, deleted) {
    lastSeq += 1;
    const place = placeInSeries(memory, kind, record.id, newId);
    const entry = { seq: lastSeq, kind, record, deleted, ...place, writtenAt: clock().toISOString() };
    memory.apply({ queued: [entry] });
    return entry;
  }

  async function keepOnDisk(queued) {
    const cleared = queued.flatMap((entry) => supersededBy(memory, entry));
    await writeChange(sqlite, { cleared, queued: queued.filter((entry) => !cleared.includes(entry)) });
    lastSeqOnDisk = queued.at(-1).seq;
    if (cleared.length > 0) memory.apply({ cleared });
  }

  async function write(items, toEntry) {
    const queued = [];
    try {
      for (const item of items) queued.push(toEntry(item));
      if (queued.length > 0) await inTurn(() => keepOnDisk(queued));
    } catch (error) {
      memory.apply({ cleared: queued });
      throw error;
    }
    writeListeners.notify();
  }

  function saveAll(edits) {
    const context = { get, where, today, now: clock().toISOString(), own: { agentId, mine: true } };
    return write(edits, ([kind, fields]) => append(kind, completeRecord(kind, fields, context), false));
  }

  const remove = (kind, id) =>
    write([get(kind, id)].filter(Boolean), ({ syncState, syncError, ...record }) => {
      checkDeletion(kind, record);
      return append(kind, record, true);
    });

  return {
    memory,
    photoFiles,
    clock,
    newId,
    get,
    today,
    commit,
    saveAll,
    remove,
    save: (kind, fields) => saveAll([[kind, fields]]),
    /** Gives up a record's unsent edits. */
    discard: (kind, id) => commit(() => ({ cleared: withDependants(memory, kind, id) })),
    dismissLoss: (id) => commit(() => ({ removed: [['loss', id]] })),
    /** The entries that are on disk. Only these are sent, or a restart could give one step number to two edits. */
    sendable: () => inTurn(() => memory.outbox().filter(({ seq }) => seq <= lastSeqOnDisk)),
    onWrite: writeListeners.subscribe,
    close: () => inTurn(() => sqlite.closeAsync()),
  };
}
