import assert from 'node:assert/strict';
import { test } from 'node:test';
import { barcodeKey } from '../../domain/barcodes.js';
import { addMonths, dayIn, lastDayOf, monthRange } from '../../domain/calendar.js';
import { distanceM } from '../../domain/geo.js';
import { linesTotal, toMajor, toMinor } from '../../domain/money.js';
import { keyMatcher, looseKey, nameKey } from '../../domain/names.js';

test('barcodes compare as 14 digits', () => {
  assert.equal(barcodeKey('012345678905'), '00012345678905');
  assert.equal(barcodeKey('0012345678905'), '00012345678905');
  assert.equal(barcodeKey('12345678905'), '00012345678905');
  assert.equal(barcodeKey('4E+12'), null);
});

test('names match ignoring case, spacing, Unicode form and the kind of quote or dash', () => {
  assert.equal(nameKey(' JOE’S\u00a0 Cafe\u0301 – Straße'), nameKey("joe's café-STRASSE"));
  assert.notEqual(nameKey('Café'), nameKey('Cafe'));
  assert.ok(keyMatcher('lime COLA')(looseKey('Cola with Lime')));
  assert.ok(!keyMatcher('lime tonic')(looseKey('Cola with Lime')));
});

test('a search needs no accents or apostrophes, and keeps a decimal point', () => {
  const finds = (query, name) => keyMatcher(query)(looseKey(name));
  assert.ok(finds('annes cafe', 'Anne’s Café'));
  assert.ok(finds("café anne's", 'Annes Cafe'));
  assert.ok(!finds('1.5', 'Crisps 150 g'));
});

test('money is whole minor units', () => {
  const lines = [
    { qty: 3, price: toMinor(1.15, 'USD') },
    { qty: 1, price: toMinor(19.99, 'USD') },
  ];
  assert.equal(toMajor(linesTotal(lines), 'USD'), 23.44);
  assert.deepEqual([toMinor(1.005, 'USD'), toMinor(120, 'JPY'), toMinor(1.005, 'KWD')], [101, 120, 1005]);
});

test('the evening of 31 March in Mexico City is still March', () => {
  assert.equal(dayIn('America/Mexico_City', '2026-04-01T01:30:00Z'), '2026-03-31');
});

test('months count across years and know leap days', () => {
  assert.deepEqual(monthRange('2023-12', addMonths('2023-12', 2)).map(lastDayOf), [
    '2023-12-31',
    '2024-01-31',
    '2024-02-29',
  ]);
});

test('distance is on the ellipsoid, where a degree north is shorter than a degree east', () => {
  assert.equal(Math.round(distanceM({ lat: 0, lng: 0 }, { lat: 0, lng: 1 })), 111319);
  assert.equal(Math.round(distanceM({ lat: 0, lng: 0 }, { lat: 1, lng: 0 })), 110574);
});
