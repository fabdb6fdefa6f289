import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settled } from 'node:timers/promises';
import { createCellEditor } from '../../src/services/store/cellEditor.js';

const [A, B] = ['A', 'B'].map((row) => ({ row, column: 'may' }));
const entry = (cell, value) => ({ ...cell, text: String(value), value });

/** An editor over `stored` values. Each request waits for `answer()`, and the editor knows only what it is told. */
function openEditor(t, stored = {}, unsaved = undefined) {
  const known = { ...stored };
  const requests = [];
  const kept = { unsaved };

  async function send(drafts) {
    await new Promise((resolve, reject) => requests.push({ resolve, reject }));
    const lost = drafts.filter(({ row, seen }) => (stored[row] ?? null) !== seen);
    for (const { row } of lost) known[row] = stored[row];
    if (lost.length === 0) for (const { row, value } of drafts) known[row] = stored[row] = value;
    return lost.map(({ row, column }) => ({ row, column, theirs: { value: stored[row] } }));
  }
  const editor = createCellEditor({ read: ({ row }) => known[row] ?? null, send, batchSize: 100, unsaved });
  editor.watchUnsaved((drafts) => (kept.unsaved = JSON.parse(JSON.stringify(drafts))));
  t.after(editor.start());

  async function answer(error) {
    while (requests.length > 0) {
      requests.shift()[error ? 'reject' : 'resolve'](error);
      await settled();
    }
  }
  function typeIn(cell, value) {
    editor.type(entry(cell, value));
    editor.leave(cell);
  }
  return { editor, stored, kept, answer, typeIn };
}

test('a cell edited again while it saves ends with the later value, and no conflict with itself', async (t) => {
  const { editor, stored, answer, typeIn } = openEditor(t);
  typeIn(A, 1);
  typeIn(A, 2);
  assert.equal(editor.status(), 'saving');
  await answer();
  assert.deepEqual([stored, editor.status()], [{ A: 2 }, 'saved']);
});

test('a keystroke changes the drafts of its own row only', (t) => {
  const { editor, typeIn } = openEditor(t);
  typeIn(A, 1);
  const [row, troubles] = [editor.ofRow('A'), editor.troubles()];
  typeIn(B, 2);
  assert.equal(editor.ofRow('A'), row);
  assert.equal(editor.troubles(), troubles);
});

test('a pause saves what is typed, and reverting takes even that back', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const { editor, stored, answer } = openEditor(t, { A: 5 });
  editor.type(entry(A, 7));
  t.mock.timers.tick(1000);
  await answer();
  assert.equal(stored.A, 7);
  editor.revert(A);
  await answer();
  assert.equal(stored.A, 5);
});

test('a conflict holds back its own cell only, until the user chooses', async (t) => {
  const { editor, stored, answer } = openEditor(t);
  stored.A = 9;
  editor.enter([entry(A, 1), entry(B, 2)]);
  await answer();
  assert.deepEqual([stored, editor.valueOf(A), editor.status()], [{ A: 9, B: 2 }, 1, 'unsaved']);

  stored.A = 10;
  editor.overwrite(editor.troubles());
  await answer();
  assert.deepEqual([stored.A, editor.troubles()[0].theirs], [10, { value: 10 }]);

  editor.overwrite(editor.troubles());
  await answer();
  assert.deepEqual([stored.A, editor.status()], [1, 'saved']);
});

test('a failed save keeps its value and is tried again by itself', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const { editor, stored, kept, answer, typeIn } = openEditor(t);
  typeIn(A, 4);
  await answer({ status: 0 });
  assert.deepEqual([editor.valueOf(A), editor.troubles()[0].state], [4, 'failed']);
  t.mock.timers.tick(10_000);
  assert.equal(kept.unsaved.length, 1);
  await answer();
  assert.deepEqual([stored, kept.unsaved], [{ A: 4 }, []]);
});

test('a save that a proxy turned away is tried again, and one that Shelfward refused is not', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const { editor, answer, typeIn } = openEditor(t);
  typeIn(A, 4);
  await answer({ status: 404, code: 'server_unavailable' });
  t.mock.timers.tick(10_000);
  assert.equal(editor.status(), 'saving');
  await answer({ status: 404, code: 'plan_sku' });
  t.mock.timers.tick(10_000);
  assert.equal(editor.status(), 'unsaved');
});

test('what was not saved is taken up by the next editor', async (t) => {
  const first = openEditor(t);
  first.editor.enter([entry(A, 4), { ...B, text: 'x', problem: { code: 'number' } }]);
  await first.answer({ status: 503 });

  const { editor, stored, answer } = openEditor(t, {}, first.kept.unsaved);
  await answer();
  assert.deepEqual([stored, editor.troubles().map(({ text }) => text)], [{ A: 4 }, ['x']]);
});

test('undo puts back a whole step, but no cell that has changed since', async (t) => {
  const { editor, stored, answer, typeIn } = openEditor(t, { B: 3 });
  const step = editor.enter([entry(A, 1), entry(B, 2)]);
  typeIn(B, 8);
  await answer();
  assert.equal(editor.undo(step), 1);
  await answer();
  assert.deepEqual(stored, { A: null, B: 8 });
});

test('a failed cell stays kept while its retry waits behind another request', async (t) => {
  const { editor, kept, answer, typeIn } = openEditor(t);
  typeIn(A, 1);
  await answer({ code: 'unreachable' });
  typeIn(B, 2);
  editor.retry();
  assert.deepEqual(
    kept.unsaved.map(({ row, value, state }) => [row, value, state]),
    [['A', 1, 'failed']],
  );
});
