import { countWaiting, placeCopies, releaseCopies } from './copies.js';
import { tellOfEnd, tellOfMatches } from './letters.js';
import { close } from './queries.js';
import { ownLink } from './sides.js';
import { endContinued, reopenContinued } from './termQueries.js';
import { editedTerms, storeHandover, storeSharing, storeSkus } from './terms.js';

export async function changeSkus(ctx, change) {
  const { db } = ctx;
  const linkToReview = await db.write(() => {
    const link = ownLink(ctx, change.id);
    const waitedBefore = countWaiting(db, link);
    storeSkus(ctx, editedTerms(ctx, link, change));
    if (link.state !== 'active') return null;
    releaseCopies(db, link);
    placeCopies(db, link);
    return countWaiting(db, link) > waitedBefore ? link : null;
  });
  if (linkToReview) tellOfMatches(ctx, linkToReview);
}

export function changeHandover(ctx, change) {
  const link = ownLink(ctx, change.id);
  storeHandover(ctx, editedTerms(ctx, link, change));
  if (link.state !== 'active') return;
  reopenContinued(ctx.db, link);
  endContinued(ctx.db, link.id);
}

export function changeSharing(ctx, change) {
  storeSharing(ctx, editedTerms(ctx, ownLink(ctx, change.id), change));
}

export function decideMatches(ctx, { id, matches }) {
  placeCopies(ctx.db, ownLink(ctx, id, ['active']), matches);
}

export async function endLink(ctx, { id }) {
  const ended = await ctx.db.write(() => {
    const link = ownLink(ctx, id, ['active']);
    close(ctx.db, { id, state: 'ended', at: ctx.now.toISOString() });
    releaseCopies(ctx.db, link);
    return link;
  });
  tellOfEnd(ctx, ended);
}
