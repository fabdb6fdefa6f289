export const REPORT_STATES = {
  reading: { icon: 'hourglass-outline', tone: 'info', discardable: true },
  needsInput: { icon: 'help-circle-outline', tone: 'warning', discardable: true, waitsForUser: true },
  ready: { icon: 'eye-outline', tone: 'warning', discardable: true, waitsForUser: true },
  publishing: { icon: 'hourglass-outline', tone: 'info' },
  published: { icon: 'checkmark', tone: 'success' },
  partlyReplaced: { icon: 'contrast', tone: 'info' },
  replaced: { icon: 'swap-horizontal', tone: 'neutral' },
  pastEnd: { icon: 'flag-outline', tone: 'neutral' },
  undone: { icon: 'arrow-undo-outline', tone: 'neutral' },
  failed: { icon: 'alert-circle-outline', tone: 'danger', discardable: true },
};

/** A published report that does not count in full is shown by the reason. */
export const shownState = ({ state, standing }) => (standing && standing !== 'counted' ? standing : state);
