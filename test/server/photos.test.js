import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import sharp from 'sharp';
import { recordVisit } from '../../dev/sample/fieldWork.js';
import { MEGABYTE } from '../../domain/limits.js';
import { addPhoto, deletePhoto } from '../../server/features/photos/service.js';
import { act, addFieldTeam } from '../support/fieldTrade.js';
import { serverFor } from '../support/server.js';

const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });
const SMALL = await picture(40, 30).jpeg().toBuffer();

async function setUp(t) {
  const server = await serverFor(t);
  const { media } = server.services;
  const team = await addFieldTeam(server);
  const visitId = await act(team.agent, recordVisit, { outletId: team.outletId });
  const add = (fields, agent = team.agent) =>
    addPhoto(agent.ctx, { id: 'p0', visitId, categoryId: team.shelf, bytes: SMALL, ...fields });
  const countFiles = () =>
    readdirSync(media.pathOf(team.id), { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile())
      .length;
  return { server, media, team, visitId, add, countFiles };
}

test('a category takes ten photos even when they arrive at once, and a repeat is seen before the limit', async (t) => {
  const { team, add, countFiles } = await setUp(t);
  const [first, again] = await Promise.all([add({}), add({})]);
  assert.deepEqual(again, first);

  const outcomes = await Promise.allSettled(Array.from({ length: 11 }, (_, index) => add({ id: `p${index + 1}` })));
  assert.deepEqual(
    outcomes.flatMap(({ reason }) => reason?.code ?? []),
    ['photo_limit', 'photo_limit'],
  );
  assert.equal(countFiles(), 20);
  assert.deepEqual(await add({}), first);

  await add({ id: 'other', categoryId: team.rivals });
  await deletePhoto(team.agent.ctx, first);
  await add({ id: 'replacement' });
  assert.equal(countFiles(), 22);
});

test('a photo takes its outlet’s chain, stands upright within 1600 pixels and keeps no metadata', async (t) => {
  const { media, team, add } = await setUp(t);
  const exif = { IFD0: { Artist: 'Agent Zebra' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 12/1 0/1' } };
  const bytes = await picture(2000, 1000).withMetadata({ orientation: 6 }).withExifMerge(exif).jpeg().toBuffer();
  assert.ok(bytes.includes('Zebra'));

  const photo = await add({ bytes, chainId: 'another' });
  assert.equal(photo.chainId, team.chainId);
  for (const [key, size] of [
    [photo.remoteKey, [800, 1600]],
    [photo.thumbnailKey, [240, 480]],
  ]) {
    const stored = readFileSync(media.pathOf(key));
    const found = await sharp(stored).metadata();
    assert.deepEqual([found.width, found.height], size);
    assert.deepEqual(
      ['exif', 'xmp', 'iptc', 'icc'].filter((kind) => found[kind]),
      [],
    );
    assert.ok(!stored.includes('Zebra'));
  }
});

test('an upload needs only its visit and category, and gives a remoteKey', async (t) => {
  const { team, visitId } = await setUp(t);
  const { agent, shelf: categoryId, chainId } = team;
  const photo = await agent.upload('/photos', { visitId, categoryId, chainId, file: SMALL, name: 'shelf.jpg' });
  assert.deepEqual([photo.chainId, typeof photo.remoteKey], [chainId, 'string']);
  assert.equal((await sharp(await agent.get(`/photos/${photo.id}`)).metadata()).width, 40);
});

test('what is too large, damaged or no photo is refused by name', async (t) => {
  const { add } = await setUp(t);
  await assert.rejects(add({ bytes: Buffer.alloc(5 * MEGABYTE + 1) }), { code: 'file_too_large' });
  await assert.rejects(add({ bytes: await picture(8000, 5001).jpeg().toBuffer() }), { code: 'image_too_large' });

  const cutShort = (await picture(800, 600).jpeg().toBuffer()).subarray(0, -900);
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const content of ['', 'words', drawing, cutShort]) {
    await assert.rejects(add({ bytes: Buffer.from(content) }), { code: 'image_unreadable' });
  }
});

test('another agent’s visit and photo, and another organisation’s category, are not found', async (t) => {
  const { server, team, add } = await setUp(t);
  const colleague = await team.addMember('agent');
  const photo = await add({});
  await assert.rejects(add({}, colleague), { code: 'not_found' });
  await assert.rejects(add({ id: 'p1' }, colleague), { code: 'not_found' });
  await assert.rejects(deletePhoto(colleague.ctx, photo), { code: 'not_found' });
  await assert.rejects(add({ id: 'p1', categoryId: (await addFieldTeam(server)).shelf }), { code: 'not_found' });
});
