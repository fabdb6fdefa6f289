const UNANSWERED = ['unreachable', 'server_unavailable'];
const PASSING_STATUSES = [401, 408, 429];

/** Whether a call failed with no answer from Shelfward itself. */
export const isUnanswered = (error) => UNANSWERED.includes(error?.code);

/** Whether Shelfward said no. Anything else (no answer, a fault, a lapsed sign-in) may pass, and is tried again. */
export const isRefusal = (error) =>
  error.status >= 400 && error.status < 500 && !PASSING_STATUSES.includes(error.status) && !isUnanswered(error);

/** 'offline', 'noServer' or null. Only the device can say that it is offline: silence may be the server's. */
export function outageOf({ connected, error }) {
  if (!connected) return 'offline';
  return isUnanswered(error) ? 'noServer' : null;
}
