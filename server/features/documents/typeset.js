import { palette } from '../../../domain/palette.js';
import { inVisualOrder } from './direction.js';
import { fitsBold, printable } from './fonts.js';

// Lines are broken here because PDFKit would set the words of Arabic and Hebrew from left to right.

const LEADING = 1.35;

function breakLines(pdf, paragraph, width) {
  const fits = (text) => pdf.widthOfString(text) <= width;
  if (fits(paragraph)) return [paragraph];
  const lines = [''];
  for (const word of paragraph.split(' ')) {
    const pieces = fits(word) ? [word] : word.match(/.\p{M}*/gu);
    pieces.forEach((piece, index) => {
      const longer = lines.at(-1) + (index === 0 && lines.at(-1) ? ' ' : '') + piece;
      if (fits(longer)) lines[lines.length - 1] = longer;
      else lines.push(piece);
    });
  }
  return lines;
}

/** Sets `text` within `width`, cutting nothing off. Gives a block: its `height`, and `draw(x, y)`. */
export function typeset(pdf, text, { width, size = 9, bold = false, color = 'text', right = false }) {
  const shown = printable(text).replace(/[^\S\n\u00A0]+/g, ' ');
  const takePen = () => pdf.font(bold && fitsBold(shown) ? 'bold' : 'regular').fontSize(size);
  takePen();
  const lines = shown
    .split('\n')
    .flatMap((paragraph) => breakLines(pdf, paragraph, width).map((line) => [line, paragraph]));

  function draw(x, y) {
    takePen().fillColor(palette[color]);
    lines.forEach(([line, paragraph], index) => {
      let left = right ? x + width - pdf.widthOfString(line) : x;
      for (const piece of inVisualOrder(line, paragraph)) {
        if (piece !== ' ') pdf.text(piece, left, y + index * size * LEADING, { lineBreak: false });
        left += pdf.widthOfString(piece);
      }
    });
  }
  return { height: lines.length * size * LEADING, draw };
}

/** Blocks one under another, as one block. */
export function stack(blocks, gap = 2) {
  return {
    height: blocks.reduce((height, block) => height + block.height + gap, -gap),
    draw(x, y) {
      let top = y;
      for (const block of blocks) {
        block.draw(x, top);
        top += block.height + gap;
      }
    },
  };
}
