export const deleteRequestsBefore = (db, instant) =>
  db.run('DELETE FROM sign_in_requests WHERE created_at <= :instant', { instant });

export const countRequests = (db, email) =>
  db.value('SELECT count(*) FROM sign_in_requests WHERE email = :email', { email });

export const insertRequest = (db, request) =>
  db.run(
    `INSERT INTO sign_in_requests (id, email, code_hash, code_challenge, redirect_uri, state, created_at, expires_at)
     VALUES (:id, :email, :codeHash, :codeChallenge, :redirectUri, :state, :createdAt, :expiresAt)`,
    request,
  );

export const deleteRequest = (db, id) => db.run('DELETE FROM sign_in_requests WHERE id = :id', { id });

/** Counts a try at a code that is still open to one, and gives its request. */
export const spendTry = (db, params) =>
  db.get(
    `UPDATE sign_in_requests SET tries = tries + 1
     WHERE id = :id AND code_hash IS NOT NULL AND tries < :maxTries AND expires_at > :now
     RETURNING code_hash, redirect_uri, state, tries`,
    params,
  );

export const replaceCodeWithGrant = (db, params) =>
  db.run(
    'UPDATE sign_in_requests SET code_hash = NULL, grant_hash = :grantHash, expires_at = :expiresAt WHERE id = :id',
    params,
  );

export const spendGrant = (db, params) =>
  db.get(
    `UPDATE sign_in_requests SET grant_hash = NULL WHERE grant_hash = :grantHash AND expires_at > :now
     RETURNING email, code_challenge`,
    params,
  );

export function insertSession(db, session) {
  db.run('DELETE FROM sessions WHERE person_id = :personId AND expires_at <= :createdAt', session);
  db.run(
    'INSERT INTO sessions (id, person_id, created_at, expires_at) VALUES (:sessionId, :personId, :createdAt, :expiresAt)',
    session,
  );
}

export const findSession = (db, sessionId) =>
  db.get(
    `SELECT s.id AS session_id, s.expires_at, p.id AS person_id, p.email, p.name
     FROM sessions s JOIN people p ON p.id = s.person_id WHERE s.id = :sessionId`,
    { sessionId },
  );

export const deleteSession = (db, sessionId) => db.run('DELETE FROM sessions WHERE id = :sessionId', { sessionId });

export const deleteSessionsOf = (db, personId) =>
  db.run('DELETE FROM sessions WHERE person_id = :personId', { personId });
