import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/node';
import { Open } from 'unzipper-esm';
import { z } from 'zod';
import { endpoints } from '../../server/features/index.js';
import { toCsv } from '../../server/tables/write.js';
import { textOf } from '../support/documents.js';
import { addScene, EXAMPLES } from '../support/examples/index.js';
import { shareServer } from '../support/quickServer.js';

// Every name, code, address, reason and file name in the scene starts with this.
const TYPED = '=1+1 <b>"a",b\r\nBcc: ../x';
const SHOWN = '=1+1 <b>"a",b Bcc: ../x';

/** Each choice of each optional input that has a fixed list of them, such as a file's format. */
function variantsOf(route) {
  const { schema } = endpoints.find((endpoint) => endpoint.route === route);
  const { properties = {} } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return Object.entries(properties).flatMap(([name, field]) => (field.enum ?? []).map((value) => ({ [name]: value })));
}

async function gatherFiles(server) {
  const scene = await addScene(server, { label: TYPED });
  for (const person of [scene.admin, scene.analyst]) await person.put('/me', { name: TYPED });
  const isRead = ({ route }) => route.startsWith('GET');
  const files = [];
  for (const { route, prepare } of [...EXAMPLES].sort((a, b) => isRead(a) - isRead(b))) {
    const { send, input, whole, finish } = await prepare(scene);
    const reply = await send();
    await finish(reply);
    assert.equal(reply.status, 200, route);
    if (!Buffer.isBuffer(reply.body)) continue;
    for (const sent of [input, whole, ...variantsOf(route).map((variant) => ({ ...input, ...variant }))]) {
      files.push({ route, ...(await send(sent)) });
    }
  }
  return { files };
}

test('in CSV, each way to start a formula gets an apostrophe, and a negative number does not', () => {
  const formulas = ['=1', '+1', '-1', '@A', '\t=1', '=1\n+1'];
  const [cells] = Papa.parse(toCsv([[...formulas, -5]]), { delimiter: ',' }).data;
  assert.deepEqual(cells, [...formulas.map((text) => `'${text}`), '-5']);
});

describe('a formula, a tag and a line break stay text', () => {
  const shared = shareServer(gatherFiles);

  /** Checks each file of a type, and that each route has the text in one. Gives the routes. */
  async function routesShowing(type, readCheckedText) {
    const [routes, showing] = [new Set(), new Set()];
    for (const { route, headers, body } of shared.files) {
      // An upload is handed back byte for byte.
      if (!headers.get('Content-Type').includes(type) || route === 'GET /reports/:id/file') continue;
      if ((await readCheckedText(body, route)).includes(SHOWN)) showing.add(route);
      if (!route.includes('template')) routes.add(route);
    }
    assert.deepEqual(showing, routes);
    return routes;
  }

  test('in every CSV file', async () => {
    const routes = await routesShowing('csv', (body, route) => {
      const { data: rows, errors } = Papa.parse(body.toString(), { delimiter: ',', skipEmptyLines: true });
      const isFormula = (cell) => /^[=+\-@\t\r]/.test(cell) && Number.isNaN(Number(cell));
      const ragged = rows.filter((row) => row.length !== rows[0].length);
      assert.deepEqual([...errors, ...ragged, ...rows.flat().filter(isFormula)], [], route);
      return rows.flat().join('|').replaceAll('\n', ' ');
    });
    assert.ok(routes.size >= 15);
  });

  test('in every workbook', async () => {
    const routes = await routesShowing('spreadsheetml', async (body, route) => {
      for (const part of (await Open.buffer(body)).files) {
        assert.doesNotMatch(String(await part.buffer()), /<f[ >]|<b>"/, route);
      }
      return (await readXlsxFile(body)).flatMap(({ data }) => data.flat()).join('|');
    });
    assert.ok(routes.size >= 6);
  });

  test('in every PDF', async () => {
    assert.equal((await routesShowing('pdf', textOf)).size, 3);
  });

  test('in every file name', () => {
    const names = shared.files.map(({ headers }) => headers.get('Content-Disposition'));
    for (const name of names) assert.match(name, /^attachment; filename="?[^"\\/<>:\r\n]+\.[a-z]{3,4}"?$/);
    assert.ok(names.some((name) => name.includes('=1+1 -b-a-,b Bcc- ..-x')));
  });

  test('in every mail', () => {
    const naming = shared.server.mail.messages.filter(({ text }) => text.includes('=1+1'));
    for (const { subject, text, html } of naming) {
      assert.doesNotMatch(subject, /[\r\n]/);
      assert.ok(text.includes(SHOWN) && html.includes('=1+1 &lt;b&gt;&quot;a&quot;') && !html.includes('<b>'), subject);
    }
    for (const kind of [/invites you to join/, /invites you to link/, /^Review products/, /has ended your link/]) {
      assert.ok(
        naming.some(({ subject }) => kind.test(subject)),
        String(kind),
      );
    }
  });

  test('on the sign-in page, which repeats nothing from its address', async () => {
    const read = async (query) => (await fetch(`${shared.server.url}/sign-in?${new URLSearchParams(query)}`)).text();
    const page = await read({ state: TYPED, redirectUri: TYPED, codeChallenge: TYPED, email: TYPED });
    assert.match(page, /<h1>Sign in/);
    assert.equal(page, await read({}));
  });
});
