const LINKS = `
  SELECT l.id, l.state, l.supplier_org_id, l.distributor_org_id, l.invited_email, l.shares_images, l.shares_stock,
         coalesce(l.resent_at, l.created_at) AS sent_at, l.accepted_at, l.ended_at,
         l.continues_distributor_id, iif(l.state = 'active', f.end_month, l.handover_month) AS handover_month,
         f.name AS continues_name, s.name AS supplier_name, d.name AS distributor_name,
         coalesce(s.currency, d.currency) AS currency, p.name AS inviter_name, p.email AS inviter_email,
         (SELECT count(*) FROM link_skus WHERE link_id = l.id) AS sku_count
  FROM supply_links l
  JOIN people p ON p.id = l.invited_by
  LEFT JOIN organisations s ON s.id = l.supplier_org_id
  LEFT JOIN organisations d ON d.id = l.distributor_org_id
  LEFT JOIN file_distributors f ON f.org_id = l.supplier_org_id AND f.id = l.continues_distributor_id`;

const OURS = '(l.supplier_org_id = :orgId OR l.distributor_org_id = :orgId)';
const RECEIVED = "l.invited_email = :email AND l.state = 'invited'";

export const findLink = (db, params) => db.get(`${LINKS} WHERE l.id = :id AND ${OURS}`, params);

export const listLinks = (db, orgId) =>
  db.all(
    `${LINKS} WHERE ${OURS} AND l.state <> 'withdrawn'
     ORDER BY s.name COLLATE NOCASE, d.name COLLATE NOCASE, l.rowid DESC`,
    { orgId },
  );

export const findReceived = (db, params) => db.get(`${LINKS} WHERE l.id = :id AND ${RECEIVED}`, params);

export const listReceived = (db, email) => db.all(`${LINKS} WHERE ${RECEIVED} ORDER BY l.rowid DESC`, { email });

export const hasInvited = (db, params) =>
  db.value(`SELECT 1 FROM supply_links l WHERE ${OURS} AND ${RECEIVED}`, params);

export const listInviterOrgs = (db, id) =>
  db
    .rows('SELECT m.org_id FROM supply_links l JOIN memberships m ON m.person_id = l.invited_by WHERE l.id = :id', {
      id,
    })
    .flat();

export const countSentSince = (db, params) =>
  db.value('SELECT count(*) FROM supply_links WHERE invited_by = :personId AND created_at > :since', params);

export const areLinked = (db, params) =>
  db.value(
    `SELECT 1 FROM supply_links
     WHERE supplier_org_id = :supplierOrgId AND distributor_org_id = :distributorOrgId AND state = 'active'`,
    params,
  );

export const insertInvitation = (db, params) =>
  db.run(
    `INSERT INTO supply_links (id, supplier_org_id, distributor_org_id, state, invited_email, invited_by, created_at)
     VALUES (:id, iif(:kind = 'supplier', :orgId, NULL), iif(:kind = 'distributor', :orgId, NULL), 'invited',
             :email, :personId, :at)`,
    params,
  );

export const markResent = (db, params) => db.run('UPDATE supply_links SET resent_at = :at WHERE id = :id', params);

export const activate = (db, params) =>
  db.run(
    `UPDATE supply_links
     SET state = 'active', supplier_org_id = :supplierOrgId, distributor_org_id = :distributorOrgId, accepted_at = :at
     WHERE id = :id`,
    params,
  );

export function close(db, params) {
  db.run('DELETE FROM link_skus WHERE link_id = :id', params);
  db.run('DELETE FROM link_photo_categories WHERE link_id = :id', params);
  db.run(
    `UPDATE supply_links
     SET state = :state, ended_at = :at, shares_images = 0, shares_stock = 0,
         continues_distributor_id = iif(:state = 'ended', continues_distributor_id, NULL), handover_month = NULL
     WHERE id = :id`,
    params,
  );
}

export const listAdminEmails = (db, orgId) =>
  db
    .rows(
      `SELECT p.email FROM memberships m JOIN people p ON p.id = m.person_id
       WHERE m.org_id = :orgId AND m.role = 'admin' AND m.active`,
      { orgId },
    )
    .flat();
