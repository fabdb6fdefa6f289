import PDFDocument from 'pdfkit';
import { sum } from '../../../domain/lists.js';
import { linesTotal } from '../../../domain/money.js';
import { FACES, unprintable } from './fonts.js';
import { drawBand, drawFacts } from './heading.js';
import { drawLines } from './lineTable.js';
import { BOTTOM, fill, MARGIN, PAGE, RIGHT, WIDTH } from './page.js';
import { stack, typeset } from './typeset.js';
import { printedAmount, printedCount } from './wording.js';

const TOTAL_WIDTH = 250;
const INSET = 6;

function notesOn(contents) {
  const { lines, currency } = contents;
  const units = sum(lines.map((line) => line.qty));
  const unpriced = lines.filter((line) => line.price === null).length;
  return [
    `${printedCount(lines.length, 'line')}, ${printedCount(units, 'unit')}. Prices are in ${currency}.`,
    unpriced > 0 && `The total leaves out ${printedCount(unpriced, 'line')} with no price.`,
    unprintable(JSON.stringify(contents)).length > 0 &&
      'A code in the form [U+…] is the Unicode number of a character that cannot be printed here.',
  ].filter(Boolean);
}

function closing(pdf, contents) {
  const { lines, currency } = contents;
  const small = { width: WIDTH - TOTAL_WIDTH - 24, color: 'secondary' };
  const notes = stack(notesOn(contents).map((note) => typeset(pdf, note, small)));
  const large = { width: TOTAL_WIDTH - INSET, size: 13, bold: true, color: 'accent' };
  const total = `${printedAmount(linesTotal(lines), currency)} ${currency}`;

  function draw(y) {
    const left = RIGHT - TOTAL_WIDTH;
    notes.draw(MARGIN + INSET, y + 14);
    fill(pdf, 'accent', left, y - 1, TOTAL_WIDTH, 1.5);
    typeset(pdf, 'Total', large).draw(left, y + 11);
    typeset(pdf, total, { ...large, right: true }).draw(left, y + 11);
  }
  return { height: notes.height + 20, draw };
}

function numberPages(pdf, name) {
  const { count } = pdf.bufferedPageRange();
  const style = { width: WIDTH, size: 8, color: 'secondary' };
  for (let page = 0; page < count; page += 1) {
    pdf.switchToPage(page);
    typeset(pdf, name, style).draw(MARGIN, BOTTOM + 16);
    typeset(pdf, `Page ${page + 1} of ${count}`, { ...style, right: true }).draw(MARGIN, BOTTOM + 16);
  }
}

/** A worker's task: the PDF of a document's frozen `contents`. The same contents always give the same bytes. */
export function drawDocument(ctx, { contents, logo }) {
  const name = `${contents.title} ${contents.number}`;
  const pdf = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    font: null,
    lang: 'en',
    bufferPages: true,
    info: {
      Title: name,
      Author: contents.company.legalName,
      Creator: 'Shelfward',
      CreationDate: new Date(contents.issuedAt),
    },
  });
  for (const [font, face] of Object.entries(FACES)) pdf.registerFont(font, face);

  const top = drawFacts(pdf, contents, drawBand(pdf, contents, logo)) + 20;
  const end = closing(pdf, contents);
  end.draw(drawLines(pdf, contents, { top, roomAfter: end.height }));
  numberPages(pdf, name);
  pdf.end();

  const chunks = [];
  for (let chunk = pdf.read(); chunk; chunk = pdf.read()) chunks.push(chunk);
  return Buffer.concat(chunks);
}
