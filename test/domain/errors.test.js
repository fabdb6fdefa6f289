import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { ERRORS } from '../../domain/errors/index.js';

const FOLDER = new URL('../../domain/errors/', import.meta.url);

test('the catalogue has every area’s errors, and no code belongs to two areas', async () => {
  const files = readdirSync(FOLDER).filter((file) => !['index.js', 'inputs.js'].includes(file));
  const areas = await Promise.all(files.map((file) => import(new URL(file, FOLDER))));
  const codes = areas.flatMap(Object.values).flatMap(Object.keys);
  assert.deepEqual(codes.sort(), Object.keys(ERRORS).sort());
});
