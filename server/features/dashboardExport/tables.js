import { gridCell } from '../../../domain/distribution.js';
import { NO_CHAIN } from '../../../domain/schemas/analytics.js';

const FINDINGS = { loss: 'Distribution lost', gain: 'Distribution gained', gap: 'Gap', stock: 'Stock running out' };

export const placeName = ({ id, name }) => name ?? (id === NO_CHAIN ? 'No chain' : 'Other chains');
export const unitName = (measure, currency) => (measure === 'value' ? `${currency} at list price` : measure);

/** `columns` go from a heading to the name of an item's field, or to a function of the item. */
const table = (items, columns) => [
  Object.keys(columns),
  ...items.map((item) =>
    Object.values(columns).map((cell) => (typeof cell === 'string' ? item[cell] : cell(item)) ?? null),
  ),
];

const PRODUCT = { SKU: 'sku', Product: 'name' };
const REACH = { 'Distribution (%)': 'percent', 'Buying outlets': 'outlets', 'Active outlets': 'activeOutlets' };
const MONTH = { Month: 'month', 'In the period': ({ inPeriod }) => (inPeriod ? 'Yes' : 'No') };
const MONTH_NOTE = { Note: ({ soFar, incomplete }) => (incomplete ? 'Reports missing' : soFar ? 'So far' : null) };

function headlineTable({ headline: { sellIn, distribution, buyingOutlets, skusPerOutlet } }, { unit, amount }) {
  const row = (name, value, { change, compared }, changeUnit, shown = (figure) => figure) => [
    name,
    shown(value),
    change,
    changeUnit,
    compared && shown(compared.now),
    compared && shown(compared.before),
  ];
  const count = (name, value) => row(name, value, { change: null, compared: null }, null);
  return [
    ['Figure', 'Value', 'Change', 'Change in', 'Like for like: this period', 'Like for like: period before'],
    row(`Sell-in (${unit})`, sellIn.volume, sellIn, 'percent', amount),
    row('Numeric distribution (%)', distribution.percent, distribution, 'points'),
    row('Buying outlets', buyingOutlets.outlets, buyingOutlets, 'outlets'),
    row('SKUs per buying outlet', skusPerOutlet.value, skusPerOutlet, 'SKUs'),
    count('Active outlets', buyingOutlets.activeOutlets),
    count('Outlets gained', buyingOutlets.gained),
    count('Outlets lost', buyingOutlets.lost),
  ];
}

const findingsTable = ({ findings }, { unit, amount }) =>
  table(findings, {
    Finding: ({ kind }) => FINDINGS[kind],
    ...PRODUCT,
    Where: ({ place }) => place && placeName(place),
    Outlets: 'outlets',
    'Distribution there (%)': ({ place }) => place?.percent,
    'Distribution elsewhere (%)': 'usualPercent',
    'Days of stock': 'days',
    [`At stake (${unit})`]: ({ volume }) => amount(volume),
  });

const sellInTable = ({ months }, { unit, amount }) =>
  table(months, {
    ...MONTH,
    [`Sell-in (${unit})`]: ({ volume }) => amount(volume),
    [`Last year (${unit})`]: ({ lastYear }) => amount(lastYear),
    [`Shipments (${unit})`]: ({ shipments }) => amount(shipments),
    ...MONTH_NOTE,
  });

const skuTable = ({ skus }, { unit, amount }) =>
  table(skus, {
    ...PRODUCT,
    ...REACH,
    'Change (points)': 'change',
    'Outlets gained': 'gained',
    'Outlets lost': 'lost',
    [`Sell-in (${unit})`]: ({ volume }) => amount(volume),
  });

const trendTable = ({ months }) => table(months, { ...MONTH, ...REACH, ...MONTH_NOTE });

const gridTable = (skus, grid) => [
  [...Object.keys(PRODUCT), ...grid.columns.map((place) => `${placeName(place)} (%)`)],
  ...skus.map(({ sku, name }, row) => [
    sku,
    name,
    ...grid.columns.map((_, column) => gridCell(grid, row, column).percent),
  ]),
];

const photoTable = ({ photos: { cells, chains, categories } }) =>
  table(cells, {
    Category: ({ categoryId }) => categories.find(({ id }) => id === categoryId).name,
    Chain: ({ chainId }) => placeName(chains.find(({ id }) => id === chainId)),
    Photos: 'count',
    'Share (%)': 'percent',
  });

/** Each card's title, and its `rows(figures, {unit, amount})`, where `amount` turns a volume into what is written. */
export const CARD_TABLES = {
  headline: { name: 'Headline figures', rows: headlineTable },
  findings: { name: 'What changed', rows: findingsTable },
  sellIn: { name: 'Sell-in by month', rows: sellInTable },
  skus: { name: 'Distribution by SKU', rows: skuTable },
  trend: { name: 'Distribution by month', rows: trendTable },
  distributor: { name: 'Distribution by distributor', rows: ({ skus, grids }) => gridTable(skus, grids.distributor) },
  chain: { name: 'Distribution by chain', rows: ({ skus, grids }) => gridTable(skus, grids.chain) },
  photos: { name: 'Photo reports', rows: photoTable },
};
