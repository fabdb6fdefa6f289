import fc from 'fast-check';

export const ODD_TEXTS = [
  ...['', ' ', '\u200B', 'a\0b', 'a\uD800', '"a"\r\n=1+1', '../%', "'; --", '__proto__', 'constructor', '.*([\\'],
  // Each of these grows when it is normalised.
  ...['ﷺ'.repeat(60), 'ß'.repeat(200), 'x'.repeat(3000)],
  ...['-1', '1e999', '9007199254740991', '99999999999999999999'],
];

export const ODD_DATES = [
  ...['1900-01', '2099-12', '2026-13', '0000-01-01', '1990-01-01', '2099-12-31', '9999-12-31', '2026-02-30'],
  ...['0000-01-01T00:00:00.000Z', '2000-01-01T00:00:00+23:59', '9999-12-31T23:59:59.999Z', '9999-12-31T23:59:59-23:59'],
];

const NUMBERS = [0, -1, 0.5, 5e-324, 90, 999_999_999, 2 ** 31, 1e11, Number.MAX_SAFE_INTEGER, 1e308, -1e308];
const SHAPES = [undefined, null, true, [], [null], [[]], [0, 2 ** 53 - 1], {}, { length: 1e9 }, { toString: 1 }];

export const BAD_VALUES = [...ODD_TEXTS, ...NUMBERS, ...SHAPES];

/** Gives a function that draws `count` values of a fast-check arbitrary: others at each call, and the same in each run. */
export function sampler(seed) {
  let calls = 0;
  return (arbitrary, count) => fc.sample(arbitrary, { seed: seed * 100_000 + (calls += 1), numRuns: count });
}

export const anything = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }), fc.maxSafeInteger());

/** `bytes` cut short, or with a few of them changed. */
export function damaged(bytes) {
  const place = fc.noBias(fc.nat(bytes.length - 1));
  function overwritten(changes) {
    const copy = Buffer.from(bytes);
    for (const [at, byte] of changes) copy[at] = byte;
    return copy;
  }
  return fc.oneof(
    place.map((length) => bytes.subarray(0, length)),
    fc.array(fc.tuple(place, fc.nat(255)), { minLength: 1, maxLength: 4 }).map(overwritten),
  );
}
