// Every company, person, product and shop of the sample trade is invented.

export const PLACE = { timeZone: 'Europe/London', currency: 'GBP' };
export const MONTHS_OF_SALES = 30;

// A range is [name, pack size, price in pence, units a case, season, ...its flavours with their share of outlets].
export const SUPPLIERS = {
  brightwell: {
    name: 'Brightwell Drinks',
    email: 'marta.reyes@brightwell.test',
    prefix: 'BW',
    ranges: [
      ['Spring Water', '500 ml', 42, 24, 'summer', ['Still', 0.86], ['Sparkling', 0.68], ['Lime', 0.44]],
      ['Spring Water', '1.5 l', 68, 6, 'summer', ['Still', 0.72], ['Sparkling', 0.5]],
      ['Cola', '330 ml', 54, 24, 'even', ['Classic', 0.82], ['Zero', 0.7], ['Cherry', 0.58, 'declining']],
      ['Lemonade', '330 ml', 58, 24, 'summer', ['Cloudy', 0.66, 'delisted'], ['Pink', 0.42]],
      [
        'Juice',
        '1 l',
        135,
        12,
        'even',
        ['Orange', 0.7, 'overlooked'],
        ['Apple', 0.56],
        ['Cranberry', 0.3],
        ['Mango', 0.24],
      ],
      ['Iced Tea', '500 ml', 79, 12, 'summer', ['Peach', 0.52], ['Lemon', 0.4], ['Green', 0.22]],
      ['Tonic', '500 ml', 88, 12, 'festive', ['Indian', 0.54], ['Light', 0.36], ['Elderflower', 0.2]],
      ['Cordial', '750 ml', 210, 6, 'winter', ['Blackcurrant', 0.46], ['Spiced Ginger', 0.28]],
      ['Energy', '250 ml', 72, 24, 'even', ['Original', 0.6], ['Tropical', 0.34]],
      ['Kombucha', '330 ml', 118, 12, 'even', ['Raspberry', 0.5, 'launched'], ['Ginger', 0.32, 'launched']],
    ],
  },
  oakhill: {
    name: 'Oakhill Pantry',
    email: 'tomas.berg@oakhill.test',
    prefix: 'OP',
    ranges: [
      [
        'Crisps',
        '150 g',
        105,
        12,
        'summer',
        ['Sea Salt', 0.8],
        ['Cheddar', 0.66],
        ['Cider Vinegar', 0.56, 'delisted'],
        ['Paprika', 0.4, 'declining'],
      ],
      ['Biscuits', '300 g', 92, 12, 'winter', ['Oat', 0.7, 'overlooked'], ['Ginger', 0.5], ['Chocolate', 0.64]],
      ['Shortbread', '200 g', 165, 12, 'festive', ['Butter', 0.48], ['Almond', 0.24]],
      ['Porridge', '500 g', 140, 6, 'winter', ['Plain', 0.52], ['Honey', 0.34]],
      ['Flapjack', '60 g', 48, 24, 'even', ['Golden', 0.58], ['Raisin', 0.38], ['Protein', 0.46, 'launched']],
    ],
  },
};

export const CHAINS = ['Corner & Co', 'Daybreak', 'FreshWay', 'Milestone Fuel', 'Pennywise'];

// `bearing` is the middle of a distributor's side of the city, in turns from east.
export const LINKED_DISTRIBUTORS = [
  {
    name: 'Northgate Distribution',
    email: 'priya.nair@northgate.test',
    agents: ['sam.okafor', 'lucy.hart', 'daniel.moss', 'aisha.khan'],
    outletCount: 200,
    bearing: 0.25,
    links: {
      brightwell: { categories: ['Shelf', 'Fridge', 'Display'], sharesImages: true, sharesStock: true },
      oakhill: { categories: ['Shelf', 'Display'], sharesImages: true, sharesStock: true },
    },
  },
  {
    name: 'Riverside Wholesale',
    email: 'owen.price@riverside.test',
    agents: ['ella.novak', 'ben.carter'],
    outletCount: 100,
    bearing: 0.75,
    links: { brightwell: { categories: ['Shelf', 'Fridge'], sharesImages: false, sharesStock: true } },
  },
];

export const FILE_DISTRIBUTORS = [
  {
    name: 'Harbour Cash & Carry',
    suppliers: ['brightwell'],
    outletCount: 170,
    bearing: 0,
    layout: 'ledger',
    late: true,
  },
  { name: 'Moorland Trading', suppliers: ['brightwell', 'oakhill'], outletCount: 130, bearing: 0.5, layout: 'export' },
];
