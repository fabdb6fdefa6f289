// Packs as SVG. Each is drawn 100 high, with its bottom left corner at the origin.

const BRANDS = [
  ['#C8202B', '#FFFFFF'],
  ['#F28C1B', '#1F5C2E'],
  ['#1B5FAE', '#EAF4FF'],
  ['#2E8B47', '#F6E96B'],
  ['#F2C811', '#8A1F11'],
  ['#5B2C83', '#F7D9EC'],
  ['#20232A', '#E3B23C'],
  ['#E9EEF2', '#1B7FB8'],
  ['#D6457A', '#FFF3E0'],
  ['#118C8B', '#FFFFFF'],
];
const DRINKS = ['#3A1D12', '#E9902A', '#BFDDE8', '#C9DB7A', '#8E1B2E', '#D9EBF0'];

export const rect = (x, y, width, height, fill, more = '') =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${more}/>`;

const rounded = (outline, fill, print) =>
  `<path d="${outline}" fill="${fill}"/>${print}<path d="${outline}" fill="url(#round)"/>`;

const logo = (x, y, [main, ink]) =>
  `<ellipse cx="${x}" cy="${y}" rx="11" ry="7.5" fill="${ink}"/>` +
  `<path d="M${x - 7} ${y + 1}q2.5-6 4.5-1t4.5-1t5 0" fill="none" stroke="${main}" stroke-width="2"/>` +
  rect(x - 8, y + 10, 16, 1.6, ink);

const SHAPES = {
  bottle: (brand, drink) => ({
    width: 30,
    svg: rounded(
      'M4 0q-4 0-4-5v-54q0-13 10-28v-7h10v7q10 15 10 28v54q0 5-4 5z',
      drink,
      rect(9, -100, 12, 7, brand[0], 'rx="1.5"') + rect(0, -56, 30, 30, brand[0]) + logo(15, -44, brand),
    ),
  }),
  can: (brand) => ({
    width: 32,
    svg: rounded(
      'M3 0l-3-4v-62l3-5h26l3 5v62l-3 4z',
      '#C4C8CC',
      `${rect(0, -66, 32, 62, brand[0])}<path d="M0-10q14-18 32-12v6q-18-4-32 12z" fill="${brand[1]}"/>${logo(16, -48, brand)}`,
    ),
  }),
  carton: (brand, drink) => ({
    width: 38,
    svg:
      `${rect(0, -84, 38, 84, brand[0])}<path d="M0-84l3-10h32l3 10z" fill="#E4E2DA"/>${rect(22, -96, 9, 7, brand[1])}` +
      `${rect(0, -42, 38, 36, '#F7F3E8')}<circle cx="19" cy="-23" r="11" fill="${drink}"/>` +
      `<path d="M19-33q4-9 12-5q-4 8-12 5" fill="#3C8D3F"/>${logo(19, -66, brand)}${rect(34, -84, 4, 84, '#0003')}`,
  }),
};

export const pickBrand = (random) => random.pick(BRANDS);

export const pickPack = (random, brand = pickBrand(random)) =>
  SHAPES[random.pick(['bottle', 'bottle', 'can', 'carton'])](brand, random.pick(DRINKS));
