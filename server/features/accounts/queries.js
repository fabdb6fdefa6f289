export const findPerson = (db, email) => db.get('SELECT id, email, name FROM people WHERE email = :email', { email });

export const insertPerson = (db, person) =>
  db.run('INSERT INTO people (id, email, name, created_at) VALUES (:id, :email, :name, :createdAt)', person);

export const renamePerson = (db, params) => db.run('UPDATE people SET name = :name WHERE id = :personId', params);

export const insertOrganisation = (db, org) =>
  db.run(
    `INSERT INTO organisations (id, kind, name, time_zone, currency, created_at)
     VALUES (:id, :kind, :name, :timeZone, :currency, :createdAt)`,
    org,
  );

export const findOrganisation = (db, orgId) =>
  db.get('SELECT name, time_zone FROM organisations WHERE id = :orgId', { orgId });

export const updateOrganisation = (db, params) =>
  db.run('UPDATE organisations SET name = :name, time_zone = :timeZone WHERE id = :orgId', params);

export const upsertMembership = (db, membership) =>
  db.run(
    `INSERT INTO memberships (org_id, person_id, role, created_at) VALUES (:orgId, :personId, :role, :createdAt)
     ON CONFLICT DO UPDATE SET active = 1`,
    membership,
  );

/** The organisation, if the person holds that role in it now. */
export const findMembership = (db, { orgId, personId, role }) =>
  db.get(
    `SELECT o.id, o.name, o.kind, o.time_zone, o.currency
     FROM memberships m JOIN organisations o ON o.id = m.org_id
     WHERE m.org_id = :orgId AND m.person_id = :personId AND m.role = :role AND m.active`,
    { orgId, personId, role },
  );

export const listMemberships = (db, personId) =>
  db.all(
    `SELECT o.id, o.name, o.kind, m.role
     FROM memberships m JOIN organisations o ON o.id = m.org_id
     WHERE m.person_id = :personId AND m.active
     ORDER BY o.name COLLATE NOCASE, o.id, m.role = 'admin', m.role`,
    { personId },
  );
