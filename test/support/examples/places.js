const isBranch = (value) => Array.isArray(value) || value?.constructor === Object;

/** `[path, value]` for everything inside an input, at any depth. */
export function placesIn(input, path = []) {
  if (!isBranch(input)) return [];
  return Object.entries(input).flatMap(([key, value]) => [[[...path, key], value], ...placesIn(value, [...path, key])]);
}

/** A copy of `input` with `value` at `path`. */
export function replaced(input, [key, ...rest], value) {
  if (key === undefined) return value;
  return Object.assign(Array.isArray(input) ? [...input] : { ...input }, {
    [key]: replaced(input?.[key], rest, value),
  });
}

/** The name of the field at `path`, which for a list's entry is the list's. */
export const fieldAt = (path) => path.findLast((key) => !/^\d+$/.test(key));
