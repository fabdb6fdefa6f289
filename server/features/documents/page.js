import { palette } from '../../../domain/palette.js';

// A4, in points.
export const PAGE = { width: 595.28, height: 841.89 };
export const MARGIN = 42;
export const WIDTH = PAGE.width - 2 * MARGIN;
export const RIGHT = MARGIN + WIDTH;
export const BOTTOM = PAGE.height - 58;

export const fill = (pdf, color, ...box) => pdf.rect(...box).fill(palette[color]);

export function turnPage(pdf) {
  pdf.addPage();
  return MARGIN;
}
