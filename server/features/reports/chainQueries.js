// An outlet's chain is that of the newest published list that gives it one, or else of the newest such sales report.
// A chain set by hand yields only to a list published later, and comes back when that list is undone.

const REPORTED_CHAIN = `(
  SELECT chains.id FROM reports r
  CROSS JOIN report_outlets said ON said.report_number = r.number AND said.outlet_number = outlets.number
  CROSS JOIN chains ON chains.org_id = r.org_id AND chains.id = iif(r.state = 'published', said.chain_id, said.chain_by_hand)
  WHERE r.org_id = :orgId AND r.distributor_id = :distributorId AND r.names_chains
  ORDER BY r.kind, r.publish_order DESC -- 'outlets' sorts before 'sales'
  LIMIT 1)`;

const GIVEN_A_CHAIN = `named.report_number = :number AND named.chain_id IS NOT NULL
  AND outlets.org_id = :orgId AND outlets.number = named.outlet_number`;

const listGivenAChain = (db, report, condition) =>
  db
    .rows(
      `SELECT outlets.number FROM report_outlets named CROSS JOIN outlets WHERE ${GIVEN_A_CHAIN} AND ${condition}`,
      report,
    )
    .flat();

export const keepChainsSetByHand = (db, report) =>
  db.run(
    `UPDATE report_outlets AS named SET chain_by_hand = outlets.chain_id FROM outlets
     WHERE ${GIVEN_A_CHAIN} AND outlets.chain_id IS NOT NULL
       AND NOT EXISTS (SELECT 1 FROM report_additions a
                       WHERE a.report_number = :number AND a.entity = 'outlets' AND a.id = outlets.id)
       AND outlets.chain_id IS NOT ${REPORTED_CHAIN}`,
    report,
  );

/** The outlets whose chain publishing this report may change. Ask before its state changes. */
export const listMovedByPublishing = (db, report) =>
  listGivenAChain(
    db,
    report,
    `outlets.chain_id IS NOT named.chain_id AND (:kind = 'outlets' OR outlets.chain_id IS ${REPORTED_CHAIN})`,
  );

/** The same for undoing it. */
export const listMovedByUndoing = (db, report) => listGivenAChain(db, report, `outlets.chain_id IS ${REPORTED_CHAIN}`);

export const applyReportedChains = ({ db, now }, report, outletNumbers) =>
  db.run(
    `UPDATE outlets SET chain_id = ${REPORTED_CHAIN}, updated_at = :updatedAt
     WHERE org_id = :orgId AND number IN (SELECT value FROM json_each(:outlets)) AND chain_id IS NOT ${REPORTED_CHAIN}`,
    { ...report, outlets: JSON.stringify(outletNumbers), updatedAt: now.toISOString() },
  );
