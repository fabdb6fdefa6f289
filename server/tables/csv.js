import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { Problem } from '../../domain/errors/index.js';
import { LIMITS } from '../../domain/limits.js';
import { groupBy } from '../../domain/lists.js';
import { ENCODINGS } from '../../domain/tables/formats.js';
import { encodingSamples } from './encodingSamples.js';
import { Question } from './question.js';

// Commas come late, so that they lose a tie: they are also found in names and numbers.
const SEPARATORS = ['\t', ';', '|', ',', ', '];
const CHUNK_BYTES = 64 * 1024;
const LONGEST_ROW = 1_000_000;

function decoderFor(encoding) {
  const decoder = new TextDecoder(encoding, { fatal: true });
  const wrongEncoding = (bytes) =>
    new Question('which_encoding', { encoding, readings: bytes && encodingSamples(bytes) }, 'encoding', ENCODINGS);
  return (bytes) => {
    let text;
    try {
      text = decoder.decode(bytes, { stream: Boolean(bytes) });
    } catch {
      throw wrongEncoding(bytes);
    }
    if (text.includes('\0')) throw wrongEncoding(bytes);
    return text;
  };
}

/** The file's text in pieces, with every kind of line end as "\n". */
async function* readText(path, encoding, onBytes) {
  const decode = decoderFor(encoding);
  let endedInReturn = false;
  for await (const bytes of createReadStream(path, { highWaterMark: CHUNK_BYTES })) {
    const text = decode(bytes);
    onBytes?.(bytes.length);
    yield text.slice(endedInReturn && text.startsWith('\n') ? 1 : 0).replace(/\r\n?/g, '\n');
    endedInReturn = text.endsWith('\r');
  }
  yield decode();
}

/** The separator that brings out the most headings, and failing that the most rows of one width. */
function chooseSeparator(start, countHeadings) {
  const trials = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse(start, { delimiter, newline: '\n', preview: 60 });
    const rows = data.filter((cells) => cells.length > 1).map((cells) => cells.slice(0, LIMITS.tableColumns));
    const alike = [...groupBy(rows, (cells) => cells.length).values()].map((group) => group.length);
    return { delimiter, headings: Math.max(1, ...rows.map(countHeadings)), alike: Math.max(0, ...alike) };
  });
  return trials.sort((a, b) => b.headings - a.headings || b.alike - a.alike)[0].delimiter;
}

function parse(source, delimiter, onRow) {
  let rowsRead = 0;
  let charactersRead = 0;
  source.on('data', (text) => (charactersRead += text.length));

  function chunk({ data, errors, meta }, parser) {
    // A stray quotation mark within one cell is harmless; one that has swallowed a line end is not.
    const misquoted = new Set(errors.map((error) => error.row));
    for (const [index, cells] of data.entries()) {
      rowsRead += 1;
      if (misquoted.has(index) && cells.some((cell) => cell.includes('\n'))) {
        throw new Problem('quote_not_closed', { row: rowsRead });
      }
      if (onRow(cells, rowsRead) === false) return parser.abort();
    }
    if (charactersRead - meta.cursor <= LONGEST_ROW) return undefined;
    throw new Problem('row_too_long', { row: rowsRead + 1, limit: LONGEST_ROW });
  }

  return new Promise((complete, error) => {
    Papa.parse(source, { delimiter, newline: '\n', chunk, complete, error });
    source.on('error', error);
  }).finally(() => source.destroy());
}

/** A CSV file as a list of one nameless sheet. */
export async function openCsv({ path, size, encoding, countHeadings }) {
  const pieces = readText(path, encoding);
  const delimiter = chooseSeparator((await pieces.next()).value, countHeadings);
  await pieces.return();

  function eachRow(onRow, onProgress) {
    let bytesRead = 0;
    const text = readText(path, encoding, (count) => onProgress?.((bytesRead += count) / size));
    return parse(Readable.from(text), delimiter, onRow);
  }
  return [{ name: null, cellsCanShift: true, eachRow }];
}
