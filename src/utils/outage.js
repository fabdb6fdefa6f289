const UNANSWERED = ['unreachable', 'server_unavailable'];

/** Whether a call failed with no answer from Shelfward itself. */
export const isUnanswered = (error) => UNANSWERED.includes(error?.code);

/** 'offline', 'noServer' or null. Only the device can say that it is offline: silence may be the server's. */
export function outageOf({ connected, error }) {
  if (!connected) return 'offline';
  return isUnanswered(error) ? 'noServer' : null;
}
