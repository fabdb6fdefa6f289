/** A sales file that is already published can only replace itself, and only in full. */
export function leavesPartOfTwin({ kind, fromDay, toDay, preview: { duplicateOf: twin } }) {
  return kind === 'sales' && twin !== null && (fromDay > twin.fromDay || toDay < twin.toDay);
}

/** What still stands between a read report and publishing it, given the user's `choices`; or null. */
export function publishBlocker(report, choices) {
  const { rows, badRows, preview } = report;
  if (rows === 0) return 'empty';
  if (leavesPartOfTwin(report)) return 'duplicate';
  if (preview.unknownCount > 0 && !choices.addUnknownProducts) return 'codes';
  if (badRows > 0 && !choices.skipBadRows) return 'badRows';
  if (preview.overlap?.splitMonths.length > 0 && choices.overlap !== 'add') return 'total';
  if (preview.overlap && !choices.overlap) return 'overlap';
  return null;
}
