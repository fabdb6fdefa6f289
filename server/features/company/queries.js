export const findDetails = (db, orgId) =>
  db.get('SELECT legal_name, tax_id, bank_account, address, logo_key FROM organisations WHERE id = :orgId', { orgId });

export const updateDetails = (db, details) =>
  db.run(
    `UPDATE organisations SET legal_name = :legalName, tax_id = :taxId, bank_account = :bankAccount, address = :address
     WHERE id = :orgId`,
    details,
  );

export const updateLogo = (db, params) =>
  db.run('UPDATE organisations SET logo_key = :logoKey WHERE id = :orgId', params);
