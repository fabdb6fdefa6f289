import { CHAINS } from './cast.js';

export const CITY_CENTRE = { lat: 53.8, lng: -1.55 };
const KM_PER_DEGREE = { lat: 111, lng: 66 };
const SHARE_IN_CHAINS = 0.68;

const PLACES =
  'Abbey Alder Ash Beacon Birch Bridge Canal Castle Chapel Church Elm Fern Forge Grange Hazel Heath Holly Kiln Lark Manor Market Meadow Mill Moor Orchard Park Quarry Spring Station Tannery Vale Weaver Willow'.split(
    ' ',
  );
const WAYS = ['Road', 'Street', 'Lane', 'Avenue', 'Parade', 'Green'];
const KEEPERS =
  'Ahmed Bailey Chen Dawson Evans Farooq Gill Holt Iqbal Jones Kaur Lowe Malik Nowak Osei Patel Quinn Rossi Singh Tate Usman Walsh Young'.split(
    ' ',
  );
const TRADES = ['Stores', 'Mini Market', 'News', 'Food & Wine', 'Grocers', 'Deli', 'Convenience'];

/** Shops on one side of the city, in order around it, so that a run of them makes an agent's patch. */
export function inventOutlets(random, { outletCount, bearing }) {
  const outlets = new Map();
  while (outlets.size < outletCount) {
    const street = `${random.pick(PLACES)} ${random.pick(WAYS)}`;
    const chain = random.chance(SHARE_IN_CHAINS) ? random.pick(CHAINS) : null;
    const name = chain ? `${chain} ${street}` : `${random.pick(KEEPERS)}’s ${random.pick(TRADES)}`;
    if (outlets.has(name)) continue;

    const angle = 2 * Math.PI * (bearing + (outlets.size / outletCount - 0.5) * 0.4);
    const km = 0.6 + 7 * Math.sqrt(random.next());
    outlets.set(name, {
      name,
      chain,
      code: `C${1001 + outlets.size}`,
      address: `${random.integer(1, 180)} ${street}, Leeds`,
      lat: Number((CITY_CENTRE.lat + (km * Math.sin(angle)) / KM_PER_DEGREE.lat).toFixed(5)),
      lng: Number((CITY_CENTRE.lng + (km * Math.cos(angle)) / KM_PER_DEGREE.lng).toFixed(5)),
      size: random.between(0.6, 1.3) * (chain ? 1.2 : 0.85),
      firstCall: random.integer(0, 1000),
    });
  }
  return [...outlets.values()];
}
