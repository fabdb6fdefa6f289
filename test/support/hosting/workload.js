import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { createClient } from '../client.js';
import { previewFile } from '../imports.js';
import { JPEG } from '../phone.js';
import { settled } from '../reports.js';
import { csvOf, newVisit, salesFile } from './trade.js';

const PRODUCTS = 200;
const SALES = 3000;

const amongIds = (table, column = 'id') =>
  `FROM ${table} WHERE org_id = :orgId AND ${column} IN (SELECT value FROM json_each(:ids))`;
const count = (...sources) => `SELECT ${sources.map((source) => `(SELECT count(*) ${source})`).join(' + ')}`;

/**
 * Everyone in a `trade` at work at once. Each of `writes` has the `sql` that counts its rows, how many make it `whole`,
 * and whether the server has `acknowledged` it. `steps` emits each kind of write as it is sent.
 */
export function createWorkload(trade) {
  const { team, distributorId } = trade;
  const writes = [];
  const steps = new EventEmitter();
  const [submitted, approved] = [[], []];

  async function write(kind, { sql, whole, ids = [], ...params }, send) {
    const made = { kind, sql, whole, params: { orgId: team.id, ids: JSON.stringify(ids), ...params } };
    writes.push(made);
    steps.emit(kind);
    const reply = await send();
    made.acknowledged = true;
    return reply;
  }

  async function sync({ agent }) {
    const { visitId, orderIds, records } = newVisit(team, 5);
    const sql = count(amongIds('visits'), amongIds('orders'), amongIds('order_lines', 'order_id'));
    await write('sync', { sql, whole: 16, ids: [visitId, ...orderIds] }, () => sendRecords(agent, records));
    submitted.push(...orderIds);
  }

  const cursors = {};
  async function sendRecords(person, records) {
    const reply = await person.post('/sync', { records, cursor: cursors[person.token] });
    for (const result of reply.results) assert.equal(result.syncState, 'synced', result.error?.message);
    cursors[person.token] = reply.cursor;
  }

  const approving = (kind, size) =>
    async function approve({ supervisor }) {
      if (submitted.length < 10) return;
      const ids = submitted.splice(0, size);
      const decided = `${amongIds('orders')} AND +state = 'approved'`;
      const sql = count(
        decided,
        `${amongIds('documents')} AND kind = 'order'`,
        amongIds('order_documents', 'order_id'),
      );
      const path = size === 1 ? `/orders/${ids[0]}/approve` : '/orders/approve';
      await write(kind, { sql, whole: 3 * size, ids }, () => supervisor.post(path, { ids }));
      approved.push(...ids);
    };

  async function print({ supervisor }) {
    await supervisor.upload('/company/logo', { file: JPEG });
    if (approved.length > 0) await supervisor.get(`/orders/${approved.pop()}/document`);
  }

  async function photograph({ photographer }) {
    const { visitId, records } = newVisit(team);
    await sendRecords(photographer, records);
    const take = (id) => photographer.upload('/photos', { id, visitId, categoryId: team.shelf, file: JPEG });
    const [kept, blurred] = [randomUUID(), randomUUID()];
    const sql = count(amongIds('photos'));
    await take(blurred);
    await write('photo', { sql, whole: 1, ids: [kept] }, () => take(kept));
    const gone = { sql: `SELECT 1 - (${sql})`, whole: 1, ids: [blurred] };
    await write('deletion', gone, () => photographer.delete(`/photos/${blurred}`));
  }

  async function importProducts({ admin }) {
    const name = randomUUID().slice(0, 13);
    const file = csvOf('SKU,Name', PRODUCTS, (at) => `${name}-${at},Product ${at}`);
    const { id } = await previewFile(admin, 'products', file);
    const sql = count(
      "FROM products WHERE org_id = :orgId AND link_id IS NULL AND sku_key BETWEEN :name AND :name || '~'",
    );
    await write('import', { sql, whole: PRODUCTS, name }, () => admin.post(`/imports/products/${id}/apply`));
  }

  async function report({ analyst }) {
    const name = `r${randomUUID().slice(0, 13)}`;
    const upload = () => analyst.upload('/reports', { distributorId, name, file: salesFile(name, SALES) });
    const uploaded = { sql: count('FROM reports WHERE file_name = :name'), whole: 1, name };
    const { id } = await write('upload', uploaded, upload);
    await settled(analyst, id);
    const sql = count(
      "FROM reports WHERE id = :id AND state = 'published'",
      'FROM report_sales WHERE report_number = (SELECT number FROM reports WHERE id = :id)',
      'FROM products WHERE org_id = (SELECT org_id FROM reports WHERE id = :id) AND link_id IS NULL AND sku_key = :name',
      "FROM outlets WHERE code GLOB :name || '-*'",
    );
    await write('publishing', { sql, whole: 1 + SALES + 1 + 20, id, name }, async () => {
      await analyst.post(`/reports/${id}/publish`, { addUnknownProducts: true, overlap: 'add' });
      const outcome = await settled(analyst, id);
      assert.equal(outcome.state, 'published', outcome.message);
    });
  }

  const lanes = [sync, approving('approval', 1), approving('approvals', 4), print, photograph, importProducts, report];

  /** Works until `isOver()`. A request that fails after that is taken to have lost its server. */
  function run(isOver) {
    const clients = Object.entries(trade.people).map(([name, { token }]) => [
      name,
      createClient(trade.server.url, token),
    ]);
    async function repeat(lane) {
      const started = performance.now();
      try {
        while (!isOver()) {
          await lane(Object.fromEntries(clients));
          // It slows down as it goes, to stay under the limit of requests a minute.
          await pause(Math.min((performance.now() - started) / 25, 500));
        }
      } catch (error) {
        if (!isOver() || error instanceof assert.AssertionError) throw error;
      }
    }
    return Promise.all(lanes.map(repeat));
  }
  return { writes, steps, run };
}
