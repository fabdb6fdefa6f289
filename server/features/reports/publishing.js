import { formatToRemember } from '../../tables/read.js';
import { badRowsCsv } from '../../tables/rows.js';
import { outletSearchKey } from '../catalogue/service.js';
import { assess } from './assess.js';
import { outletDetails, writeBatch } from './batch.js';
import { describeOutlet } from './batchQueries.js';
import { applyReportedChains, keepChainsSetByHand, listMovedByPublishing } from './chainQueries.js';
import { loadContents } from './contents.js';
import { checkChoices, describe } from './preview.js';
import { holdProducts } from './productQueries.js';
import * as queries from './queries.js';

function remember({ db }, { report, items }) {
  const { orgId, distributorId } = report;
  queries.saveFormat(db, report, formatToRemember(report.findings, queries.findFormat(db, report)));
  for (const { key, code, isUnknown, action, product } of items) {
    const wasRenamed = isUnknown && product && product.skuKey !== key;
    if (action === 'match' || action === 'ignore' || wasRenamed) {
      queries.saveItemCode(db, { orgId, distributorId, key, code, productId: product?.id ?? null });
    }
  }
}

/** The `first` outlet's name, address and position, with the gaps filled from the `second`. A code alone is no name. */
function withGapsFilled(first, second) {
  const isNamed = ({ name, code }) => name !== code;
  const { lat, lng } = first.lat === null ? second : first;
  const { name } = [first, second].find(isNamed) ?? first;
  return { name, address: first.address || second.address, lat, lng };
}

/** Gives outlets what earlier files left out. Nothing that is there is changed, unless those files have been undone. */
function fillInOutlets({ db, now }, { report, outlets }) {
  for (const { named, known } of outlets.filter((outlet) => outlet.isKept && outlet.known)) {
    const given = outletDetails(named);
    const { name, address, lat, lng } = known.hidden ? withGapsFilled(given, known) : withGapsFilled(known, given);
    if (name === known.name && address === known.address && lat === known.lat) continue;
    const searchKey = outletSearchKey({ name, address, code: known.code });
    const details = { name, address, lat, lng, searchKey, updatedAt: now.toISOString() };
    describeOutlet(db, { ...details, orgId: report.orgId, number: known.number });
  }
}

/** A worker's job: writes a report's rows out of sight, then makes them count in one transaction. */
export async function publishRows(ctx, { report, choices }) {
  const { db, media, now } = ctx;
  const assessment = assess(ctx, report, loadContents(ctx, report));
  const description = describe(ctx, assessment);
  // Another report may have been published while this one waited.
  checkChoices(description, choices);
  await writeBatch(ctx, assessment);

  const { rows, bad, faultOf, range, totals, items } = assessment;
  const productNumbers = items.filter((item) => item.isKept).map(({ product }) => product.number);
  const outcome = {
    ...range,
    preview: description.preview,
    overlap: description.preview.overlap ? choices.overlap : null,
    badRowsKey: bad.length > 0 ? await media.save(report.orgId, badRowsCsv(rows, bad, faultOf)) : null,
    publishedAt: now.toISOString(),
  };
  await db.write(() => {
    if (report.kind === 'outlets') keepChainsSetByHand(db, report);
    const moved = listMovedByPublishing(db, report);
    queries.saveTotals(db, report, totals);
    queries.markPublished(db, report, outcome);
    applyReportedChains(ctx, report, moved);
    fillInOutlets(ctx, assessment);
    holdProducts(db, report, productNumbers);
    remember(ctx, assessment);
  });
}
