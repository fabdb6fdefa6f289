import { readFileSync } from 'node:fs';
import Database from 'better-sqlite3';

const TABLES = readFileSync(new URL('./oracle.sql', import.meta.url), 'utf8');

const IN_CELL = 'coalesce(:sku, sku) = sku AND coalesce(:seller, seller) = seller AND coalesce(:chain, chain) = chain';
const outletsOf = (table, side) => `SELECT DISTINCT outlet FROM ${table} WHERE side = ${side} AND ${IN_CELL}`;

const QUERIES = {
  reach: `SELECT *, round(100.0 * outlets / activeOutlets, 1) AS percent FROM
            (SELECT count(*) AS outlets FROM (${outletsOf('buyers', ':side')})),
            (SELECT count(*) AS activeOutlets FROM (${outletsOf('active', ':side')}))`,
  moves: `SELECT (SELECT count(*) FROM (${outletsOf('buyers', "'now'")} EXCEPT ${outletsOf('buyers', "'before'")})) AS gained,
                 (SELECT count(*) FROM (${outletsOf('buyers', "'before'")} EXCEPT ${outletsOf('buyers', "'now'")})) AS lost`,
  sold: `SELECT total(qty) AS qty, round(total(volume), 2) + 0 AS volume FROM sold
         WHERE side = :side AND coalesce(:sku, sku) = sku`,
  range: `SELECT count(*) AS pairs, round(1e-9 + 1.0 * count(*) / count(DISTINCT outlet), 1) AS value FROM buyers
          WHERE side = :side`,
};

function createReader(db) {
  const prepared = Object.entries(QUERIES).map(([name, sql]) => {
    const statement = db.prepare(sql);
    return [name, (cell) => statement.get({ side: 'period', sku: null, seller: null, chain: null, ...cell })];
  });
  const value = (sql, ...params) =>
    db
      .prepare(sql)
      .pluck()
      .get(...params) ?? null;
  return {
    ...Object.fromEntries(prepared),
    value,
    values: (sql) => db.prepare(sql).pluck().all(),
    all: (sql) => db.prepare(sql).all(),
    has: (side) => Boolean(value('SELECT 1 FROM windows WHERE side = ?', side)),
    difference: (now, before) => value('SELECT round(? - ?, 1) + 0', now, before),
  };
}

function headlineOf({ reach, moves, sold, range, value, has, difference }) {
  const percentChange = (now, before) =>
    before > 0 ? value('SELECT round(100.0000000001 * (? - ?) / ?, 1) + 0', now, before, before) : null;
  const hasComparedOutlets = value("SELECT 1 FROM active WHERE side IN ('now', 'before')");
  function compare(figureOf, isCompared = hasComparedOutlets, changeOf = difference) {
    const [now, before] = [figureOf({ side: 'now' }), figureOf({ side: 'before' })];
    return isCompared ? { change: changeOf(now, before), compared: { now, before } } : { change: null, compared: null };
  }
  const { outlets, activeOutlets } = reach();
  const averagePercent = value(
    `SELECT round(100.0 * (SELECT count(*) FROM buyers WHERE side = 'period') / count(*), 1) FROM active
     WHERE side = 'period' AND sku IN (SELECT sku FROM buyers WHERE side = 'period')`,
  );
  return {
    sellIn: { ...sold(), ...compare((side) => sold(side).volume, has('now'), percentChange) },
    distribution: { ...reach(), averagePercent, ...compare((side) => reach(side).percent) },
    buyingOutlets: { outlets, activeOutlets, ...moves(), ...compare((side) => reach(side).outlets) },
    skusPerOutlet: { ...range(), outlets, ...compare((side) => range(side).value) },
  };
}

function monthsOf({ reach, sold, value, all, has }) {
  const hasShipments = value(
    "SELECT 1 FROM listings JOIN sellers ON id = seller, asked WHERE kind = 'linked' AND only_chain IS NULL",
  );
  return all(
    `SELECT month, strftime('%Y-%m', first_day, '-1 year') AS yearBefore FROM months, asked
     WHERE month BETWEEN min(from_month, strftime('%Y-%m', to_month || '-01', '-11 months')) AND to_month`,
  ).map(({ month, yearBefore }) => ({
    month,
    ...(has(month) ? sold({ side: month }) : { qty: null, volume: null }),
    lastYear: has(yearBefore) ? sold({ side: yearBefore }).volume : null,
    shipments: hasShipments && value('SELECT round(total(volume), 2) FROM shipped WHERE month = ?', month),
    ...reach({ side: month }),
  }));
}

function readFigures(reader) {
  const { reach, moves, sold, value, values, all, difference } = reader;
  const skus = values(
    `SELECT sku FROM active WHERE side = 'period' UNION SELECT sku FROM buyers WHERE side = 'before'
     UNION SELECT sku FROM sold WHERE side = 'period' GROUP BY sku HAVING sum(qty) <> 0`,
  );
  const keyed = (keys, valueOf) => Object.fromEntries(keys.map((key) => [key, valueOf(key)]));
  const gridBy = (field) =>
    keyed(values(`SELECT DISTINCT ${field} FROM active WHERE side IN ('period', 'before')`), (place) => ({
      ...reach({ [field]: place }),
      cells: keyed(skus, (sku) => ({ ...reach({ sku, [field]: place }), ...moves({ sku, [field]: place }) })),
    }));

  return {
    hasData: Boolean(value("SELECT 1 FROM sold WHERE side = 'period'")),
    headline: headlineOf(reader),
    months: monthsOf(reader),
    skus: keyed(skus, (sku) => ({
      ...{ ...reach({ sku }), ...moves({ sku }), ...sold({ sku }) },
      ...(value('SELECT per_unit FROM listings WHERE sku = ?', sku) === null && { volume: null }),
      change: difference(reach({ sku, side: 'now' }).percent, reach({ sku, side: 'before' }).percent),
    })),
    grids: { distributor: gridBy('seller'), chain: gridBy('chain') },
    missing: values(
      `SELECT DISTINCT d.id || ' ' || month FROM asked, months, sellers d JOIN published r ON r.distributor_id = d.id AND r.kind = 'sales'
       WHERE month BETWEEN from_month AND min(to_month, end_month) AND month < substr(today, 1, 7) AND last_day >= r.from_day
         AND (d.id, month) NOT IN (SELECT seller, month FROM whole_months) ORDER BY 1`,
    ),
    stock: all(
      `SELECT seller AS distributorId, sku, qty, day, daily_rate AS dailyRate, days_of_cover AS daysOfCover
       FROM stock_cover ORDER BY seller, sku`,
    ),
    photos: Object.fromEntries(
      all(
        `SELECT category || ' ' || chain AS cell, count(*) AS count, round(100.0 * count(*) / sum(count(*)) OVER (), 1) AS percent
         FROM shared_photos GROUP BY cell`,
      ).map(({ cell, ...share }) => [cell, share]),
    ),
  };
}

/** The figures for `{supplier, today, from, to, measure}` and any of `{distributorId, chain, sku}`, by plain SQL. */
export function figuresBySql(databaseFile, request) {
  const db = new Database(databaseFile, { readonly: true });
  try {
    db.pragma('temp_store = MEMORY');
    db.prepare(
      `CREATE TEMP TABLE asked AS SELECT :supplier AS supplier, :today AS today, :from AS from_month, :to AS to_month,
         :measure AS measure, :distributorId AS only_seller, :chain AS only_chain, :sku AS only_sku`,
    ).run({ distributorId: null, chain: null, sku: null, ...request });
    db.exec(TABLES);
    return readFigures(createReader(db));
  } finally {
    db.close();
  }
}
