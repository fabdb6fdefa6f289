import { palette } from './palette.js';

// Shelfward's mark on a 48-unit square: three packs on a shelf, rising like a bar chart.
export const MARK = {
  size: 48,
  radius: 11,
  shapes: [
    { x: 11, y: 23, width: 7, height: 9, rx: 1.75, opacity: 0.6 },
    { x: 20.5, y: 17, width: 7, height: 15, rx: 1.75, opacity: 0.8 },
    { x: 30, y: 10.5, width: 7, height: 21.5, rx: 1.75, opacity: 1 },
    { x: 8.5, y: 34, width: 31, height: 3.5, rx: 1.75, opacity: 1 },
  ],
};

export function markSvg({ radius = MARK.radius, ground = palette.accent } = {}) {
  const shapes = MARK.shapes.map((shape) => {
    const attributes = Object.entries(shape).map(([name, value]) => `${name}="${value}"`);
    return `<rect ${attributes.join(' ')} fill="${palette.onAccent}"/>`;
  });
  const tile = `<rect width="${MARK.size}" height="${MARK.size}" rx="${radius}" fill="${ground}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARK.size} ${MARK.size}">${tile}${shapes.join('')}</svg>`;
}
