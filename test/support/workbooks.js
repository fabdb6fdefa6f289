import { constants, deflateRawSync } from 'node:zlib';
import { MEGABYTE } from '../../domain/limits.js';

const plain = (text) => ({ packed: deflateRawSync(text), size: text.length });

/** A part of `opening` and then `megabytes` of `piece` over and over. One packed megabyte serves for them all. */
export function swollen(opening, piece, megabytes) {
  const run = piece.repeat(MEGABYTE / piece.length);
  const [start, block] = [opening, run].map((text) => deflateRawSync(text, { finishFlush: constants.Z_FULL_FLUSH }));
  const packed = Buffer.concat([start, ...Array(megabytes).fill(block), deflateRawSync('')]);
  return { packed, size: opening.length + megabytes * run.length };
}

/** A ZIP record of `length` bytes, with `numbers` by their offsets. */
function record(signature, length, numbers) {
  const bytes = Buffer.alloc(length);
  bytes.write(signature, 'latin1');
  for (const [offset, number] of Object.entries(numbers)) bytes.writeUInt32LE(number, Number(offset));
  return bytes;
}

function zip(parts) {
  const DEFLATED = 8;
  let [files, index] = [Buffer.alloc(0), Buffer.alloc(0)];
  for (const [path, { packed, size }] of parts) {
    const name = Buffer.from(path);
    const listed = { 10: DEFLATED, 20: packed.length, 24: size, 28: name.length, 42: files.length };
    index = Buffer.concat([index, record('PK\x01\x02', 46, listed), name]);
    const heading = record('PK\x03\x04', 30, { 8: DEFLATED, 18: packed.length, 22: size, 26: name.length });
    files = Buffer.concat([files, heading, name, packed]);
  }
  const end = record('PK\x05\x06', 22, { 8: parts.length, 10: parts.length, 12: index.length, 16: files.length });
  return Buffer.concat([files, index, end]);
}

const LINKS = '<Relationship Id="a" Target="sheet.xml"/><Relationship Type="/sharedStrings" Target="texts.xml"/>';

/** A small XLSX file whose `sheet` or shared `texts` are `swollen`. */
export const workbookWith = ({ sheet = plain('<worksheet/>'), texts = plain('<sst/>') }) =>
  zip([
    ['xl/workbook.xml', plain('<workbook><sheet name="Sales" r:id="a"/></workbook>')],
    ['xl/_rels/workbook.xml.rels', plain(`<Relationships>${LINKS}</Relationships>`)],
    ['xl/sheet.xml', sheet],
    ['xl/texts.xml', texts],
  ]);
