import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseInput } from '../../domain/schemas/common.js';
import { typedInvitations } from '../../domain/schemas/users.js';
import { addressParts } from '../../src/utils/addressParts.js';

const read = (emails) => parseInput(typedInvitations, { emails, roles: ['agent'] }).emails;

test('addresses are read as people type and paste them', () => {
  for (const text of [
    'ana@example.com bo@example.com',
    ' Ana@Example.com,bo@example.com; ',
    'ana@example.com\r\n\r\nbo@example.com\r\n',
    '"Silva, Ana" <ana@example.com>; Bo Li <bo@example.com>',
    'ana@example.com, Bo Li <bo@example.com>',
    'Ana Silva\tana@example.com\tNorth\nBo Li\tbo@example.com\tSouth',
  ]) {
    assert.deepEqual(read(text), ['ana@example.com', 'bo@example.com'], text);
  }
});

test('what is no address is named, never left out', () => {
  assert.throws(() => read('ana@example.com, bo.example.com'), /“bo.example.com” is not an e-mail address/);
  assert.throws(() => read('ana@example.com\nbo@example'), /“bo@example” is not/);
  assert.throws(() => read('bo.example.com, Ana <ana@example.com>'), /“bo.example.com” is not/);
  assert.throws(() => read(' \n'), /Fill this in/);
});

test('a long address may wrap before its @, and at its dots only where a half is long too', () => {
  for (const parts of [
    ['Sent to ana@example.com.'],
    ['Sent to imogen.walsh', '@northgate.test. It is open.'],
    ['imogen.walsh', '@northern-wholesale', '.example.com'],
  ]) {
    assert.deepEqual(addressParts(parts.join('')), parts);
  }
});
