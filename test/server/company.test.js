import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { MEGABYTE } from '../../domain/limits.js';
import { assertRefused } from '../support/client.js';
import { giveOutlet, giveProduct } from '../support/partners.js';
import { serverFor } from '../support/server.js';

const DETAILS = { legalName: 'Łąka Қазына Արև', taxId: 'PL 1', bankAccount: 'PL61 1090', address: 'Polna 1\nKraków' };

const picture = (width, height) => sharp({ create: { width, height, channels: 4, background: '#2563EB80' } });

test('company details are complete with all four, are tidied, and belong to one organisation', async (t) => {
  const server = await serverFor(t);
  const { admin, supervisor } = await server.addDistributor();
  for (const field of Object.keys(DETAILS)) {
    assert.equal((await supervisor.put('/company', { ...DETAILS, [field]: ' \u200B' })).complete, false);
  }
  await supervisor.put('/company', { ...DETAILS, address: ' Polna  1\r\n\r\nKraków\n' });
  await assertRefused(admin.attempt.put('/company', { legalName: 'Only this' }), 400, 'invalid_input');
  assert.deepEqual(await admin.get('/company'), { ...DETAILS, logoKey: null, complete: true, unprintable: [] });
  assert.equal((await (await server.addSupplier()).admin.get('/company')).legalName, '');
});

test('saving names the characters that documents cannot print', async (t) => {
  const { admin } = await (await serverFor(t)).addDistributor();
  const saved = await admin.put('/company', { ...DETAILS, legalName: '東 Trading', address: '東京' });
  assert.deepEqual([saved.legalName, saved.unprintable], ['東 Trading', ['東', '京']]);
});

test('a logo is kept as a small PNG, survives a bad upload and can be removed', async (t) => {
  const { admin } = await (await serverFor(t)).addDistributor();
  const upload = (file) => admin.attempt.upload('/company/logo', { file });
  async function stored() {
    const { format, width, height, depth, space } = await sharp(await admin.get('/company/logo')).metadata();
    return [format, width, height, depth, space];
  }

  const wide = () => picture(1920, 480);
  for (const image of [wide().webp(), wide().toColourspace('cmyk').jpeg(), wide().toColourspace('rgb16').png()]) {
    assert.equal((await upload(await image.toBuffer())).status, 200);
    assert.deepEqual(await stored(), ['png', 480, 120, 'uchar', 'srgb']);
  }
  for (const file of ['', 'words', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>']) {
    await assertRefused(upload(file), 400, 'image_unreadable');
  }
  await assertRefused(upload(Buffer.alloc(5 * MEGABYTE + 1)), 413, 'file_too_large');
  assert.equal((await stored())[0], 'png');

  await admin.delete('/company/logo');
  await assertRefused(admin.attempt.get('/company/logo'), 404, 'not_found');
});

test('an admin changes the organisation’s name and time zone, and nothing else', async (t) => {
  const { admin, analyst } = await (await serverFor(t)).addSupplier();
  await admin.put('/organisation', {
    name: ' Sol  Foods',
    timeZone: 'Asia/Tokyo',
    currency: 'JPY',
    kind: 'distributor',
  });
  await assertRefused(admin.attempt.put('/organisation', { name: 'X', timeZone: 'Mars' }), 400, 'invalid_input');
  const { id, ...org } = (await analyst.get('/me')).org;
  assert.deepEqual(org, { name: 'Sol Foods', kind: 'supplier', timeZone: 'Asia/Tokyo', currency: 'USD' });
});

test('the checklist fits the kind of organisation, and goes away when it is done or hidden', async (t) => {
  const server = await serverFor(t);
  const [distributor, supplier] = [await server.addDistributor(), await server.addSupplier()];
  const checklistOf = async ({ admin }) => (await admin.get('/organisation')).checklist;
  const openSteps = async (org) => (await checklistOf(org)).filter(({ done }) => !done).map(({ step }) => step);

  assert.deepEqual(await openSteps(distributor), ['products', 'outlets', 'company', 'team']);
  await giveProduct(distributor, 'A');
  await giveOutlet(distributor, { name: 'Shop' });
  await distributor.admin.put('/company', DETAILS);
  assert.deepEqual(await openSteps(distributor), ['team']);
  await distributor.admin.post('/invitations', { emails: ['new@example.com'], roles: ['agent'] });
  assert.deepEqual(await checklistOf(distributor), []);

  assert.deepEqual(await openSteps(supplier), ['products', 'distributors', 'team']);
  await supplier.analyst.post('/distributors', { name: 'By file' });
  assert.deepEqual(await openSteps(supplier), ['products', 'team']);
  await supplier.admin.post('/organisation/hide-checklist');
  assert.deepEqual(await checklistOf(supplier), []);
});
