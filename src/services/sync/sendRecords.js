import { Problem } from '../../../domain/errors/index.js';
import { LIMITS } from '../../../domain/limits.js';
import { HISTORIES_PER_SYNC } from '../../../domain/schemas/sync.js';
import { isRefusal } from '../../utils/outage.js';
import { changeFromReply, markRefused } from './reply.js';

// Far below the server's limit, so that a batch gets through on a poor line.
const BATCH_CHARACTERS = 500_000;

const toWire = ({ seq, writtenAt, error, ...entry }) => entry;

function inBatches(entries) {
  const batches = [[]];
  let characters = 0;
  for (const entry of entries) {
    const size = JSON.stringify(entry).length;
    const { length } = batches.at(-1);
    if (length === LIMITS.syncRecords || (length > 0 && characters + size > BATCH_CHARACTERS)) {
      batches.push([]);
      characters = 0;
    }
    batches.at(-1).push(entry);
    characters += size;
  }
  return batches;
}

async function exchange({ store, api, deliveredPhotos, wantedHistories }, batch, options) {
  const { memory, clock } = store;
  // The pull in this reply shows every photo delivered by now, so their entries can go with it.
  const photos = [...deliveredPhotos.values()];
  const historyOf = [...wantedHistories].slice(-HISTORIES_PER_SYNC);
  const sentAt = clock();
  const request = { records: batch.map(toWire), sentAt, cursor: memory.contact()?.cursor, historyOf };
  const reply = await api.post('/sync', request, options);
  // A Wi-Fi network's sign-in page answers 200 too.
  if (reply?.results?.length !== batch.length) throw new Problem('unreachable');

  const answers = [
    ...batch.map((entry, index) => ({ entry, result: reply.results[index] })),
    ...photos.map((entry) => ({ entry, result: {} })),
  ];
  await store.commit(() => changeFromReply(store, { reply, answers, skewMs: Date.parse(reply.now) - sentAt }));
  for (const { seq } of photos) deliveredPhotos.delete(seq);
  for (const id of historyOf) wantedHistories.delete(id);
}

/** Sends the outbox in order, photos aside, and takes the server's changes with each batch. */
export async function sendRecords(link, options) {
  const { store } = link;
  const waiting = async () => (await store.sendable()).filter(({ kind }) => kind !== 'photo');
  const entries = await waiting();
  try {
    for (const batch of inBatches(entries)) await exchange(link, batch, options);
  } catch (error) {
    const refusals = entries.map((entry) => [entry, error]);
    if (isRefusal(error)) await store.commit(() => ({ queued: markRefused(store.memory, refusals) }));
    throw error;
  }

  // What was refused may have been waiting for something that has now gone through, or has been queued again.
  const left = (await waiting()).filter(({ seq }) => seq <= entries.at(-1)?.seq);
  const hasMoved = left.length !== entries.length || left[0]?.seq !== entries[0]?.seq;
  if (left.length > 0 && hasMoved) await sendRecords(link, options);
}
