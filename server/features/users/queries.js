const members = (where) => `
  SELECT p.id, p.email, p.name, json_group_array(m.role) AS roles, max(m.active) AS active,
         min(m.created_at) AS joined_at, s.synced_at
  FROM memberships m
  JOIN people p ON p.id = m.person_id
  LEFT JOIN agent_syncs s ON s.org_id = m.org_id AND s.agent_id = m.person_id
  WHERE m.org_id = :orgId ${where}
  GROUP BY m.person_id`;

export const withRoles = (row) => row && { ...row, roles: JSON.parse(row.roles) };

export const listMembers = (db, orgId) =>
  db.all(`${members('')} ORDER BY max(m.active) DESC, p.name COLLATE NOCASE, p.email`, { orgId }).map(withRoles);

export const findMember = (db, params) => withRoles(db.get(members('AND m.person_id = :id'), params));

export const findMemberByEmail = (db, params) =>
  withRoles(db.get(members('AND m.person_id = (SELECT id FROM people WHERE email = :email)'), params));

export const hasAdmin = (db, orgId) =>
  db.value("SELECT 1 FROM memberships WHERE org_id = :orgId AND role = 'admin' AND active", { orgId });

export function replaceRoles(db, { roles, ...member }) {
  db.run('DELETE FROM memberships WHERE org_id = :orgId AND person_id = :id', member);
  db.run(
    `INSERT INTO memberships (org_id, person_id, role, active, created_at)
     SELECT :orgId, :id, value, :active, :joinedAt FROM json_each(:roles)`,
    { ...member, roles: JSON.stringify(roles) },
  );
}

export const setActive = (db, params) =>
  db.run('UPDATE memberships SET active = :active WHERE org_id = :orgId AND person_id = :id', params);
