import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { addPartners, giveProduct, linkByMail } from '../support/partners.js';
import { shareServer } from '../support/quickServer.js';

const assertHolds = (record, fields) => assert.deepEqual(record, { ...record, ...fields });

/** Saves `theirs` and then `ours` from two forms that both began with `seen`. */
async function saveBoth({ admin }, path, seen, theirs, ours) {
  for (const changes of [theirs, ours]) await admin.put(path, { ...seen, ...changes, seen });
}

describe('two edits of one record', () => {
  const shared = shareServer();

  test('of a product both hold, and the later one where they meet', async () => {
    const { supplier, cola } = await addPartners(shared.server);
    const path = `/products/${cola}`;
    const seen = await supplier.admin.get(path);
    await saveBoth(
      supplier,
      path,
      seen,
      { name: 'Theirs', price: 120, barcode: '' },
      { name: 'Ours', unitsPerCase: null },
    );
    assertHolds(await supplier.admin.get(path), { name: 'Ours', price: 120, barcode: '', unitsPerCase: null });

    await supplier.admin.put(path, { sku: 'COLA', name: 'Replaced' });
    assertHolds(await supplier.admin.get(path), { name: 'Replaced', price: null });
  });

  test('of an outlet both hold, and never mix two positions', async () => {
    const distributor = await shared.server.addDistributor();
    const seen = await distributor.admin.post('/outlets', { name: 'Kiosk', lat: 1, lng: 1 });
    const path = `/outlets/${seen.id}`;
    await saveBoth(distributor, path, seen, { lat: 2, lng: 2 }, { code: 'K1' });
    assertHolds(await distributor.admin.get(path), { code: 'K1', lat: 2, lng: 2 });
    await distributor.admin.put(path, { ...seen, lat: 3, seen });
    assertHolds(await distributor.admin.get(path), { code: 'K1', lat: 3, lng: 1 });
  });

  test('of the organisation and of its details both hold', async () => {
    const supplier = await shared.server.addSupplier();
    const { org } = await supplier.admin.get('/organisation');
    const company = await supplier.admin.get('/company');
    await saveBoth(supplier, '/organisation', org, { timeZone: 'Asia/Tokyo' }, { name: 'Ours' });
    await saveBoth(supplier, '/company', company, { taxId: 'T1' }, { address: 'Quay' });
    assertHolds((await supplier.admin.get('/me')).org, { name: 'Ours', timeZone: 'Asia/Tokyo' });
    assertHolds(await supplier.admin.get('/company'), { taxId: 'T1', address: 'Quay' });
  });

  test('a name or selling price that is saved untouched undoes nothing', async () => {
    const { supplier, distributor, cola } = await addPartners(shared.server);
    const { admin } = distributor;
    await linkByMail(supplier, distributor, { productIds: [cola] });
    const [copy] = (await admin.get('/products')).products;
    await saveBoth(distributor, `/products/${copy.id}/selling-price`, copy, { sellingPrice: 150 }, {});
    assert.equal((await admin.get(`/products/${copy.id}`)).sellingPrice, 150);

    const { id } = await admin.post('/chains', { name: 'Old' });
    await saveBoth(distributor, `/chains/${id}`, { name: 'Old' }, { name: 'New' }, {});
    assert.equal((await admin.get('/chains')).chains[0].name, 'New');
  });

  test('of a supplier’s terms hold SKU by SKU, and keep the handover', async () => {
    const { supplier, distributor, cola, tea } = await addPartners(shared.server);
    const [juice, water] = [await giveProduct(supplier, 'JUICE'), await giveProduct(supplier, 'WATER')];
    const id = await linkByMail(supplier, distributor, { productIds: [cola, tea] });
    const file = await supplier.analyst.post('/distributors', { name: 'Vans by file' });
    const handover = { continuesDistributorId: file.id, endMonth: '2026-01' };
    const { terms } = await supplier.admin.get('/link-terms', { id });
    await saveBoth(supplier, `/links/${id}/skus`, terms, { productIds: [tea, juice] }, { productIds: [cola, water] });
    await saveBoth(supplier, `/links/${id}/handover`, terms, handover, {});
    assertHolds((await supplier.admin.get('/link-terms', { id })).terms, { productIds: [juice, water], ...handover });
  });

  test('of a distributor’s terms never share again what one of them withheld', async () => {
    const { supplier, distributor } = await addPartners(shared.server);
    const [first, second] = (await distributor.admin.get('/photo-categories')).categories.map(({ id }) => id);
    const id = await linkByMail(supplier, distributor, {}, { categoryIds: [first], sharesStock: true });
    const { terms } = await distributor.admin.get('/link-terms', { id });
    const [theirs, ours] = [{ categoryIds: [], sharesStock: false }, { categoryIds: [first, second] }];
    await saveBoth(distributor, `/links/${id}/sharing`, terms, theirs, ours);
    assertHolds((await distributor.admin.get('/link-terms', { id })).terms, {
      categoryIds: [second],
      sharesStock: false,
    });
  });

  test('of roles never give back one that was taken, nor leave none', async () => {
    const distributor = await shared.server.addDistributor();
    const { admin } = distributor;
    const { user } = await distributor.addMember('agent');
    await distributor.addMember('admin', user.email);
    await admin.post('/invitations', { emails: ['new@example.com'], roles: ['agent', 'admin'] });

    for (const [list, email] of Object.entries({ users: user.email, invitations: 'new@example.com' })) {
      const read = async () => (await admin.get('/users')).users.find((listed) => listed.email === email);
      const seen = await read();
      const path = `/${list}/${seen.id}/roles`;
      await admin.put(path, { roles: ['agent'], seen });
      await assertRefused(admin.attempt.put(path, { roles: ['admin'], seen }), 409, 'no_role_left');
      await admin.put(path, { roles: ['agent', 'supervisor', 'admin'], seen });
      assert.deepEqual((await read()).roles, ['agent', 'supervisor']);
    }
  });
});
