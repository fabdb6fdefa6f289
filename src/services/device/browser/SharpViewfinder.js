import { useCallback } from 'react';
import { PHOTO_LONG_EDGE } from '../../../../domain/visits';
import { Viewfinder } from '../camera/Viewfinder';

const FULL_SIZE = { width: { ideal: PHOTO_LONG_EDGE }, height: { ideal: (PHOTO_LONG_EDGE * 3) / 4 } };

/**
 * expo-camera asks a browser for no size and gets 640 × 480, at which a shelf's labels cannot be read. It also calls the
 * camera ready before there is a picture to take, and even after it has failed, so here the playing video decides that.
 */
export function SharpViewfinder({ onStatus, ...props }) {
  const onOtherStatus = useCallback((status) => status !== 'ready' && onStatus(status), [onStatus]);

  async function sharpen({ target: video }) {
    await video.srcObject?.getVideoTracks()[0].applyConstraints(FULL_SIZE).catch(console.warn);
    video.requestVideoFrameCallback(() => onStatus('ready'));
  }

  return (
    <div onPlayingCapture={sharpen}>
      <Viewfinder {...props} onStatus={onOtherStatus} />
    </div>
  );
}
