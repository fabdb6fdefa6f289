// Half of one of these means nothing beside somebody else's other half.
const PAIRS = [
  ['lat', 'lng'],
  ['continuesDistributorId', 'endMonth'],
];

/** The fields of `edited` that are no longer as they were `seen` when the editing began. */
export function changedFields(seen, edited) {
  const differs = (name) => edited[name] !== seen[name];
  const isChanged = ([name]) => (PAIRS.find((pair) => pair.includes(name)) ?? [name]).some(differs);
  return Object.fromEntries(Object.entries(edited).filter(isChanged));
}

function editedList(stored, seen, edited) {
  const [before, after] = [new Set(seen), new Set(edited)];
  const kept = stored.filter((entry) => after.has(entry) || !before.has(entry));
  return [...new Set([...kept, ...edited.filter((entry) => !before.has(entry))])];
}

/**
 * The `stored` record after an edit. Where the edit says what its author had `seen`, only what they changed is taken
 * from it, a list entry by entry, so that whatever others have changed meanwhile stays.
 */
export function applyEdit(stored, { seen = {}, ...edited }) {
  const record = { ...stored };
  for (const [name, value] of Object.entries(changedFields(seen, edited))) {
    record[name] = [value, seen[name]].every(Array.isArray) ? editedList(stored[name], seen[name], value) : value;
  }
  return record;
}
