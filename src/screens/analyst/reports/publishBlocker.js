/** What still stands between a read report and publishing it, given the user's `choices`; or null. */
export function publishBlocker({ kind, rows, badRows, preview }, choices) {
  if (preview.duplicateOf && kind !== 'sales') return 'duplicate';
  if (rows === 0) return 'empty';
  if (preview.unknownCount > 0 && !choices.addUnknownProducts) return 'codes';
  if (badRows > 0 && !choices.skipBadRows) return 'badRows';
  if (preview.overlap && !choices.overlap) return 'overlap';
  return null;
}
