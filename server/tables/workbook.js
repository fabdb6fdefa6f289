import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Parser } from 'saxen';
import { Open } from 'unzipper-esm';
import { Problem } from '../../domain/errors/index.js';
import { LIMITS, MEGABYTE } from '../../domain/limits.js';
import { indexBy, sum } from '../../domain/lists.js';

const BUILT_IN_DATE_FORMATS = /^(1[4-7]|22|2[7-9]|3[0-16]|5[0-8])$/;
const BUILT_IN_MONTH_FORMAT = '17';
// Far more than a cell can hold. The parser would go over an endless tag or text again with each piece.
const LONGEST_RUN_WITHOUT_TAG = 2 * MEGABYTE;
// No workbook within the limits comes near these, but a few megabytes can unpack to enough to fill the memory.
const DEEPEST_NESTING = 100;
const MOST_TEXTS = 5_000_000;

const withoutPrefix = (name) => name.slice(name.indexOf(':') + 1);
const unreadable = (cause) => new Problem('workbook_unreadable', {}, { cause });

/** Workbooks write a control character as _x000D_. */
export const unescapeText = (text) =>
  text.replace(/_x([\dA-F]{4})_/g, (_, code) => String.fromCharCode(parseInt(code, 16)));

/** A cell's text with one more of its runs. */
export function withRun(text, run) {
  if (text.length > LONGEST_RUN_WITHOUT_TAG) throw unreadable();
  return text + run;
}

/** Streams one XML part to `open(name, getAttributes, decode)`, `text(value)` and `close(name)`, until `isDone()`. */
export async function readPart(part, { open, text, close, isDone, onProgress }) {
  const parser = new Parser();
  const decoder = new TextDecoder();
  let bytesRead = 0;
  let lastTagAt = 0;
  let depth = 0;
  parser.on('openTag', (name, getAttributes, decode) => {
    lastTagAt = bytesRead;
    if ((depth += 1) > DEEPEST_NESTING) throw unreadable();
    open(withoutPrefix(name), getAttributes, decode);
  });
  parser.on('closeTag', (name) => {
    depth -= 1;
    close?.(withoutPrefix(name));
  });
  if (text) parser.on('text', (value, decode) => text(decode(value))).on('cdata', text);
  try {
    for await (const bytes of part.stream()) {
      bytesRead += bytes.length;
      // The limit was checked against the stated size, so a part must keep to it.
      if (bytesRead > part.uncompressedSize || bytesRead - lastTagAt > LONGEST_RUN_WITHOUT_TAG) throw unreadable();
      parser.write(decoder.decode(bytes, { stream: true }));
      if (isDone?.()) return;
      onProgress?.(bytesRead / part.uncompressedSize);
    }
    parser.end();
  } catch (error) {
    throw error instanceof Problem ? error : unreadable(error);
  }
}

/** The attributes of a small part's elements, each with its `tag`. */
async function readElements(part, tags) {
  const elements = [];
  function open(tag, getAttributes, decode) {
    if (!tags.includes(tag)) return;
    const attributes = Object.entries(getAttributes()).map(([name, value]) => [withoutPrefix(name), decode(value)]);
    if (elements.push({ ...Object.fromEntries(attributes), tag }) > 200_000) throw unreadable();
  }
  if (part) await readPart(part, { open });
  return elements;
}

async function readSharedTexts(part) {
  const texts = [];
  let current = '';
  let inText = false;
  let inPronunciation = false;
  const mark = (isOpen) => (tag) => {
    if (tag === 't') inText = isOpen;
    else if (tag === 'rPh') inPronunciation = isOpen;
    else if (tag === 'si' && isOpen) current = '';
    else if (tag === 'si' && texts.push(unescapeText(current)) > MOST_TEXTS) {
      throw new Problem('too_many_values', { heading: 'The workbook', limit: MOST_TEXTS });
    }
  };
  function text(value) {
    if (inText && !inPronunciation) current = withRun(current, value);
  }
  if (part) await readPart(part, { open: mark(true), close: mark(false), text });
  return texts;
}

function shownAs(formatId, customCode) {
  if (customCode === undefined && formatId === BUILT_IN_MONTH_FORMAT) return 'month';
  if (customCode === undefined) return BUILT_IN_DATE_FORMATS.test(formatId) ? 'day' : null;
  const code = customCode.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, '');
  if (/^0{2,20}$/.test(code)) return code.length;
  if (/d/i.test(code)) return 'day';
  return /y/i.test(code) ? 'month' : null;
}

/** How each cell style shows a number: as a 'day', as a 'month', padded with zeros to so many digits, or null. */
async function readStyles(part) {
  const elements = await readElements(part, ['numFmt', 'cellXfs', 'xf']);
  const start = elements.findIndex(({ tag }) => tag === 'cellXfs');
  const formats = elements.slice(0, start).filter(({ tag }) => tag === 'numFmt');
  const codes = new Map(formats.map((format) => [format.numFmtId, format.formatCode?.slice(0, 255)]));
  const styles = elements.slice(start).filter(({ tag }) => tag === 'xf');
  return styles.map(({ numFmtId }) => shownAs(numFmtId, codes.get(numFmtId)));
}

async function listParts(file, size) {
  const { xlsxMegabytes, xlsxUnpackedMegabytes } = LIMITS;
  if (size > xlsxMegabytes * MEGABYTE) throw new Problem('workbook_too_large', { megabytes: xlsxMegabytes });
  const { files } = await Open.buffer(await readFile(file)).catch((error) => Promise.reject(unreadable(error)));
  if (sum(files.map((part) => part.uncompressedSize)) > xlsxUnpackedMegabytes * MEGABYTE) {
    throw new Problem('workbook_unpacks_too_large', { megabytes: xlsxUnpackedMegabytes });
  }
  return indexBy(files, (part) => path.posix.resolve('/', part.path));
}

/** What an XLSX file's sheets share, and each sheet's `{name, isHidden, part}`. */
export async function openWorkbook(file, size) {
  const parts = await listParts(file, size);
  const elements = await readElements(parts.get('/xl/workbook.xml'), ['sheet', 'workbookPr']);
  const links = await readElements(parts.get('/xl/_rels/workbook.xml.rels'), ['Relationship']);
  const linksById = indexBy(links, (link) => link.Id);
  const partAt = (link) => parts.get(path.posix.resolve('/xl', link?.Target ?? ''));
  const partOfType = (type) => partAt(links.find((link) => link.Type?.endsWith(type)));

  const sheets = elements
    .filter(({ tag, name, id }) => tag === 'sheet' && name && partAt(linksById.get(id)))
    .map(({ name, id, state }) => ({ name, isHidden: /hidden/i.test(state), part: partAt(linksById.get(id)) }));
  if (sheets.length === 0 || new Set(sheets.map((sheet) => sheet.part)).size < sheets.length) throw unreadable();
  return {
    sheets,
    countsFrom1904: elements.some(({ date1904 }) => date1904 === '1' || date1904 === 'true'),
    texts: await readSharedTexts(partOfType('/sharedStrings')),
    styles: await readStyles(partOfType('/styles')),
  };
}
