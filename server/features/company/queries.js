import { hiddenChainIds, OUTLET_IN_SIGHT } from '../catalogue/service.js';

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

export const countCatalogues = (db, orgId) =>
  db.get(
    `SELECT (SELECT count(*) FROM products WHERE org_id = :orgId AND active) AS products,
            (SELECT count(*) FROM outlets WHERE org_id = :orgId AND closed_on IS NULL AND ${OUTLET_IN_SIGHT}) AS outlets,
            (SELECT count(*) FROM chains WHERE org_id = :orgId AND active
               AND id NOT IN (SELECT value FROM json_each(:hiddenChains))) AS chains,
            (SELECT count(*) FROM photo_categories WHERE org_id = :orgId AND active) AS categories`,
    { orgId, hiddenChains: JSON.stringify([...hiddenChainIds(db, orgId)]) },
  );

/** Archived records and ended links count too, so that tidying up never brings the checklist back. */
export const findProgress = (db, orgId) =>
  db.get(
    `SELECT checklist_hidden,
            EXISTS (SELECT 1 FROM products WHERE org_id = :orgId) AS products,
            EXISTS (SELECT 1 FROM outlets WHERE org_id = :orgId) AS outlets,
            EXISTS (SELECT 1 FROM file_distributors WHERE org_id = :orgId)
              OR EXISTS (SELECT 1 FROM supply_links
                         WHERE supplier_org_id = :orgId AND state IN ('invited', 'active', 'ended')) AS distributors
     FROM organisations WHERE id = :orgId`,
    { orgId },
  );

export const hideChecklist = (db, orgId) =>
  db.run('UPDATE organisations SET checklist_hidden = 1 WHERE id = :orgId', { orgId });
