// Draws the pictures in assets/ from the mark: node dev/drawIcons.js
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { markSvg } from '../domain/mark.js';

const CLEAR = { r: 0, g: 0, b: 0, alpha: 0 };

const draw = (size, options) => sharp(Buffer.from(markSvg(options)), { density: 1600 }).resize(size);
const save = (picture, name) => picture.toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));

// iOS rounds an icon itself and refuses transparency. Android shows only the middle two thirds.
await save(draw(1024, { radius: 0 }).removeAlpha(), 'icon');
await save(
  draw(640, { ground: 'none' }).extend({ top: 192, bottom: 192, left: 192, right: 192, background: CLEAR }),
  'adaptive-icon',
);
await save(draw(512), 'splash');
await save(draw(96), 'favicon');
