import { dayIn, monthOf } from '../domain/calendar.js';

/** The day that it is in the acting organisation's time zone. */
export const todayOf = ({ actor, now }) => dayIn(actor.org.timeZone, now);

export const presentMonthOf = (ctx) => monthOf(todayOf(ctx));
