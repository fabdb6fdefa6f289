import { reportStanding } from '../../../domain/reportStanding.js';
import { loadPublishedReports } from '../../supplierView/publishedReports.js';
import { todayOf } from '../../today.js';

/** Gives each published report among `summaries` its `standing`. Call it in the transaction that read them. */
export function withStandings(ctx, summaries) {
  const publishedBy = loadPublishedReports(ctx.db, ctx.actor.orgId);
  const today = todayOf(ctx);
  return summaries.map(({ number, endMonth, ...summary }) => {
    const distributor = { today, endMonth, ...publishedBy(summary.distributorId) };
    const standing = summary.state === 'published' ? reportStanding({ ...summary, number }, distributor) : null;
    return { ...summary, standing };
  });
}
