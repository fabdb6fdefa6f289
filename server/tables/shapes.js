import { CELL_TYPES } from '../../domain/tables/cells.js';
import { isFilled, trimCell } from './layout.js';

const TOTAL =
  '(grand |sub-? ?|sous-)?total(s|e|es)?( g[eé]n[eé]ral)?|sum|(gesamt|zwischen)?summe|gesamt(ergebnis)?|totaal|razem|suma|ogółem|итого?|всего|разом|всього';
const IS_TOTAL = new RegExp(`^(${TOTAL}) ?:?$`, 'i');
const MENTIONS_TOTAL = new RegExp(`^(${TOTAL})[ :]|(^| )(${TOTAL}):?$`, 'i');

// With fewer rows than this, there is no telling what is usual.
const ROWS_FOR_A_HABIT = 20;

/** A totals row has a label and figures, and nothing else. A sale to a filling station named Total has more. */
export function totalsTest(fields, required) {
  const indexOf = (name) => fields.find((field) => field.name === name)?.index;
  const groups = required.map((group) => group.map(indexOf).filter((index) => index !== undefined));
  const texts = fields.filter((field) => !CELL_TYPES[field.type].isFigure).map((field) => field.index);
  // A list without quantities may end in a count of its rows, under any heading.
  const codes = indexOf('qty') === undefined ? fields.filter((field) => field.type === 'code') : [];
  const dates = fields.filter((field) => field.type === 'date');
  return (cells) => {
    // A sum dragged along the whole row adds up numeric codes too, but no sale is dated "Total".
    if (dates.some(({ index }) => IS_TOTAL.test(trimCell(cells[index])))) return true;
    if (codes.some(({ index }) => IS_TOTAL.test(trimCell(cells[index])))) {
      return cells.filter((cell) => /\p{L}/u.test(cell)).length === 1;
    }
    const isComplete = groups.every((group) => group.some((index) => isFilled(cells[index])));
    const isLabel = (cell) => (isComplete ? IS_TOTAL : MENTIONS_TOTAL).test(trimCell(cell));
    return texts.every((index) => !isFilled(cells[index]) || isLabel(cells[index])) && cells.some(isLabel);
  };
}

/** Gives a function from a row's cells to the code of what is wrong with its shape, if anything. */
export function shapeTest({ sheet, headingRow, body }) {
  const width = headingRow.cells.length;
  const shareOfRows = (test) => body.filter(({ cells }) => test(cells)).length / body.length;
  const rowsAreWide = shareOfRows((cells) => cells.filter(isFilled).length > 2) > 0.5;
  // Some programs leave out a row's last cells when they are empty, which shifts nothing.
  const rowsAreFull = body.length >= ROWS_FOR_A_HABIT && shareOfRows((cells) => isFilled(cells[width - 1])) >= 0.95;

  return (cells) => {
    if (rowsAreWide && cells.findIndex(isFilled) === cells.findLastIndex(isFilled)) return 'row_is_note';
    if (!sheet.cellsCanShift || cells.length === width) return null;
    if (cells.length < width) return rowsAreFull ? 'row_too_short' : null;
    return cells.slice(width).some(isFilled) ? 'row_too_wide' : null;
  };
}
