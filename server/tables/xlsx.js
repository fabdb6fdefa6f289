import { monthOf } from '../../domain/calendar.js';
import { LIMITS } from '../../domain/limits.js';
import { dateReadings } from '../../domain/tables/dates.js';
import { openWorkbook, readPart, unescapeText, withRun } from './workbook.js';

const DAYS_FROM_1900_TO_1904 = 1462;
const HALF_SECOND_IN_DAYS = 0.5 / 86_400;

/** 0 for "A7", 26 for "AA7". */
function columnIndex(address) {
  let number = 0;
  for (let at = 0; address.charCodeAt(at) >= 65; at += 1) number = number * 26 + address.charCodeAt(at) - 64;
  return number - 1;
}

/** Gives a function from a cell's stored form to a number, or to text as a CSV file would hold it. */
function cellReader({ texts, styles, countsFrom1904 }) {
  const days = new Map();
  function dayOf(number) {
    const serial = Math.floor(number + HALF_SECOND_IN_DAYS) + (countsFrom1904 ? DAYS_FROM_1900_TO_1904 : 0);
    if (!days.has(serial)) days.set(serial, dateReadings(serial).YMD);
    return days.get(serial);
  }

  return (stored, { t: type = 'n', s: style }) => {
    if (type === 's') return texts[Number(stored)] ?? '';
    if (type === 'b') return stored === '1' ? 'TRUE' : 'FALSE';
    if (type !== 'n' || !Number.isFinite(Number(stored))) return unescapeText(stored);
    // A spreadsheet shows 15 digits, and so hides that a formula gave 2.9999999999999996.
    const number = stored.length > 15 ? Number(Number(stored).toPrecision(15)) : Number(stored);
    const shownAs = styles[Number(style)];
    if (!shownAs) return number;
    if (typeof shownAs === 'number') return /^\d+$/.test(stored) ? stored.padStart(shownAs, '0') : number;
    const day = dayOf(number);
    return shownAs === 'month' && day?.endsWith('-01') ? monthOf(day) : (day ?? number);
  };
}

function streamSheet(part, readCell, onRow, onProgress) {
  let rowNumber = 0;
  let cells = [];
  let column = -1;
  let attributes = {};
  let stored = '';
  let inValue = false;
  let isDone = false;

  function open(tag, getAttributes) {
    if (tag === 'c') {
      attributes = getAttributes();
      column = attributes.r ? columnIndex(attributes.r) : column + 1;
      stored = '';
    } else if (tag === 'row') {
      rowNumber = Math.max(Number(getAttributes().r) || 0, rowNumber + 1);
      cells = [];
      column = -1;
    }
    inValue = tag === 'v' || tag === 't';
  }
  function text(value) {
    if (inValue) stored = withRun(stored, value);
  }
  function close(tag) {
    inValue = false;
    // A cell however far to the right needs only one place past the limit to be refused.
    if (tag === 'c' && stored.trim()) cells[Math.min(column, LIMITS.tableColumns)] = readCell(stored, attributes);
    else if (tag === 'row' && !isDone) isDone = onRow(cells, rowNumber) === false;
  }
  return readPart(part, { open, text, close, isDone: () => isDone, onProgress });
}

/** A workbook's sheets. `eachRow(onRow, onProgress)` streams one to `onRow(cells, rowNumber)` until that gives false. */
export async function openXlsx({ path, size }) {
  const workbook = await openWorkbook(path, size);
  const readCell = cellReader(workbook);
  return workbook.sheets.map(({ name, isHidden, part }) => ({
    name,
    isHidden,
    eachRow: (onRow, onProgress) => streamSheet(part, readCell, onRow, onProgress),
  }));
}
