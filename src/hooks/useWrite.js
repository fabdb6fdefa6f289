import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../context/DeviceContext';
import { useFeedback } from '../context/FeedbackContext';
import { useSession } from '../context/SessionContext';
import { errorText } from '../utils/errorText';

/**
 * A mutation that calls `send(api, input)` and then refreshes every read, so no list is left behind.
 * A failure shows as a toast, unless the screen shows it in place (`inline`) with an ErrorNotice.
 * Where it mostly means that someone else got there first (`contested`), a failure refreshes the reads too.
 */
export function useWrite(send, { inline = false, contested = false } = {}) {
  const { t } = useTranslation();
  const { api } = useSession();
  const { haptics } = useDevice();
  const { toast } = useFeedback();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (input) => send(api, input),
    onSuccess() {
      haptics?.success();
      queryClient.invalidateQueries();
    },
    onError(error) {
      haptics?.error();
      if (contested) queryClient.invalidateQueries();
      if (!inline) toast(errorText(t, error), { tone: 'danger' });
    },
  });
}
