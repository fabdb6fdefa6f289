import { randomUUID } from 'node:crypto';
import { findOutlets, isSameCode, newOutletKeys } from '../../../domain/catalogueMatches.js';
import { found } from '../../../domain/errors/index.js';
import { indexBy } from '../../../domain/lists.js';
import { nameKey } from '../../../domain/names.js';
import { CLOSED_ON_ARRIVAL } from '../../../domain/outletActivity.js';
import { outletFileOptions } from '../../../domain/schemas/catalogue.js';
import { outletTable, statusOf } from '../../../domain/tables/catalogueTables.js';
import { outletCloser } from './closures.js';
import { ensureNamed } from './names.js';
import { isReported, listForMatching, markListed } from './outletQueries.js';
import { addOutlet, listOutlets, outletChoices, rewriteOutlet } from './outlets.js';

const ISSUED_ID = /^[\da-f-]{36}$/;
const NO_POSITION = { lat: null, lng: null };

// A workbook keeps 15 digits of a number, and a map gives more.
const isSamePosition = (a, b) => ['lat', 'lng'].every((axis) => Math.abs(a[axis] - b[axis]) < 1e-10);

/** Gives a function from an outlet to its values under the file's field names. */
function fieldsReader({ chains, distributors }) {
  const names = new Map([...chains, ...distributors].map(({ id, name }) => [id, name]));
  return (outlet) => ({
    outletCode: outlet.code,
    outletName: outlet.name,
    address: outlet.address,
    chain: names.get(outlet.chainId) ?? null,
    status: statusOf(outlet),
    lat: outlet.lat,
    lng: outlet.lng,
    distributor: names.get(outlet.distributorId) ?? null,
    id: outlet.id,
  });
}

/** The rows with their `distributorId`, undefined for one that is not known, and with each name in one spelling. */
function placeRows(records, { chains, distributors }, distributorId) {
  const usual = distributorId ? found(distributors.find(({ id }) => id === distributorId)) : { id: null, name: null };
  const distributorNamed = indexBy(distributors, ({ name }) => nameKey(name));
  const spellings = new Map(chains.map(({ name }) => [nameKey(name), name]));
  function spelt(name) {
    if (!spellings.has(nameKey(name))) spellings.set(nameKey(name), name);
    return spellings.get(nameKey(name));
  }
  return records.map((record) => {
    const { id, name } = (record.distributor ? distributorNamed.get(nameKey(record.distributor)) : usual) ?? {};
    // Some programs write 0, 0 for a place that they do not know.
    const position = record.lat === 0 && record.lng === 0 && NO_POSITION;
    return { ...record, ...position, chain: record.chain && spelt(record.chain), distributor: name, distributorId: id };
  });
}

function faultOf({ db, actor }, row, outlet) {
  if (row.distributorId === undefined) return { field: 'distributor', code: 'row_unknown_distributor' };
  if ((row.lat === null) !== (row.lng === null)) {
    return { field: row.lat === null ? 'lng' : 'lat', code: 'row_half_position' };
  }
  const moves = outlet && row.distributorId && row.distributorId !== outlet.distributorId;
  return moves && isReported(db, { orgId: actor.orgId, id: outlet.id }) && { field: 'id', code: 'outlet_reported' };
}

function match(ctx, records, { distributorId }) {
  const choices = outletChoices(ctx);
  const toFields = fieldsReader(choices);
  const rows = placeRows(records, choices, distributorId);
  const outlets = findOutlets(rows, listForMatching(ctx.db, ctx.actor.orgId));
  const newKeys = outlets.includes(null) && newOutletKeys(rows);

  return rows.map((row, at) => {
    const outlet = outlets[at];
    const fault = faultOf(ctx, row, outlet);
    if (fault) return { fault };
    const stored = outlet && !outlet.hidden ? toFields(outlet) : undefined;
    // A code that led to the outlet may have lost its zeros on the way, so the catalogue keeps its own.
    const outletCode = outlet && isSameCode(row.outletCode, outlet.code) ? null : row.outletCode;
    const given = { ...row, outletCode, id: null, distributorId: null };
    if (outlet && isSamePosition(row, outlet)) Object.assign(given, NO_POSITION);
    const { outletName, address } = stored ?? row;
    const notes = (row.lat ?? outlet?.lat ?? null) === null ? ['withoutPosition'] : [];
    if (!stored && row.status === 'closed') notes.push('closedOutlets');
    return {
      key: outlet ?? newKeys[at],
      outlet,
      id: row.id,
      title: outletName ?? row.outletCode,
      detail: address,
      stored,
      given,
      notes,
    };
  });
}

function save(ctx, entries) {
  const choices = outletChoices(ctx);
  const toFields = fieldsReader(choices);
  const distributorIds = new Map(choices.distributors.map(({ id, name }) => [name, id]));
  const chains = new Set(entries.flatMap(({ given }) => given.chain ?? []));
  const chainIds = new Map([...chains].map((name) => [name, ensureNamed(ctx, 'chain', name)]));
  // Keeping the id from another organisation's export lets that file be imported again.
  const freeIds = new Set(entries.map(({ id }) => id).filter((id) => ISSUED_ID.test(id)));
  const setActive = outletCloser(ctx);

  for (const { id, outlet, stored, given } of entries) {
    const {
      outletCode: code = '',
      outletName: name = code,
      address = '',
      lat = null,
      lng = null,
      ...rest
    } = { ...(outlet && toFields(outlet)), ...given };
    const chainId = chainIds.get(given.chain) ?? outlet?.chainId ?? null;
    const details = {
      code,
      name,
      address,
      lat,
      lng,
      chainId,
      distributorId: distributorIds.get(rest.distributor) ?? null,
    };
    const active = rest.status !== 'closed';
    if (outlet) {
      rewriteOutlet(ctx, outlet, details);
      if (!stored) markListed(ctx.db, { orgId: ctx.actor.orgId, id: outlet.id });
      if (active !== Boolean(outlet.active)) setActive({ id: outlet.id, active });
    } else {
      const closedOn = active ? null : CLOSED_ON_ARRIVAL;
      addOutlet(ctx, { ...details, id: freeIds.delete(id) ? id : randomUUID(), origin: 'list', closedOn });
    }
  }
}

export const outletImport = {
  name: 'outlets',
  permission: 'administer',
  source: { url: import.meta.url, name: 'outletImport' },
  options: outletFileOptions,
  tableFor: outletTable,
  match,
  save,
  list: (ctx) => listOutlets(ctx).map(fieldsReader(outletChoices(ctx))),
};
