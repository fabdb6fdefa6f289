import { DAY_SLOTS } from './ledger.js';

// Each approval changes a distributor's last month. Merging that in takes one pass, where sorting it all takes seven.

const NO_MORE = 2 ** 30;

/** Empty arrays for the lines of `old` before `fromDay`, and all of `fresh`. */
function roomFor(old, fresh, fromDay) {
  const { days } = old;
  let count = fresh.days.length;
  for (let line = 0; line < days.length; line += 1) count += (days[line] - fromDay) >>> 31;
  return {
    keys: new Int32Array(count),
    days: new Uint16Array(count),
    quantities: new old.quantities.constructor(count),
  };
}

/** Moves a `reader` past its lines up to those of `product`, copying the ones before its `untilDay`. Gives the new `at`. */
function copyUpTo(product, reader, merged, from) {
  const { keys, days, quantities } = reader.lines;
  const { end, untilDay } = reader;
  let { line } = reader;
  let at = from;
  for (; line < end && keys[line] >> 1 <= product; line += 1) {
    if (days[line] >= untilDay) continue;
    merged.keys[at] = keys[line] & ~1;
    merged.days[at] = days[line];
    merged.quantities[at] = quantities[line];
    at += 1;
  }
  reader.line = line;
  return at;
}

function mergeByProduct(old, fresh, merged, from) {
  let at = from;
  while (fresh.line < fresh.end) {
    const product = fresh.lines.keys[fresh.line] >> 1;
    at = copyUpTo(product, fresh, merged, copyUpTo(product, old, merged, at));
  }
  return copyUpTo(NO_MORE, old, merged, at);
}

function markLastLines(keys, start, end) {
  for (let line = start; line < end - 1; line += 1) keys[line] |= (keys[line] - keys[line + 1]) >>> 31;
  keys[end - 1] |= 1;
}

const readerOf = (lines, untilDay) => ({ lines, untilDay, line: 0, end: lines.keys.length, outlet: 0 });

const nextOutlet = ({ lines, outlet }) => (outlet < lines.outlets.length ? lines.outlets[outlet] : NO_MORE);

function limitToOutlet(reader, number) {
  if (nextOutlet(reader) === number) reader.outlet += 1;
  reader.end = reader.lines.starts[reader.outlet];
  return reader;
}

/** The ledger with the first `keptMonths` of `stale`, and after them `latest`, which has lines only in later ones. */
export function updateLedger(stale, latest, keptMonths) {
  const fromDay = keptMonths * DAY_SLOTS;
  const totals = roomFor(stale.totals, latest.totals, fromDay);
  mergeByProduct(readerOf(stale.totals, fromDay), readerOf(latest.totals, NO_MORE), totals, 0);

  const lines = roomFor(stale, latest, fromDay);
  const [old, fresh] = [readerOf(stale, fromDay), readerOf(latest, NO_MORE)];
  const [outlets, starts] = [[], [0]];
  for (let start = 0; start < lines.keys.length; start = starts.at(-1)) {
    const outlet = Math.min(nextOutlet(old), nextOutlet(fresh));
    const end = mergeByProduct(limitToOutlet(old, outlet), limitToOutlet(fresh, outlet), lines, start);
    if (end === start) continue;
    markLastLines(lines.keys, start, end);
    outlets.push(outlet);
    starts.push(end);
  }
  return { ...latest, ...lines, totals, outlets: new Int32Array(outlets), starts: new Int32Array(starts) };
}
