import { withRoles } from './queries.js';

const INVITATIONS = `
  SELECT i.org_id, i.id, i.email, i.roles, i.invited_by, i.sent_at, i.declined_at,
         o.name AS org_name, o.kind, p.name AS inviter_name, p.email AS inviter_email,
         EXISTS (SELECT 1 FROM memberships
                 WHERE org_id = i.org_id AND person_id = i.invited_by AND role = 'admin' AND active) AS inviter_active
  FROM invitations i JOIN organisations o ON o.id = i.org_id JOIN people p ON p.id = i.invited_by`;

const list = (where) => (db, params) =>
  db.all(`${INVITATIONS} WHERE ${where} ORDER BY i.sent_at DESC, i.email`, params).map(withRoles);
const find = (where) => (db, params) => withRoles(db.get(`${INVITATIONS} WHERE ${where}`, params));

export const listSent = list('i.org_id = :orgId');
export const findSent = find('i.org_id = :orgId AND i.id = :id');
export const findSentTo = find('i.org_id = :orgId AND i.email = :email');
export const listReceived = list('i.email = :email');
export const findReceived = find('i.email = :email AND i.id = :id');

export const store = (db, invitation) =>
  db.run(
    `REPLACE INTO invitations (org_id, id, email, roles, invited_by, sent_at, declined_at)
     VALUES (:orgId, :id, :email, :roles, :invitedBy, :sentAt, :declinedAt)`,
    { ...invitation, roles: JSON.stringify(invitation.roles) },
  );

export const remove = (db, { orgId, id }) =>
  db.run('DELETE FROM invitations WHERE org_id = :orgId AND id = :id', { orgId, id }).changes > 0;

export const forgetMailsUntil = (db, until) =>
  db.run('DELETE FROM invitation_mails WHERE sent_at <= :until', { until });

export const countMails = (db, params) =>
  db.get(
    'SELECT count(*) AS total, total(email = :email) AS to_address FROM invitation_mails WHERE sent_by = :invitedBy',
    params,
  );

export const recordMail = (db, params) =>
  db.run('INSERT INTO invitation_mails (sent_by, email, sent_at) VALUES (:invitedBy, :email, :sentAt)', params);

export const forgetMail = (db, params) =>
  db.run('DELETE FROM invitation_mails WHERE sent_by = :invitedBy AND email = :email AND sent_at = :sentAt', params);
