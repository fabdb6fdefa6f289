export const REPORT_STATES = {
  reading: { icon: 'hourglass-outline', tone: 'info', discardable: true },
  needsInput: { icon: 'help-circle-outline', tone: 'warning', discardable: true, waitsForUser: true },
  ready: { icon: 'eye-outline', tone: 'warning', discardable: true, waitsForUser: true },
  publishing: { icon: 'hourglass-outline', tone: 'info' },
  published: { icon: 'checkmark', tone: 'success' },
  undone: { icon: 'arrow-undo-outline', tone: 'neutral' },
  failed: { icon: 'alert-circle-outline', tone: 'danger', discardable: true },
};
