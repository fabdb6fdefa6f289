import { addMonths, firstDayOf, monthOf } from '../../domain/calendar.js';
import { saveOwnFigure, skuForecast } from '../../server/features/forecast/service.js';
import { savePlans } from '../../server/features/plans/service.js';

const PLANNED_MONTHS_AGO = [3, 2, 1, 0];

const inHundreds = (qty) => Math.round(qty / 100) * 100;

/** Plans made at the start of each recent month against the forecast of the time, opening stocks, and one own figure. */
export async function addPlans({ random, today, instant, now }, { analyst, products }) {
  for (const monthsAgo of PLANNED_MONTHS_AGO) {
    const ctx = { ...analyst, now: instant(firstDayOf(addMonths(monthOf(today), -monthsAgo)), 12) };
    const [plans, stocks] = [[], []];
    for (const { sku } of products) {
      const { forecast } = await skuForecast(ctx, { sku, horizon: monthsAgo === 0 ? 2 : 1 });
      const margin = random.chance(0.2) ? random.between(0.86, 0.97) : random.between(1.03, 1.12);
      plans.push(...forecast.map(({ month, qty }) => ({ sku, month, qty: inHundreds(qty * margin) })));
      if (monthsAgo === 0 && forecast.length > 0 && random.chance(0.7)) {
        const [{ month, qty }] = forecast;
        stocks.push({ sku, month, qty: inHundreds(qty * random.between(0.9, 2.2)) });
      }
    }
    await savePlans(ctx, { plans, stocks });
  }

  const { sku } = products.find(({ story }) => story === 'launched');
  const { month, qty } = (await skuForecast({ ...analyst, now }, { sku, horizon: 3 })).forecast.at(-1);
  await saveOwnFigure(
    { ...analyst, now },
    { sku, month, qty: inHundreds(qty * 1.3), reason: 'Daybreak lists it in all its shops' },
  );
}
