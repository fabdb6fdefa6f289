import { Problem } from '../../../domain/errors/index.js';
import { shiftEventTimes } from '../../../domain/sync.js';
import { isRefusal } from '../../utils/outage.js';
import { markRefused } from './reply.js';

async function upload({ store, api }, { record, notBefore }, options) {
  const part = await store.photoFiles.part(record.localUri);
  if (!part) {
    if (store.memory.copies('photo').has(record.id)) return;
    throw new Problem('photo_file_missing');
  }
  const { id, visitId, categoryId, chainId, takenAt } = shiftEventTimes(
    record,
    store.memory.contact().skewMs,
    notBefore,
  );
  const fields = { id, visitId, categoryId, chainId, takenAt, file: { part } };
  const reply = await api.upload('/photos', fields, undefined, options);
  if (!reply?.remoteKey) throw new Problem('unreachable');
}

async function deliver(link, entry, options) {
  const isGoneAlready = (error) => error.code === (entry.deleted ? 'not_found' : 'photo_deleted');
  try {
    await (entry.deleted ? link.api.delete(`/photos/${entry.record.id}`) : upload(link, entry, options));
  } catch (error) {
    if (!isGoneAlready(error)) throw error;
  }
}

/** Uploads and deletes photos in outbox order, each once the server has its visit. */
export async function sendPhotos(link, options, onDelivered) {
  const { store, deliveredPhotos } = link;
  const { memory } = store;
  const isDue = ({ seq, record, deleted }) =>
    memory.entriesOf('photo', record.id).at(-1)?.seq === seq &&
    !deliveredPhotos.has(seq) &&
    (deleted || memory.copies('visit').has(record.visitId));

  for (const entry of await store.sendable()) {
    if (entry.kind !== 'photo' || !isDue(entry)) continue;
    try {
      await deliver(link, entry, options);
      deliveredPhotos.set(entry.seq, entry);
      onDelivered();
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await store.commit(() => ({ queued: markRefused(memory, [[entry, error]]) }));
    }
  }
}
