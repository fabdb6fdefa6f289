import { useDownload } from '../hooks/useDownload';
import { Button } from './Button';

/** Fetches the file at `path`, with `params` as its query. Other props are Button's. */
export function DownloadButton({ path, params, ...button }) {
  const { mutate, isPending } = useDownload(path);
  const start = () => mutate(params);
  return <Button small variant="secondary" icon="download-outline" busy={isPending} onPress={start} {...button} />;
}
