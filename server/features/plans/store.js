import { Problem } from '../../../domain/errors/index.js';
import { findFigure, storeFigure } from './queries.js';

/** Writes the figures in one transaction, unless one of them would replace a figure that its sender has not seen. */
export function storeFigures({ db, actor, now }, figures) {
  const stamp = { orgId: actor.orgId, updatedBy: actor.personId, updatedAt: now.toISOString() };
  return db.write(() => {
    const conflicts = [];
    for (const { kind, sku, seen, ...figure } of figures) {
      const record = { ...figure, ...stamp };
      const stored = findFigure(db, kind, record);
      // Agreeing is no conflict, which also makes a save safe to repeat.
      if (stored?.qty === figure.qty) continue;
      if (stored && seen !== undefined && seen !== stored.qty) {
        const { qty, name, email, updatedAt } = stored;
        conflicts.push({ kind, sku, month: figure.month, qty, by: name || email, at: updatedAt });
      } else storeFigure(db, kind, record);
    }
    if (conflicts.length > 0) throw new Problem('plan_conflict', { ...conflicts[0], conflicts });
  });
}
