import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordPurchase } from '../../dev/sample/fieldWork.js';
import { assertRefused } from '../support/client.js';
import { COMPANY, textOf } from '../support/documents.js';
import { act, addProductAs, linesOf } from '../support/fieldTrade.js';
import { importFile } from '../support/imports.js';
import { serverFor } from '../support/server.js';
import { addShortTeam, positionOf } from '../support/warehouse.js';

const suggestion = async ({ supervisor }) => (await supervisor.get('/purchase-suggestions')).suppliers[0];

test('a suggestion sent by two supervisors at once, and again later, is one order in the supplier’s inbox', async (t) => {
  const team = await addShortTeam(await serverFor(t));
  const { supervisor, analyst } = team;
  const order = { id: (await suggestion(team)).orderId, lines: linesOf(team, { COLA: 45 }), send: true };
  await Promise.all([supervisor, await team.addMember('supervisor')].map((one) => one.post('/purchase-orders', order)));
  const sent = await supervisor.post('/purchase-orders', order);

  assert.deepEqual([sent.number, sent.total, await positionOf(team)], [1, 5175, [5, 10, 50, 45]]);
  assert.deepEqual(
    (await analyst.get('/supply/purchase-orders')).items.map(({ qty }) => qty),
    [45],
  );
  assert.deepEqual((await suggestion(team)).lines, []);

  await supervisor.post(`/purchase-orders/${order.id}/cancel`);
  await assertRefused(supervisor.attempt.post('/purchase-orders', order), 409, 'purchase_locked');
  const next = await suggestion(team);
  assert.equal(next.lines[0].suggestedQty, 45);
  assert.notEqual(next.orderId, order.id);
});

test('deleting a draft leaves the suggestion its id, under which unsent changes are kept', async (t) => {
  const team = await addShortTeam(await serverFor(t));
  const { supervisor } = team;
  const draftIds = [(await suggestion(team)).orderId, 'named-by-its-author'];
  for (const id of draftIds) await supervisor.post('/purchase-orders', { id, lines: linesOf(team, { COLA: 3 }) });

  const { orderId } = await suggestion(team);
  for (const id of draftIds) {
    await supervisor.delete(`/purchase-orders/${id}`);
    assert.equal((await suggestion(team)).orderId, orderId);
  }
  assert.equal((await supervisor.get('/purchase-orders')).hasOrders, false);
});

test('a draft’s line follows its product to another supplier, whether that is typed or imported', async (t) => {
  const { admin, supervisor } = await (await serverFor(t)).addDistributor();
  const product = (sku, supplierName) => ({ sku, name: sku, supplierName });
  const products = {};
  for (const sku of ['CUP', 'LID', 'TRAY']) products[sku] = await addProductAs(admin, product(sku, 'Paper Co'));
  await supervisor.post('/purchase-orders', { lines: linesOf({ products }, { CUP: 1, LID: 20, TRAY: 300 }) });
  const drafts = async () =>
    Object.fromEntries((await supervisor.get('/purchase-orders')).items.map((one) => [one.supplierName, one.qty]));

  await admin.put(`/products/${products.CUP}`, product('CUP', 'Plastic Co'));
  assert.deepEqual(await drafts(), { 'Paper Co': 320, 'Plastic Co': 1 });
  await importFile(admin, 'products', 'SKU,Name,Supplier\nLID,LID,PLASTIC CO\nTRAY,TRAY,paper co');
  assert.deepEqual(await drafts(), { 'Paper Co': 300, 'Plastic Co': 21 });
});

test('sending needs company details, and the PDF keeps those that it was sent with', async (t) => {
  const team = await addShortTeam(await serverFor(t), { withDetails: false });
  const { supervisor } = team;
  const order = { id: 'p1', lines: linesOf(team, { COLA: 3, TEA: 1 }), send: true };
  await assertRefused(supervisor.attempt.post('/purchase-orders', order), 409, 'company_details_missing');
  assert.equal((await supervisor.get('/purchase-orders')).hasOrders, false);

  await supervisor.put('/company', COMPANY);
  await supervisor.post('/purchase-orders', order);
  await supervisor.put('/company', { ...COMPANY, legalName: 'Second Name Ltd' });
  const pdf = await supervisor.get('/purchase-orders/p1/document');
  const text = textOf(pdf);
  for (const words of [COMPANY.legalName, COMPANY.taxId, 'PO-1', 'Drinks Co', '23.44'])
    assert.ok(text.includes(words), words);
  assert.deepEqual(await supervisor.get('/purchase-orders/p1/document'), pdf);
});

test('a draft orders nothing and can be deleted, and another tenant can reach no order', async (t) => {
  const server = await serverFor(t);
  const team = await addShortTeam(server);
  const { supervisor } = team;
  const lines = linesOf(team, { COLA: 45 });
  const draft = await supervisor.post('/purchase-orders', { lines });
  const {
    draftId,
    lines: [{ suggestedQty }],
  } = await suggestion(team);
  assert.deepEqual([draft.number, draftId, suggestedQty], [null, draft.id, 45]);

  const path = `/purchase-orders/${(await supervisor.post('/purchase-orders', { lines, send: true })).id}`;
  const { attempt } = (await server.addDistributor()).supervisor;
  for (const tried of [
    attempt.get(path),
    attempt.get(`${path}/document`),
    attempt.post(`${path}/receive`, { receiptId: 'r' }),
    attempt.delete(`/purchase-orders/${draft.id}`),
    attempt.post('/purchase-orders', { lines }),
  ])
    await assertRefused(tried, 404, 'not_found');

  await assertRefused(supervisor.attempt.delete(path), 409, 'purchase_locked');
  await supervisor.delete(`/purchase-orders/${draft.id}`);
  assert.deepEqual((await supervisor.get('/purchase-orders')).counts, { draft: 0, sent: 1, received: 0, cancelled: 0 });
});

test('other quantities under a receipt’s id are refused rather than dropped', async (t) => {
  const team = await addShortTeam(await serverFor(t));
  const id = await act(team.supervisor, recordPurchase, { lines: linesOf(team, { COLA: 45 }) });
  const receive = (COLA) =>
    team.supervisor.attempt.post(`/purchase-orders/${id}/receive`, { receiptId: 'r', lines: linesOf(team, { COLA }) });
  await Promise.all([receive(20), receive(20)]);
  await assertRefused(receive(21), 409, 'receipt_differs');
  assert.deepEqual(await positionOf(team), [25, 10, 50, 25]);
});

test('orders are listed newest first in pages, and found by state, number, supplier or SKU', async (t) => {
  const team = await addShortTeam(await serverFor(t));
  await act(team.supervisor, (ctx) => {
    for (let minute = 1; minute <= 32; minute += 1) {
      const order =
        minute === 7 ? { lines: linesOf(team, { TEA: 1 }), state: 'received' } : { lines: linesOf(team, { COLA: 1 }) };
      recordPurchase(ctx, { ...order, at: Date.UTC(2026, 0, 1, 0, minute) });
    }
  });
  const list = (query) => team.supervisor.get('/purchase-orders', query);
  const numbers = async (query) => (await list(query)).items.map(({ number }) => number);

  assert.deepEqual(await numbers({ search: 'DRINKS', after: (await list()).next }), [2, 1]);
  for (const query of [{ state: 'received' }, { search: 'po-7' }, { search: 'tea' }])
    assert.deepEqual(await numbers(query), [7]);
  assert.deepEqual(await numbers({ search: 'bakery' }), []);
});
