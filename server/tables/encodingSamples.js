import { tidyName } from '../../domain/names.js';
import { ENCODINGS } from '../../domain/tables/formats.js';

const CELL_BEYOND_ASCII = /[\w .'&-]{0,20}[\x80-\xff][^,;"\t\r\n]{0,30}/;
const WIDE_SAMPLE_BYTES = 60;

function decoded(bytes, encoding) {
  try {
    // As a stream, since the sample may end in the middle of a character.
    return new TextDecoder(encoding, { fatal: true }).decode(bytes, { stream: true });
  } catch {
    return '';
  }
}

/** How a telling piece of `bytes` reads in each encoding that can read it, so that the user can choose by eye. */
export function encodingSamples(bytes) {
  // Only UTF-16 text has zero bytes.
  const isWide = bytes.includes(0);
  const piece = isWide
    ? bytes.subarray(0, WIDE_SAMPLE_BYTES)
    : Buffer.from(CELL_BEYOND_ASCII.exec(bytes.toString('latin1'))?.[0] ?? '', 'latin1');
  const samples = ENCODINGS.filter((encoding) => encoding.startsWith('utf-16') === isWide).map((encoding) => [
    encoding,
    tidyName(decoded(piece, encoding)),
  ]);
  return Object.fromEntries(samples.filter(([, text]) => text));
}
