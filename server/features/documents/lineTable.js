import { sum } from '../../../domain/lists.js';
import { printable } from './fonts.js';
import { BOTTOM, fill, MARGIN, turnPage, WIDTH } from './page.js';
import { stack, typeset } from './typeset.js';
import { printedAmount, printedCases, printedNumber } from './wording.js';

const PADDING = 6;
const ROOM_FOR_NAMES = 150;

/** Gives each column the room that its widest cell needs, and the one that `grows` what is left. */
function measure(pdf, lines, columns) {
  const widths = columns.map(({ title, text, least = 0, grows }) => {
    if (grows) return 0;
    const heading = pdf.font('bold').fontSize(9).widthOfString(title);
    const cells = lines.map((line, index) => pdf.font('regular').widthOfString(printable(text(line, index))));
    return Math.max(least, heading, ...cells) + 1;
  });
  const rest = WIDTH - sum(widths) - 2 * PADDING * columns.length;
  return columns.map((column, index) => ({ ...column, width: widths[index] || rest }));
}

function columnsFor(pdf, { lines, currency }) {
  const amount = (minor) => (minor === null ? '–' : printedAmount(minor, currency));
  const number = { title: 'No.', text: (_, index) => String(index + 1), color: 'secondary' };
  const cases = lines.some(printedCases)
    ? [{ title: 'Cases', text: printedCases, color: 'secondary', right: true }]
    : [];
  const figures = [
    { title: 'Units', text: (line) => printedNumber(line.qty), least: 30, right: true },
    { title: 'Unit price', text: (line) => amount(line.price), right: true },
    { title: 'Amount', text: (line) => amount(line.price && line.price * line.qty), least: 46, right: true },
  ];

  const sku = { title: 'SKU', text: (line) => line.sku, least: 44 };
  const name = { title: 'Product', text: (line) => line.name, grows: true };
  const roomy = measure(pdf, lines, [number, sku, name, ...cases, ...figures]);
  if (roomy.find((column) => column.grows).width >= ROOM_FOR_NAMES) return roomy;

  // Long SKUs or large figures: the SKU and the cases go under the name.
  const under = (line) => [line.sku, printedCases(line)].filter(Boolean).join(' · ');
  return measure(pdf, lines, [number, { ...name, under }, ...figures]);
}

function cell(pdf, column, line, index) {
  const under = column.under ? [typeset(pdf, column.under(line), { ...column, size: 8, color: 'secondary' })] : [];
  return stack([typeset(pdf, column.text(line, index), column), ...under], 0);
}

function row(columns, cellOf) {
  const cells = columns.map(cellOf);
  function draw(y) {
    let x = MARGIN + PADDING;
    cells.forEach((block, index) => {
      block.draw(x, y + PADDING);
      x += columns[index].width + 2 * PADDING;
    });
  }
  return { height: Math.max(...cells.map((block) => block.height)) + 2 * PADDING - 2, draw };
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
    const { height, draw } = row(columns, (column) => cell(pdf, column, line, index));
    const needed = height + (index === contents.lines.length - 1 ? roomAfter : 0);
    if (y + needed > BOTTOM) y = drawHead(turnPage(pdf));
    draw(y);
    y += height;
    fill(pdf, 'hairline', MARGIN, y - 0.5, WIDTH, 0.5);
  });
  return y;
}
