import {
  addDays,
  addMonths,
  dayIn,
  earlier,
  firstDayOf,
  HOUR_MS,
  lastDayOf,
  monthOf,
  monthRange,
} from '../../domain/calendar.js';
import { MONTHS_OF_SALES, PLACE } from './cast.js';
import { createDemand } from './demand.js';
import { createRandom } from './random.js';

/** The calendar, chance and demand that every part of the sample trade shares. */
export function createWorld(services) {
  const now = services.clock();
  const today = dayIn(PLACE.timeZone, now);
  const random = createRandom(2024);
  const months = monthRange(addMonths(monthOf(today), -MONTHS_OF_SALES), monthOf(today));

  /** An hour of a day, but never later than now. */
  const instant = (day, hour) => new Date(Math.min(now, Date.parse(day) + hour * HOUR_MS));

  /** A month's days, up to yesterday. */
  function pastDaysOf(month) {
    const last = earlier(lastDayOf(month), addDays(today, -1));
    return Array.from({ length: 31 }, (_, index) => addDays(firstDayOf(month), index)).filter((day) => day <= last);
  }

  const atStart = { ...services, now: instant(firstDayOf(months[0]), 6) };
  return {
    db: services.db,
    now,
    today,
    months,
    random,
    demand: createDemand(random, today),
    atStart,
    instant,
    pastDaysOf,
  };
}
