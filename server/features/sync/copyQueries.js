import { documentPath } from '../../../domain/approvals.js';

// What a phone holds of each kind of record. Of a colleague's work it gets no position, no reason and no draft.

const byIds = (table, joins = '') =>
  `FROM json_each(:ids) wanted CROSS JOIN ${table} r ON r.org_id = :orgId AND r.id = wanted.value ${joins}`;

const AGENT =
  'r.agent_id, r.agent_id = :agentId AS mine, (SELECT name FROM people WHERE id = r.agent_id) AS agent_name';
const ifOwn = (...columns) =>
  columns.map((name) => `iif(r.agent_id = :agentId, r.${name}, NULL) AS ${name}`).join(', ');

const SELECTS = {
  outlet: `SELECT r.id, r.name, r.code, r.address, r.chain_id, r.lat, r.lng, r.closed_on IS NULL AS active, r.updated_at
           ${byIds('outlets')}`,
  chain: `SELECT r.id, r.name, r.active ${byIds('chains')}`,
  category: `SELECT r.id, r.name, r.active ${byIds('photo_categories')}`,
  product: `SELECT r.id, r.sku, r.name, r.barcode, r.barcode_key, coalesce(r.selling_price, r.price) AS price,
                   r.units_per_case, iif(s.moved_at IS NULL, NULL, s.qty) AS stock, r.active
            ${byIds('products', 'LEFT JOIN stock s ON s.org_id = r.org_id AND s.product_id = r.id')}`,
  route: `SELECT r.id, r.date, r.updated_at,
                 (SELECT json_group_array(outlet_id ORDER BY position) FROM route_stops
                  WHERE org_id = r.org_id AND route_id = r.id) AS outlet_ids
          ${byIds('route_plans')} WHERE +r.agent_id = :agentId`,
  visit: `SELECT r.id, r.outlet_id, r.status, r.date, r.check_in_at, r.check_out_at, r.notes, r.updated_at, ${AGENT},
                 ${ifOwn('check_in_lat', 'check_in_lng', 'distance_m', 'no_gps', 'offsite_reason', 'skip_reason')}
          ${byIds('visits')}`,
  order: `SELECT r.id, r.visit_id, r.outlet_id, r.state, r.total, r.reject_reason, r.submitted_at, r.created_at,
                 r.updated_at, ${AGENT}, d.number AS document_number,
                 (SELECT json_group_array(json_object('productId', product_id, 'qty', qty, 'price', price) ORDER BY position)
                  FROM order_lines WHERE org_id = r.org_id AND order_id = r.id) AS lines
          ${byIds('orders', 'LEFT JOIN order_documents d ON d.org_id = r.org_id AND d.order_id = r.id')}
          WHERE +r.agent_id = :agentId OR +r.state NOT IN ('draft', 'rejected')`,
  photo: `SELECT r.id, r.visit_id, r.category_id, r.chain_id, r.remote_key, r.taken_at
          ${byIds('photos', 'CROSS JOIN visits v ON v.org_id = r.org_id AND v.id = r.visit_id')}
          WHERE +v.agent_id = :agentId`,
};

const READERS = { active: Boolean, mine: Boolean, noGps: Boolean, lines: JSON.parse, outletIds: JSON.parse };

/** Those of the records with these ids that exist and that the agent may see. */
export function loadCopies(db, agent, kind, ids) {
  if (ids.length === 0) return [];
  const copies = db.all(SELECTS[kind], { ...agent, ids: JSON.stringify([...new Set(ids)]) });
  for (const [field, read] of Object.entries(READERS)) {
    if (field in (copies[0] ?? {})) for (const copy of copies) copy[field] = read(copy[field]);
  }
  if (kind === 'order') {
    for (const copy of copies) copy.documentUrl = copy.mine && copy.documentNumber ? documentPath(copy.id) : null;
  }
  return copies;
}
