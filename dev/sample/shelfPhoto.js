import sharp from 'sharp';
import { createRandom } from './random.js';
import { pickBrand, pickPack, rect } from './shelfGoods.js';

const WIDTH = 960;
const HEIGHT = 720;

const SHADES = `
  <linearGradient id="round"><stop stop-opacity=".35"/><stop offset=".28" stop-color="#fff" stop-opacity=".4"/>
    <stop offset=".45" stop-color="#fff" stop-opacity="0"/><stop offset="1" stop-opacity=".45"/></linearGradient>
  <linearGradient id="under" x2="0" y2="1"><stop stop-opacity=".6"/><stop offset="1" stop-opacity="0"/></linearGradient>`;

function priceTag(random, x, y) {
  const paper = random.chance(0.25) ? '#FFD92E' : '#FAFAF5';
  return rect(x, y + 2, 42, 14, paper) + rect(x + 3, y + 5, 16, 2, '#777') + rect(x + 24, y + 5, 14, 8, '#333');
}

/** One shelf, filled with runs of the same pack. A few facings have been sold, and show the pack behind or nothing. */
function stockedShelf(random, { left, right, top, height, edge, brand }) {
  const floor = top + height - 18;
  const parts = [rect(left, top, right - left, height * 0.6, 'url(#under)'), rect(left, floor, right - left, 18, edge)];
  let x = left + 6;
  while (x < right - 50) {
    const pack = pickPack(random, brand);
    const scale = ((height - 26) / 100) * random.between(0.84, 1);
    const width = pack.width * scale;
    parts.push(priceTag(random, x + 4, floor));
    for (let facings = random.integer(2, 5); facings > 0 && x + width < right; facings -= 1) {
      const sold = random.chance(0.1);
      const place = `translate(${x + random.between(0, 2)} ${floor}) scale(${sold ? scale * 0.86 : scale})`;
      if (!sold || random.chance(0.5)) parts.push(`<g transform="${place}">${pack.svg}</g>`);
      x += width + 2;
    }
    x += 5;
  }
  return parts.join('');
}

function shelves(random, { count, top, bottom, ...shelf }) {
  const height = (bottom - top) / count;
  const draw = (_, index) => stockedShelf(random, { ...shelf, height, top: top + index * height });
  return Array.from({ length: count }, draw).join('');
}

function aisle(random, bottom = HEIGHT + 50) {
  const back = random.pick(['#8D8A82', '#6F747A', '#A39B8B', '#55504A']);
  const edge = random.pick(['#D9D7D0', '#B5252B', '#2F5D3A', '#33363B']);
  const rows = { count: random.integer(4, 5), left: -70, right: WIDTH + 110, top: -50, bottom, edge };
  return rect(-100, -100, WIDTH + 200, HEIGHT + 200, back) + shelves(random, rows);
}

function shopFloor(random) {
  const joints = Array.from({ length: 11 }, (_, index) => `M${index * 110 - 70} 560L${index * 170 - 370} 800`);
  return (
    `${aisle(random, 560)}${rect(-100, -100, WIDTH + 200, 660, '#D8D4CA', 'fill-opacity=".5"')}` +
    rect(-100, 560, WIDTH + 200, 260, random.pick(['#CFC8BA', '#B9BCBD', '#C2AE92'])) +
    `<path d="${joints.join('')}M-100 610h1200M-100 690h1200" stroke="#0002" stroke-width="2"/>` +
    '<ellipse cx="480" cy="692" rx="330" ry="20" fill="#0004"/>'
  );
}

function banner([main, ink], x, y, width, height) {
  const middle = y + height / 2;
  return (
    `${rect(x, y, width, height, main, 'rx="6"')}<ellipse cx="480" cy="${middle}" rx="110" ry="${height * 0.36}" fill="${ink}"/>` +
    `<path d="M410 ${middle + 4}q14-28 28-4t28 0t28 0t28 0t28-4" fill="none" stroke="${main}" stroke-width="8" stroke-linecap="round"/>`
  );
}

function fridge(random) {
  const door = (x) =>
    rect(x, 100, 280, 540, '#CFE8FF', 'fill-opacity=".1" stroke="#1D2024" stroke-width="14"') +
    `<path d="M${x + 130} 107h70l-150 526h-43v-100z" fill="#fff" fill-opacity=".13"/>`;
  return [
    shopFloor(random),
    rect(188, 18, 584, 676, '#24272B', 'rx="10"'),
    banner(pickBrand(random), 196, 26, 568, 64),
    rect(200, 100, 560, 540, '#E4EFF5'),
    shelves(random, { count: 4, left: 206, right: 754, top: 104, bottom: 634, edge: '#C9D2D8' }),
    door(200),
    door(480),
    ...[458, 494].map((x) => rect(x, 300, 8, 140, '#B8BEC4', 'rx="4"')),
    ...[656, 666, 676].map((y) => rect(220, y, 520, 4, '#0B0C0E')),
  ].join('');
}

function display(random) {
  const brand = pickBrand(random);
  return [
    shopFloor(random),
    rect(270, 120, 420, 574, brand[0]),
    rect(284, 140, 392, 470, '#B99B6F'),
    banner(brand, 256, 30, 448, 110),
    shelves(random, {
      count: random.integer(3, 4),
      left: 284,
      right: 676,
      top: 140,
      bottom: 610,
      edge: brand[0],
      brand,
    }),
    banner(brand, 270, 616, 420, 76),
    '<circle cx="690" cy="70" r="48" fill="#FFD92E" stroke="#C8202B" stroke-width="5"/>',
    '<g fill="none" stroke="#C8202B" stroke-width="6"><circle cx="674" cy="56" r="8"/><circle cx="706" cy="84" r="8"/><path d="M706 46l-32 48"/></g>',
  ].join('');
}

const SCENES = { shelf: aisle, fridge, display };

/** A JPEG of a 'shelf', 'fridge' or 'display', the same for the same seed, held a little askew as by hand. */
export function drawShelfPhoto({ scene = 'shelf', seed = 1 } = {}) {
  const random = createRandom(seed);
  const held = `rotate(${random.between(-2, 2)}) skewY(${random.between(-2, 2)}) scale(${random.between(1, 1.12)})`;
  const view = `translate(${WIDTH / 2 + random.between(-35, 35)} ${HEIGHT / 2}) ${held} translate(${-WIDTH / 2} ${-HEIGHT / 2})`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <defs>${SHADES}</defs><g transform="${view}">${SCENES[scene](random)}</g></svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
}
