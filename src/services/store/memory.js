import { parentsOf } from '../../../domain/sync.js';
import { createListeners } from '../../utils/listeners.js';
import { createTable } from './table.js';

const SYNCED = { syncState: 'synced', syncError: null };

export const keyOf = (kind, id) => `${kind} ${id}`;
export const entryKey = ({ kind, record }) => keyOf(kind, record.id);

const inOrder = (entries) => entries.sort((a, b) => a.seq - b.seq);
const lacksParent = (entry) => entry?.error?.code === 'parent_missing';

function madeOnDemand(make) {
  const made = new Map();
  return (key) => made.get(key) ?? made.set(key, make()).get(key);
}

/**
 * The device's database in memory: the server's copies, the outbox, and the tables that screens read, which show a
 * record's newest queued entry, else the server's copy.
 */
export function createMemory() {
  const copies = madeOnDemand(() => new Map());
  const table = madeOnDemand(createTable);
  const entriesByRecord = new Map();
  const orphans = new Map();
  const listeners = createListeners();
  let unsent = null;

  const entriesOf = (kind, id) => entriesByRecord.get(keyOf(kind, id)) ?? [];
  const newestEntries = () =>
    [...entriesByRecord.values()].sort(([a], [b]) => a.seq - b.seq).map((entries) => entries.at(-1));

  // What only waits for another unsent record needs nothing from the agent, so it counts as pending.
  const isHeldBack = (entry) =>
    lacksParent(entry) && parentsOf(entry).some(({ kind, id }) => entriesOf(kind, id).length > 0);
  const asShown = (entry) => (isHeldBack(entry) ? { ...entry, error: null } : entry);

  function show(kind, id) {
    const entry = asShown(entriesOf(kind, id).at(-1));
    const record = entry ? !entry.deleted && entry.record : copies(kind).get(id);
    const state = entry ? { syncState: entry.error ? 'error' : 'pending', syncError: entry.error ?? null } : SYNCED;
    table(kind).show(id, record && { ...record, ...state });
  }

  function replaceEntry({ kind, record: { id }, seq }, replacements) {
    const entries = inOrder([...entriesOf(kind, id).filter((entry) => entry.seq !== seq), ...replacements]);
    if (entries.length > 0) entriesByRecord.set(keyOf(kind, id), entries);
    else entriesByRecord.delete(keyOf(kind, id));
    if (lacksParent(entries.at(-1))) orphans.set(keyOf(kind, id), [kind, id]);
    else orphans.delete(keyOf(kind, id));
    unsent = null;
    if (!(entries.at(-1)?.seq > seq)) show(kind, id);
  }

  return {
    table,
    copies,
    entriesOf,
    outbox: () => inOrder([...entriesByRecord.values()].flat()),
    /** The newest entry of each record that the agent has entered and the server has not taken. */
    unsent: () =>
      (unsent ??= newestEntries()
        .filter(({ kind }) => kind !== 'position')
        .map(asShown)),
    /** What the last reply said: `{cursor, org, serverTime, skewMs}`. Nothing before the first one. */
    contact: () => copies('contact').get('last'),

    /** Takes a change: records `kept` and `removed`, and outbox entries `queued` and `cleared`. */
    apply({ kept = [], removed = [], queued = [], cleared = [] }) {
      for (const [kind, id] of removed) {
        copies(kind).delete(id);
        show(kind, id);
      }
      for (const [kind, record] of kept) {
        copies(kind).set(record.id, record);
        show(kind, record.id);
      }
      for (const entry of cleared) replaceEntry(entry, []);
      for (const entry of queued) replaceEntry(entry, [entry]);
      // How these stand depends on their parents, which may just have changed.
      for (const [kind, id] of orphans.values()) show(kind, id);
      listeners.notify();
    },

    subscribe: listeners.subscribe,
  };
}
