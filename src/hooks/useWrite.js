import { hashKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../context/DeviceContext';
import { useFeedback } from '../context/FeedbackContext';
import { useSession } from '../context/SessionContext';
import { errorText } from '../utils/errorText';

/**
 * A mutation that calls `send(api, input)` and then refreshes every read, so no list is left behind.
 * A failure shows as a toast, which goes once the same input succeeds, unless the screen shows it in place (`inline`).
 * Where it mostly means that someone else got there first (`contested`), a failure refreshes the reads too.
 * Writes that name the same `queue` are sent one at a time, so that a slow one cannot undo a later one.
 */
export function useWrite(send, { inline = false, contested = false, queue } = {}) {
  const { t } = useTranslation();
  const { api } = useSession();
  const { haptics } = useDevice();
  const { toast, withdrawToast } = useFeedback();
  const queryClient = useQueryClient();
  const failure = useRef(null);

  return useMutation({
    mutationFn: (input) => send(api, input),
    scope: queue && { id: queue },
    onSuccess(_, input) {
      haptics?.success();
      if (failure.current && failure.current.key === hashKey([input])) withdrawToast(failure.current.message);
      queryClient.invalidateQueries();
    },
    onError(error, input) {
      haptics?.error();
      if (contested) queryClient.invalidateQueries();
      // An earlier "Saved" would lie on top of the screen's notice.
      if (inline) return withdrawToast();
      failure.current = { key: hashKey([input]), message: errorText(t, error) };
      toast(failure.current.message, { tone: 'danger' });
    },
  });
}
