import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { saveCompanyDetails, saveLogo } from '../../server/features/company/service.js';
import { FACES } from '../../server/features/documents/fonts.js';
import { unprintable } from '../../server/features/documents/service.js';
import { typeset } from '../../server/features/documents/typeset.js';
import { printedAmount } from '../../server/features/documents/wording.js';
import { assertRefused } from '../support/client.js';
import { addSellingTeam, COMPANY, pagesOf, textOf } from '../support/documents.js';
import { act, addProductAs } from '../support/fieldTrade.js';
import { serverFor } from '../support/server.js';

async function setUp(t, details) {
  const server = await serverFor(t, { now: '2026-04-02T16:00:00Z' });
  const team = await addSellingTeam(server, details);
  await act(team.supervisor, saveCompanyDetails, COMPANY);
  const approve = (...order) => team.submit(order[0], { ...order[1], state: 'approved' });
  const pdfOf = (id) => team.supervisor.get(`/orders/${id}/document`);
  return { server, team, approve, pdfOf };
}

const logoOfWidth = (width) =>
  sharp({ create: { width, height: 100, channels: 4, background: 'teal' } })
    .png()
    .toBuffer();

test('a document prints the company, the outlet and the exact total, and its text extracts intact', async (t) => {
  const { approve, pdfOf } = await setUp(t, { timeZone: 'America/Mexico_City' });
  const times = { at: '2026-04-01T01:30:00Z', decidedAt: '2026-04-02T15:00:00Z' };
  const text = textOf(await pdfOf(await approve({ COLA: 3, TEA: 1 }, times)));

  for (const words of [...Object.values(COMPANY), 'SO-1', 'Corner Shop Zebra', '7 Hidden Lane', 'Page 1 of 1'])
    assert.ok(text.includes(words), words);
  assert.match(text, /Ordered +31 Mar 2026/);
  assert.match(text, /Approved +2 Apr 2026/);
  assert.match(text, /COLA +Cola 500 ml +3 +1\.15 +3\.45/);
  assert.match(text, /Total +23\.44 USD/);
});

test('amounts keep the decimals of their currency, however large', () => {
  assert.equal(printedAmount(5, 'USD'), '0.05');
  assert.equal(printedAmount(1250, 'JPY'), '1,250');
  assert.equal(printedAmount(1250, 'KWD'), '1.250');
  assert.equal(printedAmount(Number.MAX_SAFE_INTEGER, 'USD'), '90,071,992,547,409.91');
});

test('a character that no font covers is printed as its number, with a note', async (t) => {
  const { team, approve, pdfOf } = await setUp(t);
  assert.deepEqual(unprintable('Trà 茶茶 tea\n🥤'), ['茶', '🥤']);
  assert.deepEqual(unprintable(`${COMPANY.legalName}\u200B\r\nΑθήνα Việt`), []);

  const productId = await addProductAs(team.admin, { sku: 'GREEN', name: 'Green 茶', price: 100 });
  const text = textOf(await pdfOf(await approve({}, { lines: [{ productId, qty: 1 }] })));
  assert.match(text, /Green \[U\+8336\]/);
  assert.match(text, /Unicode number/);
});

test('numbers, Latin letters and brackets read the right way round in Arabic and Hebrew names', (t) => {
  // Text extraction puts characters back in reading order, so the font is asked how each piece lies on the page.
  function fromLeftToRight(text) {
    const pdf = new PDFDocument({ font: null }).registerFont('regular', FACES.regular);
    const { mock } = t.mock.method(pdf, 'text');
    typeset(pdf, text, { width: 400 }).draw(0, 0);
    return mock.calls
      .map(({ arguments: [piece] }) => (FACES.regular.layout(piece).direction === 'rtl' ? reversed(piece) : piece))
      .join('')
      .replaceAll(' ', '');
  }
  const reversed = (text) => [...text].reverse().join('');
  const [water, ml, milk, litre] = ['ماء', 'مل', 'חלב', 'ל'];

  for (const [text, pieces] of [
    [`${water} 500 ${ml}`, [reversed(ml), '500', reversed(water)]],
    [`${water} 500${ml}`, [reversed(ml), '500', reversed(water)]],
    [`${water} ٥٠٠ ${ml}`, [reversed(ml), '٥٠٠', reversed(water)]],
    [`${water} (500 ${ml})`, ['(', reversed(ml), '500', ')', reversed(water)]],
    [`${milk} 3% 1.5${litre}`, [litre, '1.5', '3%', reversed(milk)]],
    [`${milk}-Bio`, ['Bio', '-', reversed(milk)]],
    [`Milk (fresh) ${milk}`, ['Milk', '(fresh)', reversed(milk)]],
    [`Milk ${milk} 500 ml`, ['Milk', reversed(milk), '500', 'ml']],
    [`Milk (${milk} 3%), 6`, ['Milk', '(', reversed(milk), '3%),', '6']],
    [`Bio-${milk}, 3% fat`, ['Bio-', reversed(milk), ',', '3%', 'fat']],
    [`Water ${water} (500 ${ml}) x 6`, ['Water', '(', reversed(ml), '500', ')', reversed(water), 'x', '6']],
    [`${'W'.repeat(49)} ${milk} 500 ml`, ['W'.repeat(49), reversed(milk), '500', 'ml']],
    ['Tax ID: ١٢٣-٤٥', ['Tax', 'ID:', '١٢٣-٤٥']],
  ]) {
    assert.equal(fromLeftToRight(text), pieces.join(''), text);
  }
});

test('letters that an earlier document printed only as parts of others still extract as themselves', async (t) => {
  const { team } = await setUp(t);
  for (const legalName of ['Ĵa Ŵa Ẍa \uFB01ve', 'Ja Wa Xa five']) {
    await act(team.supervisor, saveCompanyDetails, { ...COMPANY, legalName });
    assert.ok(textOf(await team.admin.get('/documents/preview')).includes(legalName), legalName);
  }
});

test('200 long lines run over numbered pages, each with the heading, and none is lost', async (t) => {
  const { team, approve, pdfOf } = await setUp(t);
  const lines = [];
  for (let number = 1; number <= 200; number += 1) {
    const product = { sku: `SKU-${number}`, name: `${'Sparkling water '.repeat(number % 12)}END`, price: 100 };
    lines.push({ productId: await addProductAs(team.admin, product), qty: number });
  }
  const pages = pagesOf(await pdfOf(await approve({}, { lines })));

  pages.forEach((page, index) => {
    assert.match(page, /SKU +Product +Units +Unit price +Amount/);
    assert.match(page, new RegExp(`Sales order SO-1 +Page ${index + 1} of ${pages.length}`));
  });
  assert.equal(pages.join().match(/END/g).length, 200);
  assert.match(pages.at(-1), /SKU-200[^]*Total +20,100\.00 USD/);
});

test('a document keeps its details, names and logo to the byte, whether or not it was opened before', async (t) => {
  const { server, team, approve, pdfOf } = await setUp(t);
  await saveLogo(team.supervisor.ctx, await logoOfWidth(101));
  const [opened, unopened] = [await approve(), await approve()];
  const before = await pdfOf(opened);

  await act(team.supervisor, saveCompanyDetails, { ...COMPANY, legalName: 'Renamed Ltd' });
  await saveLogo(team.supervisor.ctx, await logoOfWidth(202));
  await server.db.write(() => server.db.run("UPDATE products SET name = 'Renamed'"));

  assert.deepEqual(await pdfOf(opened), before);
  const [old, recent] = [await pdfOf(unopened), await pdfOf(await approve())];
  assert.doesNotMatch(textOf(old), /Renamed/);
  assert.ok(old.includes('/Width 101'));
  assert.match(textOf(recent), /Renamed Ltd/);
  assert.ok(recent.includes('/Width 202'));
});

test('a document that is first opened by several at once is one file', async (t) => {
  const { server, approve, pdfOf } = await setUp(t);
  const id = await approve();
  const [first, ...others] = await Promise.all([pdfOf(id), pdfOf(id), pdfOf(id)]);
  assert.deepEqual(others, [first, first]);
  const kept = readdirSync(server.services.media.pathOf(''), { recursive: true, withFileTypes: true });
  assert.equal(kept.filter((entry) => entry.isFile()).length, 1);
});

test("only a supervisor and the order's own agent get its document, once it is approved", async (t) => {
  const { server, team, approve, pdfOf } = await setUp(t);
  const id = await approve();
  const path = `/orders/${id}/document`;
  const { headers, body } = await team.agent.attempt.get(path);
  assert.deepEqual(body, await pdfOf(id));
  assert.equal(headers.get('Content-Type'), 'application/pdf');
  assert.match(headers.get('Content-Disposition'), /Sales order SO-1\.pdf/);

  await assertRefused((await team.addMember('agent')).attempt.get(path), 404, 'not_found');
  await assertRefused((await server.addDistributor()).supervisor.attempt.get(path), 404, 'not_found');
  await assertRefused(team.admin.attempt.get(path), 403, 'forbidden');
  await assertRefused(team.agent.attempt.get(`/orders/${await team.submit()}/document`), 404, 'not_found');
});

test('a preview shows the saved details, needs them, and takes no number', async (t) => {
  const { server, team, approve, pdfOf } = await setUp(t);
  assert.match(textOf(await team.admin.get('/documents/preview')), /Łąka Қазына Արև +Preview/);
  assert.match(textOf(await pdfOf(await approve())), /SO-1\b/);
  const { admin } = await server.addDistributor();
  await assertRefused(admin.attempt.get('/documents/preview'), 409, 'company_details_missing');
});
