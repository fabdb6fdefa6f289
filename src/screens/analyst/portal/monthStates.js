import { monthStatus, owesMonth } from '../../../../domain/coverage';

/** How each state of a distributor's month is drawn. Each has its own icon, so none is told by colour alone. */
export const MONTH_STATES = {
  reported: { icon: 'checkmark', tone: 'success' },
  partial: { icon: 'contrast', tone: 'warning', takesUpload: true },
  missing: { icon: 'cloud-upload-outline', tone: 'danger', takesUpload: true },
  notDue: { icon: 'time-outline', tone: 'neutral', takesUpload: true },
  beforeFirst: { icon: 'add', tone: 'neutral', takesUpload: true },
  notJoined: { icon: 'remove', tone: 'neutral' },
  ended: { icon: 'flag-outline', tone: 'neutral' },
};

export function stateOfMonth(distributor, month) {
  const status = monthStatus(distributor, month);
  return status === 'missing' && !owesMonth(distributor, month) ? 'beforeFirst' : status;
}
