import { Problem } from '../../../domain/errors/index.js';
import { applyReportedChains, listMovedByUndoing } from './chainQueries.js';
import { withdrawProducts } from './productQueries.js';
import { markUndone } from './queries.js';

/** Every figure follows from which reports are published, so only the catalogue needs putting back. */
export const withdrawReport = (ctx, report) =>
  ctx.db.write(() => {
    const { db, actor, now } = ctx;
    const moved = report.namesChains ? listMovedByUndoing(db, report) : [];
    const { changes } = markUndone(db, { number: report.number, personId: actor.personId, at: now.toISOString() });
    if (changes === 0) throw new Problem('report_not_published');
    applyReportedChains(ctx, report, moved);
    withdrawProducts(db, report);
  });
