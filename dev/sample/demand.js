import { dayNumber } from '../../domain/calendar.js';
import { CHAINS } from './cast.js';

const SEASONS = {
  even: [0.94, 0.95, 0.98, 1, 1.02, 1.04, 1.05, 1.04, 1, 0.98, 0.98, 1.06],
  summer: [0.72, 0.74, 0.84, 0.98, 1.16, 1.36, 1.46, 1.38, 1.06, 0.86, 0.76, 0.8],
  winter: [1.3, 1.2, 1.06, 0.92, 0.8, 0.72, 0.7, 0.74, 0.92, 1.12, 1.26, 1.36],
  festive: [0.7, 0.78, 0.86, 0.92, 0.96, 1, 1.02, 1, 0.92, 0.98, 1.24, 1.7],
};
const WORKING_DAYS_BETWEEN_ORDERS = 15;
const MONTHLY_GROWTH = 0.006;

const clamp = (share) => Math.min(1, Math.max(0, share));

// How much of its usual reach a product has, by how many months ago it is.
const STORIES = {
  launched: (monthsAgo) => clamp((6.5 - monthsAgo) / 6),
  declining: (monthsAgo) => clamp(0.25 + monthsAgo / 16),
  delisted: (monthsAgo, chain) => (chain === CHAINS[2] && monthsAgo < 3.2 ? 0.05 : 1),
  overlooked: (monthsAgo, chain) => (chain === CHAINS[4] ? 0.15 : 1),
};

/** Counts Mondays to Fridays since 1970, and is null on a weekend. */
export function workingDayNumber(day) {
  const sinceMonday = dayNumber(day) + 3;
  return sinceMonday % 7 < 5 ? Math.floor(sinceMonday / 7) * 5 + (sinceMonday % 7) : null;
}

/** What shops order: each keeps its own range of products, and buys more or less of them with the seasons. */
export function createDemand(random, today) {
  const reluctance = new Map();

  function stocks(outlet, product, monthsAgo) {
    const key = outlet.name + product.sku;
    if (!reluctance.has(key)) reluctance.set(key, random.next());
    const story = STORIES[product.story]?.(monthsAgo, outlet.chain) ?? 1;
    return reluctance.get(key) < product.reach * story * Math.sqrt(outlet.size);
  }

  /** One order's lines, as `{product, qty}`. */
  function basket(outlet, products, day) {
    const monthsAgo = (dayNumber(today) - dayNumber(day)) / 30.4;
    const wanted = products.filter((product) => stocks(outlet, product, monthsAgo) && random.chance(0.6));
    return wanted.map((product) => {
      const season = SEASONS[product.season][Number(day.slice(5, 7)) - 1];
      const cases = (1.2 + 3 * product.reach) * outlet.size * season * (1 - MONTHLY_GROWTH * monthsAgo);
      return { product, qty: Math.max(1, Math.round(cases * random.between(0.6, 1.4))) * product.unitsPerCase };
    });
  }

  /** The day's orders, as `{outlet, lines}`. Now and then a shop goes quiet for a season. */
  function ordersOn(day, outlets, products) {
    const number = workingDayNumber(day);
    if (number === null) return [];
    const isDue = ({ firstCall }) =>
      (number + firstCall) % WORKING_DAYS_BETWEEN_ORDERS === 0 && (number + firstCall) % 1000 > 110;
    return outlets
      .filter(isDue)
      .map((outlet) => ({ outlet, lines: basket(outlet, products, day) }))
      .filter(({ lines }) => lines.length > 0);
  }

  return { basket, ordersOn };
}
