import { PHOTO_LONG_EDGE } from '../../../../domain/visits';
import { Viewfinder } from '../camera/Viewfinder';

const FULL_SIZE = { width: { ideal: PHOTO_LONG_EDGE }, height: { ideal: (PHOTO_LONG_EDGE * 3) / 4 } };

const sharpen = ({ target }) => target.srcObject?.getVideoTracks()[0].applyConstraints(FULL_SIZE).catch(console.warn);

/** expo-camera asks a browser for no size and gets 640 × 480, at which a shelf's labels cannot be read. */
export const SharpViewfinder = (props) => (
  <div onPlayingCapture={sharpen}>
    <Viewfinder {...props} />
  </div>
);
