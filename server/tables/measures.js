import { nameKey } from '../../domain/names.js';
import { readCell } from '../../domain/tables/cells.js';
import { MEASURES, UNITS } from '../../domain/tables/formats.js';
import { understand } from '../../domain/tables/headings.js';
import { namesUnitsOrCases } from '../../domain/tables/measures.js';
import { STOCK_FIGURES } from '../../domain/tables/stockTable.js';
import { Question } from './question.js';

// A column with more unknown words, or longer ones, describes packs or holds something else.
const MOST_WORDS_ASKED = 10;
const LONGEST_WORD = 60;

const keyOf = (cell) => nameKey(String(cell));

const answerFor = (cell, measures = {}) => Object.entries(measures).findLast(([word]) => keyOf(word) === keyOf(cell));

export function askForUnit({ headings, format }) {
  const column = headings.find(({ heading }) => heading === format.columns.qty);
  return new Question('which_unit', column, 'unit', UNITS);
}

/** Whether a cell leaves it open what its row counts. */
function doubtTest({ measure, qty }, given) {
  const read = (cell) => readCell(cell, measure.field);
  const isHeadedUnits = understand(qty?.field.heading ?? '').meanings.includes('unit');
  const hasOtherThanUnits = measure.cells.some((cell) => ![null, 'units'].includes(read(cell)));
  return (cell) => {
    const value = read(cell);
    if (value === null) return hasOtherThanUnits && !isHeadedUnits && !given.unit;
    return value === 'cases' ? isHeadedUnits : value !== 'units';
  };
}

/** The index of the first row that has this measure and something to count. */
function firstRowWith({ columns, misshapen }, place) {
  const cellsOf = (names, index) => names.flatMap((name) => columns[name]?.cells[columns[name].places[index]] ?? []);
  const counts = (index) =>
    !misshapen.has(index) &&
    cellsOf(STOCK_FIGURES, index).some((cell) => /[1-9]/.test(cell)) &&
    cellsOf(['sku', 'barcode', 'productName'], index).some((cell) => cell !== '');
  return columns.measure.places.findIndex((own, index) => own === place && counts(index));
}

/**
 * The user's answer for each word of the file's unit column that needs one, or undefined if none does. Throws a Question
 * about the first that has no answer.
 */
export function settleMeasures(rows, { given, remembered }, findings) {
  const { measure, qty } = rows.columns;
  const doubtful = measure?.cells.filter(doubtTest(rows.columns, given)) ?? [];
  const areTooMany = new Set(doubtful.map(keyOf)).size > MOST_WORDS_ASKED;
  if (areTooMany && qty && !given.unit && !namesUnitsOrCases(measure.cells)) throw askForUnit(findings);
  if (areTooMany || doubtful.length === 0) return undefined;

  const answers = doubtful.map((cell) => answerFor(cell, given.measures) ?? answerFor(cell, remembered.measures));
  for (const cell of doubtful.filter((word, at) => !answers[at] && String(word).length <= LONGEST_WORD)) {
    const index = firstRowWith(rows, measure.cells.indexOf(cell));
    const details = { row: rows.rowNumbers[index], heading: measure.field.heading, value: String(cell) };
    if (index >= 0) throw new Question('which_measure', details, 'measures', MEASURES);
  }
  return Object.fromEntries(answers.filter(Boolean));
}

/** As `readCell`, but the user's answer for the word comes first. */
export function readMeasure(cell, field, { measures }) {
  const [, answer] = answerFor(cell, measures) ?? [];
  return answer === 'neither' ? { fault: 'cell_not_measure' } : (answer ?? readCell(cell, field));
}
