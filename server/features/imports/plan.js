import { toMinor } from '../../../domain/money.js';
import { money } from '../../../domain/schemas/common.js';
import { cellFault, faultAt, valueAt } from '../../tables/rows.js';

/** The readable rows as `{index, record}`, with money in minor units. The others go into `faults`. */
function readRecords(rows, { fields }, currency, faults) {
  const names = Object.keys(fields);
  const amounts = names.filter((name) => fields[name].type === 'amount');
  const readable = [];
  rows.rowNumbers.forEach((_, index) => {
    const record = {};
    for (const name of names) record[name] = valueAt(rows, name, index);
    for (const name of amounts) record[name] &&= toMinor(record[name], currency);
    const tooLarge = amounts.find((name) => record[name] > money.maxValue);
    if (rows.faulty[index]) faults.set(index, faultAt(rows, index));
    else if (tooLarge) faults.set(index, cellFault(rows, tooLarge, index, 'cell_too_large'));
    else readable.push({ index, record });
  });
  return readable;
}

function withoutEmpty(given) {
  const filled = {};
  for (const field in given) if (given[field] !== null) filled[field] = given[field];
  return filled;
}

/**
 * What importing `rows` would do: the `entries` that are new or changed, each with its `changes` and its `next` values;
 * the `counts`; the `notes` on them; and `faults`, from each bad row's index to its cause.
 */
export function planImport(ctx, kind, rows, options) {
  const faults = new Map();
  const readable = readRecords(rows, kind.tableFor(ctx.actor.org), ctx.actor.org.currency, faults);
  const records = readable.map(({ record }) => record);
  const byKey = new Map();

  kind.match(ctx, records, options).forEach((entry, at) => {
    const { index } = readable[at];
    if (entry.fault) return faults.set(index, cellFault(rows, entry.fault.field, index, entry.fault.code));
    const given = withoutEmpty(entry.given);
    const first = byKey.get(entry.key);
    if (!first) return byKey.set(entry.key, Object.assign(entry, { given, row: rows.rowNumbers[index] }));
    const agrees = Object.keys(given).every((field) => (first.given[field] ?? given[field]) === given[field]);
    if (agrees) return Object.assign(first.given, given);
    return faults.set(index, { code: 'row_contradicts', details: { row: first.row } });
  });

  const notes = {};
  const entries = [];
  for (const entry of byKey.values()) {
    const { stored, given } = entry;
    for (const note of entry.notes ?? []) notes[note] = (notes[note] ?? 0) + 1;
    const changes = Object.keys(given).filter((field) => given[field] !== stored?.[field]);
    if (!stored || changes.length > 0) entries.push(Object.assign(entry, { changes, next: { ...stored, ...given } }));
  }
  const added = entries.filter((entry) => !entry.stored).length;
  const counts = {
    added,
    changed: entries.length - added,
    unchanged: byKey.size - entries.length,
    repeated: rows.rowNumbers.length - faults.size - byKey.size,
    badRows: faults.size,
  };
  return { entries, counts, notes, faults };
}
