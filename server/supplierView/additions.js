import { crc32 } from 'node:zlib';
import { readSales } from '../features/salesIndex/service.js';

export const BYTES_PER_PART = 150;

/**
 * Reads parts of the sales index, less what an earlier reading has `taken`. Gives all that is `taken` now, and
 * `entriesOf(someParts)`. Null where something that was taken is no longer there.
 */
export function readAdditions(db, parts, taken = new Map()) {
  const [takenNow, added] = [new Map(), new Map()];
  let left = taken.size;
  for (const part of parts) {
    const { version, day, source } = part;
    const key = `${day} ${source}`;
    const known = taken.get(key);
    if (known) left -= 1;
    if (known?.version === version) {
      takenNow.set(key, known);
      continue;
    }
    const entries = readSales(db, version);
    if (known && crc32(entries.subarray(0, known.length)) !== known.checksum) return null;
    takenNow.set(key, { version, length: entries.length, checksum: crc32(entries) });
    added.set(part, entries.subarray(known?.length));
  }
  const entriesOf = (some) => some.filter((part) => added.has(part)).map((part) => added.get(part));
  return left > 0 ? null : { taken: takenNow, entriesOf };
}
