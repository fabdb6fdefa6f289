import { useRef, useState } from 'react';

const ZOOM = 2.5;
const TAP_DISTANCE = 8;
const SWIPE_DISTANCE = 48;

function withinEdges(shift, length) {
  const limit = (length * (ZOOM - 1)) / 2;
  return Math.max(-limit, Math.min(limit, shift));
}

/**
 * A tap zooms in on its spot, or out again. A drag moves the zoomed picture, or else gives `onSwipe(1 | -1)`.
 * `stageProps` go on the frame and `transform` on the picture. Each new `photoKey` starts whole.
 */
export function usePhotoGestures(photoKey, onSwipe) {
  const [zoom, setZoom] = useState(null);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const start = useRef(null);
  const shift = zoom?.photoKey === photoKey ? zoom : null;

  const shiftTo = (x, y) => setZoom({ photoKey, x: withinEdges(x, frame.width), y: withinEdges(y, frame.height) });
  const travel = ({ pageX, pageY }) => [pageX - start.current.pageX, pageY - start.current.pageY];
  const zoomIn = ({ locationX, locationY }) =>
    shiftTo((frame.width / 2 - locationX) * (ZOOM - 1), (frame.height / 2 - locationY) * (ZOOM - 1));

  const stageProps = {
    onLayout: ({ nativeEvent }) => setFrame(nativeEvent.layout),
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
      start.current = { pageX, pageY, locationX, locationY, x: 0, y: 0, ...shift };
    },
    onResponderMove({ nativeEvent }) {
      const [across, down] = travel(nativeEvent);
      if (shift) shiftTo(start.current.x + across, start.current.y + down);
    },
    onResponderRelease({ nativeEvent }) {
      const [across, down] = travel(nativeEvent);
      const tapped = Math.hypot(across, down) < TAP_DISTANCE;
      if (tapped && shift) setZoom(null);
      else if (tapped) zoomIn(start.current);
      else if (!shift && Math.abs(across) > SWIPE_DISTANCE) onSwipe(-Math.sign(across));
    },
  };

  return {
    stageProps,
    transform: shift ? [{ translateX: shift.x }, { translateY: shift.y }, { scale: ZOOM }] : [],
    zoomed: Boolean(shift),
    toggleZoom: () => (shift ? setZoom(null) : shiftTo(0, 0)),
  };
}
