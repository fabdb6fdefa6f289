import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { describe, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import Papa from 'papaparse';
import sharp from 'sharp';
import { endpoints } from '../../server/features/index.js';
import { toXlsx } from '../../server/tables/write.js';
import { damaged, ODD_DATES, ODD_TEXTS, sampler } from '../support/badValues.js';
import { assertRefused } from '../support/client.js';
import { addScene, EXAMPLES } from '../support/examples/index.js';
import { csvOf, PICTURE } from '../support/examples/scene.js';
import { shareServer } from '../support/quickServer.js';
import { settled } from '../support/reports.js';

const sample = sampler(Number(process.env.SEED ?? 1));
const takesFile = ({ route }) => endpoints.find((endpoint) => endpoint.route === route).uploadMegabytes;

const JSON_TYPE = { 'Content-Type': 'application/json' };
const FORM_TYPE = { 'Content-Type': 'multipart/form-data; boundary=b' };
const part = (names, content = 'x') => `--b\r\nContent-Disposition: form-data; ${names}\r\n\r\n${content}\r\n`;
const FILE_PART = part('name="file"; filename="a.csv"');
const form = (...parts) => [`${parts.join('')}--b--\r\n`, FORM_TYPE];

const BROKEN_BODIES = [
  ...['{"a":', 'null', '"text"', '[{}]', '['.repeat(20_000), Buffer.from([0xff, 0xfe])].map((body) => [
    body,
    JSON_TYPE,
  ]),
  ['{}', { 'Content-Type': 'application/json; charset=latin9' }],
  [gzipSync('{}').subarray(0, 12), { ...JSON_TYPE, 'Content-Encoding': 'gzip' }],
  ['{}', { ...JSON_TYPE, 'Content-Encoding': 'unknown' }],
  ['{"everywhere":true}', { 'Content-Type': 'application/x-www-form-urlencoded' }],
];

const BROKEN_FORMS = [
  [FILE_PART, FORM_TYPE],
  [FILE_PART.slice(0, 30), FORM_TYPE],
  [FILE_PART, { 'Content-Type': 'multipart/form-data' }],
  [FILE_PART, { 'Content-Type': 'multipart/mixed; boundary=b' }],
  form(),
  form('--b\r\n no heading\r\n\r\nx\r\n'),
  form(FILE_PART, FILE_PART),
  form(part('name="other"; filename="a.csv"')),
  form(FILE_PART, part('name=""')),
  form(part('name="format[columns][4294967294]"'), FILE_PART),
  form(part('name="a"').repeat(50), FILE_PART),
];

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
const NO_FILES = ['', '\0', '\uFEFF', '"', '\n\n', ',,,', 'PK\x03\x04', '%PDF-1.4', SVG, PICTURE];

/** The table with one more row for each odd text in each of its columns. */
function withOddCells([headings, row]) {
  const cells = [...ODD_TEXTS.filter((text) => !text.includes('\0')), ...ODD_DATES, ...sample(fc.string(), 3)];
  return [headings, ...cells.flatMap((cell, at) => row.map((_, column) => varied(row, at, column).with(column, cell)))];
}

// Rows of a catalogue that start with the same code would only contradict each other.
const varied = (row, ...marks) => (/^n[\da-f]{8}$/.test(row[0]) ? row.with(0, [row[0], ...marks].join('x')) : row);

async function badFilesLike(file) {
  if (file === PICTURE) {
    const pictures = await Promise.all(['jpeg', 'png', 'webp'].map((type) => sharp(file).toFormat(type).toBuffer()));
    return pictures.flatMap((picture) => sample(damaged(picture), 10));
  }
  const rows = Papa.parse(file).data;
  const workbookOf = (table) => toXlsx([{ name: 'Sheet', rows: table }]);
  const odd = withOddCells(rows);
  const broken = [Buffer.from(file), await workbookOf(rows)].flatMap((bytes) => sample(damaged(bytes), 15));
  return [csvOf(odd), await workbookOf(odd), ...broken];
}

describe('broken requests and files', () => {
  const shared = shareServer(async (server) => ({ scene: await addScene(server) }));

  test('a body that cannot be read is refused as such on every route that takes one', async () => {
    for (const example of EXAMPLES.filter(({ route }) => !route.startsWith('GET'))) {
      const { person } = await example.prepare(shared.scene);
      const [method, path] = example.route.replace(/:\w+/g, 'x').split(' ');
      for (const [body, headers] of [...BROKEN_BODIES, ...(takesFile(example) ? BROKEN_FORMS : [])]) {
        const reply = await person.attempt.send(method, path, body, headers);
        const label = `${example.route} with ${JSON.stringify(String(body).slice(0, 80))}`;
        assert.match(reply.body.error?.code ?? '', /^(unreadable_request|not_json|file_missing)$/, label);
      }
    }
    assert.deepEqual(readdirSync(shared.server.services.media.incomingDir), []);
  });

  test('a broken address or range gets an error in JSON', async () => {
    const { agent, photoId } = shared.scene;
    await assertRefused(agent.attempt.get('/photos/%E0%A4%A'), 400, 'unreadable_request');
    await assertRefused(agent.attempt.get('/routes?date=2026-03-11&date=2026-03-12'), 400, 'invalid_input');
    await assertRefused(agent.attempt.get('/nothing'), 404, 'not_found');
    const beyond = await agent.attempt.send('GET', `/photos/${photoId}`, undefined, { Range: 'bytes=999999-' });
    await assertRefused(beyond, 400, 'unreadable_request');
    assert.equal(beyond.headers.get('Content-Disposition'), null);
  });

  async function putToUse(route, person, { id }) {
    if (route.includes('/imports/')) {
      const path = `${route.split(' ')[1]}/${id}`;
      await person.attempt.get(`${path}/bad-rows`);
      return (await person.attempt.post(`${path}/apply`, { skipBadRows: true })).status === 200;
    }
    if (route !== 'POST /reports') return true;
    await settled(person, id);
    const choices = { skipBadRows: true, addUnknownProducts: true, overlap: 'add' };
    await person.attempt.post(`/reports/${id}/publish`, choices);
    return (await settled(person, id)).state === 'published';
  }

  test('no damaged table or picture is a fault, to upload or to use', async () => {
    for (const { route, prepare } of EXAMPLES.filter(takesFile)) {
      const outcomes = new Set();
      for (const file of [...(await badFilesLike((await prepare(shared.scene)).input.file)), ...NO_FILES]) {
        const { person, input, send } = await prepare(shared.scene);
        const { status, body } = await send({ ...input, file, format: { dateOrder: 'YMD', decimal: '.' } });
        assert.ok(status < 500, `${route} with ${Buffer.from(file).toString('base64')}: ${shared.faults()}`);
        outcomes.add(status === 200 && (await putToUse(route, person, body)));
      }
      assert.equal(outcomes.size, 2, `${route} should take some of the files and refuse others`);
    }
    for (const { prepare } of EXAMPLES.filter(({ route }) => route.startsWith('GET'))) {
      await (await prepare(shared.scene)).send();
    }
    assert.deepEqual(shared.faults(), []);
    assert.deepEqual(readdirSync(shared.server.services.media.incomingDir), []);
  });
});
