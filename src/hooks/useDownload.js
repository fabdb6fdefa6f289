import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../context/DeviceContext';
import { useFeedback } from '../context/FeedbackContext';
import { useSession } from '../context/SessionContext';
import { errorText } from '../utils/errorText';

/** `mutate(params)` fetches the file at `path`, or reads `local.file()`, which a phone then shares and a browser downloads. */
export function useDownload(path, local) {
  const { t } = useTranslation();
  const { api } = useSession();
  const { shareFile } = useDevice();
  const { toast } = useFeedback();

  return useMutation({
    mutationFn: async (params) => shareFile(await (local ? local.file() : api.download(path, params))),
    onError: (error) => toast(errorText(t, error), { tone: 'danger' }),
  });
}
