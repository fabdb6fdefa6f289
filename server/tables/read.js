import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { Problem } from '../../domain/errors/index.js';
import { countHeadings } from '../../domain/tables/recognise.js';
import { openCsv } from './csv.js';
import { gatherRows } from './gather.js';
import { findLayout, isFilled } from './layout.js';
import { askForUnit, settleMeasures } from './measures.js';
import { Question } from './question.js';
import { readValues, settleSetting } from './values.js';
import { openXlsx } from './xlsx.js';

const ZIP_SIGNATURE = '504b0304';
// Old or password-protected Office files, PDF, PNG, JPEG and gzip.
const OTHER_SIGNATURES = ['d0cf11e0', '25504446', '89504e47', 'ffd8ff', '1f8b'];

async function fileTypeOf(path) {
  const signature = (await buffer(createReadStream(path, { end: 3 }))).toString('hex');
  if (OTHER_SIGNATURES.some((other) => signature.startsWith(other))) throw new Problem('table_wrong_type');
  return signature === ZIP_SIGNATURE ? 'xlsx' : 'csv';
}

/** The layout of the sheet that was asked for, or else of the only one that holds such a table. */
async function chooseSheet(sheets, request) {
  const names = sheets.map((sheet) => sheet.name);
  const question = new Question('which_sheet', {}, 'sheet', names);
  const wanted = names[0] !== null && request.given.sheet;
  if (wanted && !names.includes(wanted)) throw question;

  const layouts = [];
  for (const sheet of sheets.filter(({ name, isHidden }) => (wanted ? name === wanted : !isHidden))) {
    const layout = await findLayout(sheet, request);
    if (layout?.body.length > 0) layouts.push(layout);
  }
  if (layouts.length === 0) throw new Problem('table_empty');
  const complete = layouts.filter((layout) => layout.missing.length === 0);
  const candidates = complete.length > 0 ? complete : layouts;
  if (candidates.length === 1) return candidates[0];

  // A workbook that has gained a sheet, such as one for the new month, is asked about again.
  const { sheet: usual, sheets: usualNames = [] } = request.remembered;
  const layout =
    names.every((name) => usualNames.includes(name)) && candidates.find(({ sheet }) => sheet.name === usual);
  if (!layout) throw question;
  return layout;
}

function describeColumn({ heading, cells }) {
  const samples = [...new Set(cells.filter(isFilled).map((cell) => String(cell).slice(0, 80)))];
  return { heading, samples: samples.slice(0, 3) };
}

function askForColumns({ missing, columns }, { fields }, given) {
  const names = missing.map(([field]) => fields[field].title).join(', ');
  const headings = columns.map((column) => column.heading);
  const heading = missing.map(([field]) => given.columns?.[field]).find(Boolean);
  return new Question(
    heading ? 'heading_not_found' : 'which_columns',
    { missing, names, heading },
    'columns',
    headings,
  );
}

/** Fills in `findings` step by step, so that a question comes with all that was found before it. */
async function readRows(request, findings) {
  const { path, table, given, remembered, onProgress } = request;
  const { format } = findings;
  const { size } = await stat(path);
  findings.fileType = await fileTypeOf(path);
  if (findings.fileType === 'csv') format.encoding = given.encoding ?? remembered.encoding ?? 'utf-8';
  const open = findings.fileType === 'csv' ? openCsv : openXlsx;
  const sheets = await open({ ...request, size, encoding: format.encoding });
  findings.sheets = sheets.flatMap((sheet) => sheet.name ?? []);

  const layout = await chooseSheet(sheets, request);
  if (!layout.hasHeadings) throw new Problem('table_without_headings');
  Object.assign(findings, { headings: layout.columns.map(describeColumn), remembered: layout.isRemembered });
  Object.assign(format, { columns: layout.chosen, unit: layout.unit, sheet: layout.sheet.name });
  if (layout.missing.length > 0) throw askForColumns(layout, table, given);
  if (layout.needsUnit) throw askForUnit(findings);

  const gathered = await gatherRows(layout, table, onProgress);
  if (gathered.rowNumbers.length === 0) throw new Problem('table_empty');
  const unused = layout.columns.filter(({ heading }) => !Object.values(layout.chosen).includes(heading));
  const otherCells = unused.flatMap((column) => column.cells);
  for (const setting of ['dateOrder', 'decimal']) {
    format[setting] ??= settleSetting(gathered, setting, { remembered: remembered[setting], otherCells });
  }
  format.measures = settleMeasures(gathered, request, findings);
  return readValues(gathered, format, unused);
}

/**
 * Reads a CSV or XLSX file as a `table` of `{fields, required}` (see domain/tables/reportTables.js). Call it in a worker.
 * The format is what the user has `given`, then what the file shows, then what is `remembered` of its sender.
 *
 * Gives `findings` (`{fileType, sheets, headings, format, remembered}`) with one of: `rows`, to be used through rows.js;
 * a `question` to answer in `given`; or the `problem` that makes the file unreadable.
 */
export async function readTable({ path, table, given = {}, remembered = {}, onProgress }) {
  const blank = { columns: {}, dateOrder: null, decimal: null, unit: null, encoding: null, sheet: null };
  const findings = { fileType: null, sheets: [], headings: [], format: { ...blank, ...given }, remembered: false };
  const expected = Object.values({ ...remembered.columns, ...given.columns }).filter(Boolean);
  const request = { path, table, given, remembered, onProgress };
  request.countHeadings = (cells) => countHeadings(table, cells, expected);
  try {
    return { findings, rows: await readRows(request, findings) };
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    return { findings, [error instanceof Question ? 'question' : 'problem']: error.toJSON() };
  }
}

/** What to pass as `remembered` for the sender's next file. A setting that this one had no use for is kept. */
export function formatToRemember({ format, sheets, headings }, remembered) {
  const used = Object.entries(format).filter(([, value]) => value !== null);
  const seen = { headings: headings.map(({ heading }) => heading), ...(format.sheet && { sheets }) };
  const measures = { ...remembered.measures, ...format.measures };
  return { ...remembered, ...Object.fromEntries(used), ...seen, measures };
}
