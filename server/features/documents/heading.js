import { palette } from '../../../domain/palette.js';
import { fill, MARGIN, PAGE, RIGHT, WIDTH } from './page.js';
import { stack, typeset } from './typeset.js';

const TITLE_WIDTH = 120;
const FACTS_WIDTH = 220;
const LABEL_WIDTH = 75;
const TILE = { height: 60, widest: 120, padding: 6 };
const TOP = 34;

const oneLine = (text) => text.trim().replace(/,?\s*\n\s*/g, ', ');

const tileWidth = ({ ratio }) => Math.min(TILE.widest, TILE.height * Math.max(1, ratio));
const logoRoom = (logo) => (logo ? tileWidth(logo) + 16 : 0);

function drawLogo(pdf, logo) {
  const { height, padding } = TILE;
  const width = tileWidth(logo);
  pdf.roundedRect(MARGIN, TOP, width, height, 8).fill(palette.card);
  const fit = [width - 2 * padding, height - 2 * padding];
  pdf.image(Buffer.from(logo.bytes), MARGIN + padding, TOP + padding, { fit, align: 'center', valign: 'center' });
}

/** The blue band with the company and the document's name. Gives where it ends. */
export function drawBand(pdf, { company, title, number }, logo) {
  const white = { color: 'onAccent', width: WIDTH - logoRoom(logo) - TITLE_WIDTH - 12 };
  const details = [
    oneLine(company.address),
    `Tax ID: ${company.taxId}`,
    `Bank account: ${oneLine(company.bankAccount)}`,
  ];
  const sender = stack([
    typeset(pdf, company.legalName, { ...white, size: company.legalName.length > 60 ? 12 : 16, bold: true }),
    typeset(pdf, details.join('\n'), white),
  ]);
  const atRight = { ...white, width: TITLE_WIDTH, right: true };
  const name = stack([
    typeset(pdf, number, { ...atRight, size: 16, bold: true }),
    typeset(pdf, title, { ...atRight, size: 11 }),
  ]);

  const end = TOP + Math.max(sender.height, TILE.height) + 26;
  fill(pdf, 'accent', 0, 0, PAGE.width, end);
  if (logo) drawLogo(pdf, logo);
  sender.draw(MARGIN + logoRoom(logo), TOP);
  name.draw(RIGHT - TITLE_WIDTH, TOP);
  return end;
}

function factRow(pdf, [label, text]) {
  const name = typeset(pdf, label, { width: LABEL_WIDTH, color: 'onQuiet' });
  const value = typeset(pdf, text, { width: FACTS_WIDTH - LABEL_WIDTH, right: true });
  function draw(x, y) {
    name.draw(x, y);
    value.draw(x + LABEL_WIDTH, y);
  }
  return { height: Math.max(name.height, value.height), draw };
}

/** The pale block with the other party and the dates. Gives where it ends. */
export function drawFacts(pdf, { party, facts }, top) {
  const width = WIDTH - FACTS_WIDTH - 32;
  const receiver = stack([
    typeset(pdf, party.label, { width, color: 'onQuiet' }),
    typeset(pdf, party.name, { width, size: 12, bold: true }),
    ...party.details.filter(Boolean).map((text) => typeset(pdf, oneLine(text), { width })),
  ]);
  const rows = facts.map((fact) => factRow(pdf, fact));
  const list = stack(rows, 4);

  const height = Math.max(receiver.height, list.height) + 36;
  fill(pdf, 'quiet', 0, top, PAGE.width, height);
  receiver.draw(MARGIN, top + 19);
  list.draw(RIGHT - FACTS_WIDTH, top + 19);
  return top + height;
}
