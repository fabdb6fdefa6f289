// A product that a report added stays in use for as long as a published report names it.

const AMONG_NUMBERS = 'org_id = :orgId AND from_report AND number IN (SELECT value FROM json_each(:numbers))';

const PUT_TO_USE = [
  'SELECT product_id FROM link_skus WHERE org_id = :orgId',
  ...['production_plans', 'opening_stocks', 'forecast_figures'].map(
    (table) => `SELECT product_id FROM ${table} WHERE org_id = :orgId AND qty IS NOT NULL`,
  ),
].join(' UNION ');

export function holdProducts(db, { orgId, number }, productNumbers) {
  const params = { orgId, number, numbers: JSON.stringify(productNumbers) };
  db.run(`INSERT INTO report_products SELECT org_id, number, :number FROM products WHERE ${AMONG_NUMBERS}`, params);
  // Another report may have been undone while this one's rows were written.
  db.run(`UPDATE products SET active = 1 WHERE ${AMONG_NUMBERS} AND NOT active`, params);
}

/** Archives the products that only this report held and nobody has put to use, and forgets their item codes. */
export function withdrawProducts(db, { orgId, number }) {
  const held = db.rows(
    `DELETE FROM report_products
     WHERE org_id = :orgId AND report_number = :number
       AND product_number IN (SELECT number FROM products WHERE org_id = :orgId)
     RETURNING product_number`,
    { orgId, number },
  );
  const withdrawn = db.rows(
    `UPDATE products SET active = 0
     WHERE ${AMONG_NUMBERS} AND id NOT IN (${PUT_TO_USE})
       AND NOT EXISTS (SELECT 1 FROM report_products WHERE org_id = :orgId AND product_number = products.number)
     RETURNING id`,
    { orgId, numbers: JSON.stringify(held.flat()) },
  );
  db.run('DELETE FROM item_codes WHERE org_id = :orgId AND product_id IN (SELECT value FROM json_each(:ids))', {
    orgId,
    ids: JSON.stringify(withdrawn.flat()),
  });
}
