import { sum } from '../../../domain/lists.js';
import { BOTTOM, fill, MARGIN, turnPage, WIDTH } from './page.js';
import { typeset } from './typeset.js';
import { printedAmount, printedCases, printedNumber } from './wording.js';

const PADDING = 6;
const SKU_WIDTH = { least: 50, most: 100 };

function columnsFor(pdf, { lines, currency }) {
  const amount = (minor) => (minor === null ? '–' : printedAmount(minor, currency));
  const columns = [
    { title: 'No.', text: (_, index) => String(index + 1), color: 'secondary' },
    { title: 'SKU', text: (line) => line.sku, ...SKU_WIDTH },
    { title: 'Product', text: (line) => line.name, most: 0 },
    lines.some(printedCases) && { title: 'Cases', text: printedCases, color: 'secondary', right: true },
    { title: 'Units', text: (line) => printedNumber(line.qty), least: 34, right: true },
    { title: 'Unit price', text: (line) => amount(line.price), least: 52, right: true },
    { title: 'Amount', text: (line) => amount(line.price && line.price * line.qty), least: 56, right: true },
  ].filter(Boolean);

  // Figures get the room that they need, and the product's name what is left.
  const widths = columns.map(({ title, text, least = 0, most = Infinity }) => {
    if (most === 0) return 0;
    const heading = pdf.font('bold').fontSize(9).widthOfString(title);
    const cells = lines.map((line, index) => pdf.font('regular').widthOfString(text(line, index)));
    return Math.min(most, Math.max(least, heading, ...cells) + 1);
  });
  const rest = WIDTH - sum(widths) - 2 * PADDING * columns.length;
  return columns.map((column, index) => ({ ...column, width: widths[index] || rest }));
}

function row(columns, cellOf) {
  const cells = columns.map(cellOf);
  function draw(y) {
    let x = MARGIN + PADDING;
    cells.forEach((cell, index) => {
      cell.draw(x, y + PADDING);
      x += columns[index].width + 2 * PADDING;
    });
  }
  return { height: Math.max(...cells.map((cell) => cell.height)) + 2 * PADDING - 2, draw };
}

/**
 * Draws the lines from `top` on, under a heading on each page, and gives where they end. The last line goes on a page
 * that has `roomAfter` it, so that the total never stands alone.
 */
export function drawLines(pdf, contents, { top, roomAfter }) {
  const columns = columnsFor(pdf, contents);
  const head = row(columns, (column) => typeset(pdf, column.title, { ...column, bold: true, color: 'onQuiet' }));
  function drawHead(y) {
    head.draw(y);
    fill(pdf, 'accent', MARGIN, y + head.height - 1, WIDTH, 1);
    return y + head.height;
  }

  let y = drawHead(top);
  contents.lines.forEach((line, index) => {
    const { height, draw } = row(columns, (column) => typeset(pdf, column.text(line, index), column));
    const needed = height + (index === contents.lines.length - 1 ? roomAfter : 0);
    if (y + needed > BOTTOM) y = drawHead(turnPage(pdf));
    draw(y);
    y += height;
    fill(pdf, 'hairline', MARGIN, y - 0.5, WIDTH, 0.5);
  });
  return y;
}
