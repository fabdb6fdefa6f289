export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
export const mean = (numbers) => sum(numbers) / numbers.length;

/** A Map from each key to the items that have it, in their order. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const indexBy = (items, keyOf) => new Map(items.map((item) => [keyOf(item), item]));

/** Records of one shape as `{fields, rows}`, which is a third as long in JSON. */
export const packRecords = (records) => ({ fields: Object.keys(records[0] ?? {}), rows: records.map(Object.values) });

export function unpackRecords({ fields, rows }) {
  return rows.map((values) => toRecord(fields, values));
}

export function toRecord(fields, values) {
  const record = {};
  for (let index = 0; index < fields.length; index += 1) record[fields[index]] = values[index];
  return record;
}
