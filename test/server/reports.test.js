import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { addReporter, settled } from '../support/reports.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2024-05-10T12:00:00Z' });
after(() => server.stop());

/** Takes units by day of 2024, such as `{'03-01': 5}`. */
const sales = (units) =>
  ['Date,Outlet,SKU,Qty', ...Object.entries(units).map(([day, qty]) => `2024-${day},Shop,A1,${qty}`)].join('\n');

async function marchAndApril(analyst) {
  const { months } = await analyst.get('/analytics/sellin', { from: '2024-03', to: '2024-04' });
  return months.map(({ qty }) => qty);
}

test('nothing counts until it is published, and two weekly files both stay', async () => {
  const { analyst, upload, publish, finish } = await addReporter(server);
  const first = await upload(sales({ '03-04': 10, '03-10': -2 }));
  assert.deepEqual([first.state, first.rows, first.badRows, first.qty, first.preview.returns], ['ready', 2, 0, 8, 1]);
  assert.deepEqual([await marchAndApril(analyst), (await analyst.get('/products')).products], [[0, 0], []]);

  await finish(first, { addUnknownProducts: true });
  await publish(`${sales({ '03-11': 5, '03-17': 7 })}\n2024-03-17,Shop,A1,7`);
  assert.deepEqual(await marchAndApril(analyst), [27, 0]);
});

test('a small report counts, and can be undone, as soon as publishing it has answered', async () => {
  const { analyst, upload, undo } = await addReporter(server);
  const { id } = await upload(sales({ '03-04': 1 }) + '\n2024-03-05,Shop,A1,1'.repeat(4999));
  await analyst.post(`/reports/${id}/publish`, { addUnknownProducts: true });
  assert.deepEqual(await marchAndApril(analyst), [5000, 0]);
  await undo({ id });
  assert.deepEqual(await marchAndApril(analyst), [0, 0]);
});

test('a format that gives a heading which the file lacks is told so', async () => {
  const { upload } = await addReporter(server);
  const { state, message } = await upload(sales({ '03-04': 1 }), { format: { columns: { qty: 'Sold' } } });
  assert.deepEqual(
    [state, message],
    ['needsInput', 'The file has no heading "Sold". Choose the column for: Quantity.'],
  );
});

test("April's file with a credit note dated 3 March never wipes March unasked", async () => {
  const { analyst, upload, publish, attemptToPublish, finish } = await addReporter(server);
  await publish(sales({ '03-01': 10, '03-31': 90 }));
  const april = await upload(sales({ '03-03': -4, '04-30': 50 }));
  const { fromDay, toDay, publishedQty, replaceQty, addQty } = april.preview.overlap;
  assert.deepEqual([fromDay, toDay, publishedQty, replaceQty, addQty], ['2024-03-03', '2024-03-31', 90, 46, 136]);
  await assertRefused(attemptToPublish(april), 409, 'overlap_choice_needed');
  await finish(april, { overlap: 'add' });
  assert.deepEqual(await marchAndApril(analyst), [96, 50]);
});

test('an original, its correction and an addition can be undone in any order', async () => {
  const marchWith = { '012': 124, '01': 120, '02': 114, 12: 24, 0: 110, 1: 20, 2: 4, '': 0 };
  for (const order of ['012', '021', '102', '120', '201', '210']) {
    const { analyst, publish, undo } = await addReporter(server);
    const reports = [
      await publish(sales({ '03-01': 100, '03-20': 10 })),
      await publish(sales({ '03-15': 12, '03-25': 8 }), { overlap: 'replace' }),
      await publish(sales({ '03-20': 4 }), { overlap: 'add' }),
    ];
    let standing = '012';
    assert.deepEqual(await marchAndApril(analyst), [marchWith[standing], 0]);
    for (const undone of order) {
      await undo(reports[undone]);
      standing = standing.replace(undone, '');
      assert.deepEqual(await marchAndApril(analyst), [marchWith[standing], 0], `${order}: ${standing}`);
    }
  }
});

test('a published report says whether it still counts, in the history and on its page', async () => {
  const { analyst, distributorId, publish, undo } = await addReporter(server);
  const standings = async (kind) =>
    (await analyst.get('/reports', { kind })).reports.map(({ standing }) => standing).reverse();

  const march = await publish(sales({ '03-01': 1, '03-31': 2 }));
  await publish(sales({ '03-01': 3, '03-31': 4 }), { overlap: 'add' });
  assert.deepEqual(await standings('sales'), ['counted', 'counted']);
  await publish(sales({ '03-17': 5, '03-31': 6 }), { overlap: 'replace' });
  await publish(sales({ '03-01': 7, '03-15': 8 }), { overlap: 'replace' });
  assert.deepEqual(await standings('sales'), ['partlyReplaced', 'partlyReplaced', 'counted', 'counted']);
  const lastDayLeft = await publish(sales({ '03-16': 9 }), { overlap: 'replace' });
  assert.equal((await settled(analyst, march.id)).standing, 'replaced');
  await undo(lastDayLeft);
  await publish(sales({ '04-01': 10 }));

  await publish('Date,SKU,Qty\n2024-03-31,A1,5', { kind: 'stock' });
  await publish('Date,SKU,Qty\n2024-02-29,A1,5', { kind: 'stock' });
  assert.deepEqual(await standings('stock'), ['counted', 'replaced']);

  await analyst.put(`/distributors/${distributorId}`, { endMonth: '2024-03' });
  assert.deepEqual((await standings('sales')).slice(1), ['partlyReplaced', 'counted', 'counted', null, 'pastEnd']);
  assert.deepEqual(await standings('stock'), ['pastEnd', 'replaced']);
});

test('the very same file is never added twice, even when sent twice at once', async () => {
  const { analyst, upload, attemptToPublish, finish } = await addReporter(server);
  const file = sales({ '03-01': 10 });
  const twins = [await upload(file), await upload(file)];
  await Promise.all(
    [...twins, ...twins].map((twin) => attemptToPublish(twin, { addUnknownProducts: true, overlap: 'add' })),
  );
  const outcomes = await Promise.all(twins.map(({ id }) => settled(analyst, id)));
  assert.equal(outcomes.filter(({ state }) => state === 'published').length, 1);

  const again = await upload(file, { name: 'copy.csv' });
  assert.equal(again.preview.duplicateOf.fileName, 'file.csv');
  await assertRefused(attemptToPublish(again, { overlap: 'add' }), 409, 'duplicate_report');
  await finish(again, { overlap: 'replace' });
  assert.deepEqual(await marchAndApril(analyst), [10, 0]);
});

test('the range is first to last date, and can be widened to whole months or narrowed', async () => {
  const { analyst, upload, change } = await addReporter(server);
  const report = await upload(sales({ '03-08': 1, '04-28': 2, '05-11': 4 }));
  assert.deepEqual([report.fromDay, report.toDay], ['2024-03-08', '2024-04-28']);
  assert.deepEqual(report.preview.badRowCauses, [{ code: 'row_in_future', count: 1 }]);
  assert.deepEqual(report.preview.wholeMonths, { months: ['2024-03'], fromDay: '2024-03-01', toDay: '2024-04-28' });
  assert.equal((await change(report, 'range', report.preview.wholeMonths)).preview.wholeMonths, null);

  const narrowed = await change(report, 'range', { fromDay: '2024-04-01', toDay: '2024-04-30' });
  assert.deepEqual([narrowed.qty, narrowed.preview.badRowList[0].code], [2, 'row_outside_range']);
  const tooLate = { fromDay: '2024-04-01', toDay: '2024-05-11' };
  await assertRefused(analyst.attempt.put(`/reports/${report.id}/range`, tooLate), 400, 'range_in_future');
});

test('rows dated by month alone cover whole months, up to today', async () => {
  const { analyst, publish } = await addReporter(server);
  const report = await publish(sales({ '03': 5, '04': 6, '05': 7 }));
  assert.deepEqual([report.fromDay, report.toDay, await marchAndApril(analyst)], ['2024-03-01', '2024-05-10', [5, 6]]);
});

test('a month that came as one total is replaced whole or not at all', async () => {
  const { analyst, publish, upload, change, attemptToPublish, finish } = await addReporter(server);
  await publish(sales({ '03': 100 }));
  await publish(sales({ '03-12': -4 }), { overlap: 'add' });
  const [wouldLose, wouldDouble] = [
    { '03-01': 6, '03-10': 4 },
    { '03-04': 60, '03-29': 40 },
  ];
  const replace = { overlap: 'replace' };
  await assertRefused(attemptToPublish(await upload(sales(wouldLose)), replace), 409, 'total_split');
  const byDay = await upload(sales(wouldDouble));
  await assertRefused(attemptToPublish(byDay, replace), 409, 'total_split');
  const { wholeMonths, overlap } = byDay.preview;
  assert.deepEqual(wholeMonths, { months: ['2024-03'], fromDay: '2024-03-01', toDay: '2024-03-31', splitsTotal: true });
  assert.deepEqual([overlap.publishedQty, overlap.addQty], [96, 196]);

  assert.equal((await change(byDay, 'range', wholeMonths)).preview.wholeMonths, null);
  await finish(byDay, replace);
  await publish(sales({ '03-29': 45 }), replace);
  assert.deepEqual(await marchAndApril(analyst), [105, 0]);
});

test('totals dated by a month’s last day, of the month so far, or in the new file are not split either', async () => {
  const offerAfter = async (published, next) => {
    const { publish, upload } = await addReporter(server);
    await publish(sales(published));
    const { splitsTotal, fromDay, toDay } = (await upload(sales(next))).preview.wholeMonths ?? {};
    return splitsTotal && `${fromDay} ${toDay}`;
  };
  const monthEnds = { '02-29': 90, '03-31': 100 };
  assert.equal(await offerAfter(monthEnds, { '03-04': 5, '03-08': 5 }), '2024-03-01 2024-03-31');
  assert.equal(await offerAfter({ '05': 30 }, { '05-06': 5, '05-08': 5 }), '2024-05-01 2024-05-10');
  assert.equal(await offerAfter({ '02-05': 5, '03-20': 5 }, monthEnds), '2024-02-01 2024-03-31');
  assert.equal(await offerAfter(monthEnds, { '03-31': 110 }), undefined);
});

test('a script may replace days of a file that only looks like monthly totals', async () => {
  const { analyst, publish } = await addReporter(server);
  await publish(sales({ '03-01': 7, '04-01': 9 }));
  await publish(sales({ '03-01': 5, '03-02': 1 }), { overlap: 'replace' });
  assert.deepEqual(await marchAndApril(analyst), [6, 9]);
});

test('half a position in an outlet list is a bad row', async () => {
  const { upload } = await addReporter(server);
  const file = 'Outlet code,Outlet name,Latitude,Longitude\nS1,A,51.5,-0.1\nS2,B,,\nS3,C,51.5,';
  const { preview } = await upload(file, { kind: 'outlets' });
  assert.deepEqual(
    preview.badRowList.map(({ row, code, details }) => [row, code, details.heading]),
    [[4, 'row_half_position', 'Latitude']],
  );
});

test('bad rows stop publishing until they are skipped, and can be downloaded before and after', async () => {
  const { analyst, upload, attemptToPublish, finish } = await addReporter(server);
  const report = await upload(sales({ '03-01': 5, '03-02': '=1+1', '03-32': -2, '03-04': 1.5 }));
  await assertRefused(attemptToPublish(report, { addUnknownProducts: true }), 409, 'bad_rows');
  const download = async () =>
    String(await analyst.get(`/reports/${report.id}/bad-rows`))
      .trim()
      .split('\r\n');
  const listed = await download();
  assert.deepEqual(
    listed.map((line) => line.split(',')[0]),
    ['Row', '3', '4', '5'],
  );
  assert.match(listed[1], /is not a number.*,"'=1\+1"$/);

  const published = await finish(report, { addUnknownProducts: true, skipBadRows: true });
  assert.deepEqual([published.rows, published.badRows, await marchAndApril(analyst)], [1, 3, [5, 0]]);
  assert.deepEqual(await download(), listed);
  await assertRefused(
    attemptToPublish(await upload(sales({ '13-13': 1 })), { skipBadRows: true }),
    409,
    'nothing_to_publish',
  );
});

test('each question is asked once and remembered for that distributor', async () => {
  const { analyst, upload, change, finish } = await addReporter(server);
  const file = (date) => Buffer.from(`Date;Wohin;SKU;Pack;Qty\n${date};Café;A1;6;1.000`, 'latin1');
  const answers = { encoding: 'windows-1252', columns: { outletName: 'wohin' }, dateOrder: 'DMY', decimal: ',' };
  let report = await upload(file('01/03/2024'), { format: { unit: 'cases' } });
  for (const [setting, answer] of Object.entries(answers)) {
    assert.deepEqual([report.state, report.question.setting], ['needsInput', setting]);
    report = await change(report, 'format', { [setting]: answer });
  }
  assert.equal(report.remembered, false);
  await finish(report, { addUnknownProducts: true });

  const next = await upload(file('02/04/2024'));
  assert.equal(next.remembered, true);
  await finish(next);
  assert.deepEqual(await marchAndApril(analyst), [6000, 6000]);
  const otherLayout = await upload('Day,Customer,SKU,Units\n2024-05-01,Shop,A1,5');
  assert.deepEqual([otherLayout.remembered, otherLayout.qty], [false, 5]);
});

test('the history says who loaded what, keeps the original, and lets only unpublished uploads go', async () => {
  const { analyst, upload, publish, undo } = await addReporter(server);
  const file = sales({ '03-01': 5 });
  const published = await publish(file, { name: 'März.csv' });
  const waiting = await upload('');
  await assertRefused(analyst.attempt.post(`/reports/${waiting.id}/undo`), 409, 'report_not_published');
  await assertRefused(analyst.attempt.delete(`/reports/${published.id}`), 409, 'report_locked');
  await analyst.delete(`/reports/${waiting.id}`);
  await undo(published);

  const { reports } = await analyst.get('/reports');
  const { name } = analyst.user;
  assert.deepEqual(
    reports.map((report) => [report.fileName, report.state, report.uploadedBy, report.undoneBy, report.qty]),
    [['März.csv', 'undone', name, name, 5]],
  );
  assert.equal(String(await analyst.get(`/reports/${published.id}/file`)), file);
});

test("another supplier's reports and distributors are not found, and a broken format is refused", async () => {
  const { upload, distributorId, analyst: owner } = await addReporter(server);
  const { attempt } = (await addReporter(server)).analyst;
  const file = sales({ '03-01': 5 });
  const path = `/reports/${(await upload(file)).id}`;
  const calls = [
    ...['', '/file', '/bad-rows'].map((part) => attempt.get(path + part)),
    ...['/publish', '/undo'].map((part) => attempt.post(path + part)),
    ...['/format', '/codes'].map((part) => attempt.put(path + part, { codes: [] })),
    attempt.delete(path),
    attempt.upload('/reports', { distributorId, file }),
  ];
  for (const call of calls) await assertRefused(call, 404, 'not_found');
  await assertRefused(owner.attempt.upload('/reports', { distributorId, file, format: '{' }), 400, 'invalid_input');
});
