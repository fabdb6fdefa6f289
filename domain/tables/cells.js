import { barcodeKey } from '../barcodes.js';
import { monthOf } from '../calendar.js';
import { nameKey, tidyName } from '../names.js';
import { isBlank, isDash, mayBeBlank } from './blanks.js';
import { ungrouped, withoutNumberFormat } from './codes.js';
import { dateReadings } from './dates.js';
import { plainText, understand } from './headings.js';
import { measureOf } from './measures.js';
import { amountReadings, numberReadings } from './numbers.js';

const LARGEST_PACK = 100_000;
const LARGEST_PRICE = 100_000_000;
const SPREADSHEET_ERROR = /^#(ref!|value!|name\?|div\/0!|num!|null!|#+)$/i;
const ROUNDED_BY_SPREADSHEET = /^\d([.,]\d+)?e\+\d+$/i;
const FORMULA_OR_NUMBER = /^[=+\-@]|^\p{Nd}[\p{Nd}\s.,'’]*$/u;

const YES = /^(1|y|yes|true|x|ja|wahr|si|sim|oui|tak|да|так)$/;
const NO = /^(0|n|no|false|nein|nee|falsch|nao|non|nie|нет|ні)$/;
const OPEN =
  /^(a|o|live|trading|offen|(open|activ|actif|actief|aktiv|attiv|ativ|abiert|ouvert|aktywn|otwart|актив|открыт|работа)\p{L}*)$/u;
const CLOSED =
  /^(i|c|not active|(closed|archiv|discontinu|delist|inact|inakt|inattiv|inativ|geschlossen|gesloten|cerrad|baja|ferme|chius|fechad|nieaktywn|zamkni|не ?актив|закр)\p{L}*)$/u;

const fault = (code) => ({ fault: code });

/** What a dash among stock figures reads as. Accounts write it for zero, and people for "not counted". */
export const ZERO_OR_NONE = '-';

const isRounded = (cell) => ROUNDED_BY_SPREADSHEET.test(cell) && withoutNumberFormat(String(cell)) === String(cell);

// ="007" keeps a spreadsheet's zeros.
const codeText = (cell) => withoutNumberFormat(String(cell)).replace(/^="(.*)"$|^'(\d+)$/, '$1$2');

/** As in a spreadsheet, an apostrophe marks as plain text what would be taken for a formula, a number or no value. */
function isMarkedAsText(cell) {
  if (cell[0] !== "'") return false;
  const text = cell.replace(/^'+/, '');
  if (text && (isBlank(text) || mayBeBlank(text))) return true;
  return [FORMULA_OR_NUMBER, SPREADSHEET_ERROR, ROUNDED_BY_SPREADSHEET].some((pattern) => pattern.test(text));
}

function readText(cell, { longest }) {
  const written = tidyName(String(cell));
  if (SPREADSHEET_ERROR.test(written)) return fault('cell_formula_error');
  const text = isMarkedAsText(written) ? written.slice(1) : written;
  if (text.length > longest) return fault('cell_too_long');
  return nameKey(text) ? text : null;
}

const readCode = (cell, field) =>
  isRounded(cell) || (typeof cell === 'number' && cell >= 1e15)
    ? fault('cell_rounded')
    : readText(codeText(cell), field);

function readBarcode(cell) {
  if (isRounded(cell)) return fault('cell_rounded');
  const digits = ungrouped(codeText(cell)).replace(/[\s-]/g, '');
  if (!barcodeKey(digits)) return fault('cell_not_barcode');
  return Number(digits) > 0 ? digits : null;
}

// The third week of 2024 is written just as its third month is.
const readDate = (date, { heading }) =>
  date === monthOf(date) && understand(heading).meanings.includes('week') ? fault('cell_is_week') : date;

function readPack(number) {
  if (number === 0) return null;
  return Number.isInteger(number) && number > 0 && number <= LARGEST_PACK ? number : fault('cell_not_pack');
}

// Free goods and credit notes say nothing of a product's price.
function readPrice(number) {
  if (number > LARGEST_PRICE) return fault('cell_too_large');
  return number > 0 ? number : null;
}

function readCoordinate(cell, { largest }) {
  const degrees = numberReadings(String(cell).replace(',', '.').replace('°', ''))['.'];
  return degrees !== null && Math.abs(degrees) <= largest ? degrees : fault('cell_not_coordinate');
}

const readMeasure = (cell) => measureOf(String(cell)) ?? fault('cell_not_measure');

function readStatus(cell, { heading }) {
  const word = plainText(String(cell)).replace(/\.$/, '');
  const { meanings } = understand(heading);
  const [yes, no] = meanings.includes('closed') && !meanings.includes('open') ? [NO, YES] : [YES, NO];
  if (OPEN.test(word) || yes.test(word)) return 'active';
  return CLOSED.test(word) || no.test(word) ? 'closed' : fault('cell_not_status');
}

const number = { setting: 'decimal', readings: numberReadings, unreadable: 'cell_not_number', isFigure: true };

/**
 * How each type of field is read. Where a cell's meaning hangs on a `setting` of the file, `readings` gives it for each
 * choice. `read` gives the value, null for none, or `{fault}`. `isTypical` tells the values that suggest the type.
 */
export const CELL_TYPES = {
  name: {
    read: readText,
    isText: true,
    isTypical: (text) => /\p{L}/u.test(text) && (/\s/.test(text) || !/\d/.test(text)),
  },
  code: { read: readCode, isText: true, isTypical: (text) => /^\S*\d\S*$/.test(text) },
  barcode: { read: readBarcode, isTypical: (digits) => digits.length >= 11 },
  status: { read: readStatus },
  measure: { read: readMeasure },
  coordinate: { read: readCoordinate, isFigure: true },
  date: { setting: 'dateOrder', readings: dateReadings, unreadable: 'cell_not_date', read: readDate },
  quantity: { ...number, read: (quantity) => quantity, isTypical: Number.isInteger },
  // Like a quantity, but a table has several, so none is ever told by its values alone.
  level: { ...number, read: (level) => level, dash: ZERO_OR_NONE },
  pack: { ...number, read: readPack, isTypical: (pack) => pack < 150 },
  price: { ...number, readings: amountReadings, read: readPrice },
  amount: { ...number, readings: amountReadings, read: (amount) => (amount < 0 ? fault('cell_negative') : amount) },
};

/** A cell's value, null or `{fault}`, for a field with its `heading`. A setting that is not given takes any reading. */
export function readCell(cell, field, format = {}) {
  const { setting, readings, unreadable, read, isText, dash = null } = CELL_TYPES[field.type];
  if (isDash(cell)) return dash;
  if (isBlank(cell) || (!isText && mayBeBlank(cell))) return null;
  if (!setting) return read(cell, field);
  const choices = readings(cell);
  const meant = format[setting] ? choices[format[setting]] : Object.values(choices).find((value) => value !== null);
  return (meant ?? null) === null ? fault(unreadable) : read(meant, field);
}

/** The cell that reads back as exactly this name or code. */
export const textCell = (text, field) => (readCell(text, field) === text && !mayBeBlank(text) ? text : `'${text}`);
