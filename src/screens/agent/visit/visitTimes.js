import { formatTime } from '../../../utils/format';

export const visitTimes = (t, { checkInAt, checkOutAt }) =>
  t(checkOutAt ? 'visit.span' : 'visit.since', {
    from: formatTime(checkInAt),
    to: checkOutAt && formatTime(checkOutAt),
  });
