import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Problem } from '../../domain/errors/index.js';
import { assertRefused } from '../support/client.js';
import { giveName, giveProduct, linkByMail, partnersFor } from '../support/partners.js';

const statesOf = async ({ admin }) => (await admin.get('/links')).links.map(({ name, state }) => [name, state]);
const invite = (from, to, terms) => from.admin.post('/links', { email: to.admin.user.email, ...terms });
const accept = (org, id, terms) => org.admin.attempt.post(`/link-invitations/${id}/accept`, terms);

test('a supplier invites by mail, and nothing is shared beyond what the distributor ticks', async (t) => {
  const { server, supplier, distributor, cola } = await partnersFor(t);
  const shelf = await giveName(distributor, 'category', 'Shelf');
  const overreach = { categoryIds: [shelf], sharesImages: true, sharesStock: true };
  const { id } = await invite(supplier, distributor, { productIds: [cola], ...overreach });

  assert.ok(server.mail.lastTo(distributor.admin.user.email).text.includes(`${server.url}/account?invitation=${id}`));
  assert.deepEqual((await supplier.analyst.get('/distributors')).distributors, []);
  const { terms } = await distributor.admin.get('/link-terms', { id });
  assert.deepEqual(terms, { categoryIds: [], sharesImages: false, sharesStock: false, matches: [] });

  await accept(distributor, id);
  assert.deepEqual(await statesOf(supplier), [['Vans', 'active']]);
  assert.deepEqual((await supplier.admin.get(`/links/${id}`)).sharing, {
    categories: [],
    sharesImages: false,
    sharesStock: false,
  });
  assert.deepEqual(
    (await distributor.admin.get('/products')).products.map(({ sku }) => sku),
    ['COLA'],
  );
  const news = server.mail.lastTo(supplier.admin.user.email);
  assert.equal(news.subject, 'Vans has accepted your invitation');
  assert.match(news.text, /Fizz and Vans are now linked/);
  assert.ok(news.text.includes(`/account?admin=${(await supplier.admin.get('/me')).org.id}`));
  assert.equal((await supplier.admin.get(`/links/${id}`)).invitedEmail, distributor.admin.user.email);
  assert.equal((await distributor.admin.get(`/links/${id}`)).invitedEmail, null);
  await assertRefused(accept(distributor, id), 404, 'not_found');
});

test('a distributor invites, and each side can change only its own terms', async (t) => {
  const { supplier, distributor, cola, tea } = await partnersFor(t);
  const shelf = await giveName(distributor, 'category', 'Shelf');
  const { id } = await invite(distributor, supplier, { categoryIds: [shelf], productIds: [tea] });
  await accept(supplier, id, { productIds: [cola], sharesStock: true });

  const link = await distributor.admin.get(`/links/${id}`);
  assert.deepEqual(link.sharing, { categories: ['Shelf'], sharesImages: false, sharesStock: false });
  assert.deepEqual(
    link.products.map(({ sku }) => sku),
    ['COLA'],
  );

  const sharing = { categoryIds: [], sharesImages: false, sharesStock: true };
  await assertRefused(supplier.admin.attempt.put(`/links/${id}/sharing`, sharing), 403, 'forbidden');
  await assertRefused(supplier.admin.attempt.put(`/links/${id}/matches`, { matches: [] }), 403, 'forbidden');
  await assertRefused(distributor.admin.attempt.put(`/links/${id}/skus`, { productIds: [tea] }), 403, 'forbidden');
  await assertRefused(supplier.analyst.attempt.post(`/links/${id}/end`), 403, 'forbidden');
  await distributor.admin.put(`/links/${id}/sharing`, sharing);
  assert.deepEqual((await supplier.admin.get(`/links/${id}`)).sharing, {
    categories: [],
    sharesImages: false,
    sharesStock: true,
  });
});

test('another organisation’s links, invitations, products and categories are not found', async (t) => {
  const { server, supplier, distributor, cola } = await partnersFor(t);
  const [rival, stranger] = [await server.addSupplier(), await server.addDistributor()];
  const { id } = await invite(supplier, distributor, { productIds: [cola] });

  for (const attempt of [
    accept(stranger, id),
    stranger.admin.attempt.post(`/link-invitations/${id}/decline`),
    stranger.admin.attempt.get(`/link-invitations/${id}`),
    stranger.admin.attempt.get('/link-terms', { id }),
    rival.admin.attempt.get(`/links/${id}`),
    rival.admin.attempt.post(`/links/${id}/withdraw`),
    rival.admin.attempt.put(`/links/${id}/skus`, { productIds: [] }),
    supplier.admin.attempt.put(`/links/${id}/skus`, { productIds: [await giveProduct(rival, 'R')] }),
    accept(distributor, id, { categoryIds: [await giveName(stranger, 'category', 'Shelf')] }),
  ]) {
    await assertRefused(attempt, 404, 'not_found');
  }
  const { state, skuCount } = await supplier.admin.get(`/links/${id}`);
  assert.deepEqual([state, skuCount], ['invited', 1]);
});

test('an invitation looks the same whether or not its address is known', async (t) => {
  const { supplier, distributor } = await partnersFor(t);
  await linkByMail(supplier, distributor);
  const views = [];
  for (const email of [distributor.admin.user.email, 'nobody@example.com']) {
    const { id, ...reply } = await supplier.admin.post('/links', { email });
    const view = [reply, await supplier.admin.get(`/links/${id}`), await supplier.admin.get('/link-terms', { id })];
    views.push(JSON.stringify(view).replace(id, '').replaceAll(email, ''));
  }
  assert.equal(views[0], views[1]);
});

test('someone with several organisations can accept only for one of the other kind, in the same currency, once', async (t) => {
  const { server, supplier } = await partnersFor(t);
  const email = 'new@example.com';
  const { id } = await supplier.admin.post('/links', { email: ' New@Example.com ' });
  const maker = await server.addSupplier({ email });
  const abroad = await server.addDistributor({ email, name: 'Abroad', currency: 'EUR' });
  const home = await server.addDistributor({ email, name: 'Home' });

  const { orgs } = await maker.analyst.get(`/link-invitations/${id}`);
  assert.deepEqual(
    orgs.map(({ name, obstacle }) => [name, obstacle?.code]),
    [
      ['Abroad', 'link_needs_currency'],
      ['Home', undefined],
    ],
  );
  await assertRefused(accept(maker, id), 409, 'link_needs_kind');
  await assertRefused(accept(abroad, id), 409, 'link_needs_currency');
  await assertRefused(home.supervisor.attempt.post(`/link-invitations/${id}/accept`), 403, 'forbidden');
  assert.equal((await accept(home, id)).status, 200);
  await assertRefused(accept(home, (await invite(supplier, home)).id), 409, 'already_linked');
});

test('an invitation can be sent again, withdrawn or declined', async (t) => {
  const { server, supplier, distributor } = await partnersFor(t);
  const { email } = distributor.admin.user;
  const { id } = await invite(supplier, distributor);
  await assertRefused(supplier.admin.attempt.post('/links', { email }), 409, 'already_invited');
  await assertRefused(supplier.admin.attempt.post(`/links/${id}/resend`), 429, 'invitation_just_sent');
  server.setNow('2025-06-15T13:00:00Z');
  await supplier.admin.post(`/links/${id}/resend`);
  assert.equal(server.mail.messages.length, 2);

  await supplier.admin.post(`/links/${id}/withdraw`);
  assert.deepEqual(await distributor.admin.get('/link-invitations'), { invitations: [] });
  await assertRefused(accept(distributor, id), 404, 'not_found');

  const second = await invite(supplier, distributor);
  await distributor.supervisor.post(`/link-invitations/${second.id}/decline`);
  assert.deepEqual(await statesOf(supplier), [[email, 'declined']]);
  await supplier.admin.post(`/links/${second.id}/withdraw`);
  assert.deepEqual(await statesOf(supplier), []);
});

test('an invitation that cannot be mailed is not kept, and one person sends at most 50 an hour', async (t) => {
  const { server, supplier } = await partnersFor(t);
  const send = t.mock.method(server.mail, 'send', () => Promise.reject(new Problem('mail_unavailable')));
  t.mock.method(server.services.log, 'error', () => {});
  await assertRefused(supplier.admin.attempt.post('/links', { email: 'a1@example.com' }), 503, 'mail_unavailable');
  assert.deepEqual(await statesOf(supplier), []);

  send.mock.restore();
  for (let count = 1; count < 50; count += 1) await supplier.admin.post('/links', { email: `a${count}@example.com` });
  await assertRefused(supplier.admin.attempt.post('/links', { email: 'b@example.com' }), 429, 'too_many_invitations');
});

test('continuing a file distributor sets its end month once the link exists, whichever side invited', async (t) => {
  const { server, supplier, distributor } = await partnersFor(t);
  const [north, south] = [
    await supplier.analyst.post('/distributors', { name: 'North' }),
    await supplier.analyst.post('/distributors', { name: 'South' }),
  ];
  const endOf = async ({ id }) => (await supplier.analyst.get(`/distributors/${id}`)).endMonth;

  const { id } = await invite(supplier, distributor, { continuesDistributorId: north.id, endMonth: '2025-03' });
  assert.equal(await endOf(north), null);
  await accept(distributor, id);
  assert.equal(await endOf(north), '2025-03');
  assert.equal((await distributor.admin.get(`/links/${id}`)).continues, null);

  const second = await invite(await server.addDistributor(), supplier);
  await assertRefused(accept(supplier, second.id, { continuesDistributorId: north.id }), 409, 'already_continued');
  await accept(supplier, second.id, { continuesDistributorId: south.id });
  assert.equal(await endOf(south), '2025-05');

  await supplier.admin.put(`/links/${id}/handover`, { continuesDistributorId: null });
  assert.equal(await endOf(north), null);
});

test('a company that links again still continues its file distributor, until the supplier says otherwise', async (t) => {
  const { supplier, distributor } = await partnersFor(t);
  const north = await supplier.analyst.post('/distributors', { name: 'North' });
  async function link(terms) {
    const { id } = await invite(supplier, distributor, terms);
    await accept(distributor, id);
    return supplier.admin.get(`/links/${id}`);
  }
  const end = ({ id }) => distributor.admin.post(`/links/${id}/end`);

  await end(await link({ continuesDistributorId: north.id, endMonth: '2025-03' }));
  const second = await link();
  assert.deepEqual(second.continues, { name: 'North', endMonth: '2025-03' });

  await supplier.admin.put(`/links/${second.id}/handover`, { continuesDistributorId: null });
  await end(second);
  assert.equal((await link()).continues, null);
});
