import { useRef } from 'react';

const TAP_DISTANCE = 6;

function gripOf({ nativeEvent: { touches } }) {
  const [first, second = first] = touches;
  return {
    fingers: touches.length,
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/**
 * Drags and pinches on the view `frameRef`, given as `onMove({across, down, factor, spot})`. `wasDragged()` tells a
 * press on a pin from a drag that began there.
 */
export function useMapGestures(frameRef, onMove) {
  const gesture = useRef({ corner: { x: 0, y: 0 }, dragged: false });

  function hasLeftStart(event) {
    const [{ x, y }, { start }] = [gripOf(event), gesture.current];
    return Boolean(start) && Math.hypot(x - start.x, y - start.y) > TAP_DISTANCE;
  }

  const handlers = {
    onStartShouldSetResponderCapture(event) {
      Object.assign(gesture.current, { start: gripOf(event), last: gripOf(event), dragged: false });
      frameRef.current.measureInWindow((x, y) => (gesture.current.corner = { x, y }));
      return false;
    },
    onStartShouldSetResponder: () => true,
    onMoveShouldSetResponderCapture: hasLeftStart,
    // On Android, true keeps a scrolling list around the map from taking the drag.
    onResponderGrant: () => true,
    onResponderTerminationRequest: () => false,
    onResponderMove(event) {
      const [grip, { last, corner }] = [gripOf(event), gesture.current];
      gesture.current.last = grip;
      gesture.current.dragged ||= hasLeftStart(event);
      if (grip.fingers !== last.fingers) return;
      const factor = last.spread > 0 ? grip.spread / last.spread : 1;
      onMove({
        across: grip.x - last.x,
        down: grip.y - last.y,
        factor,
        spot: { x: grip.x - corner.x, y: grip.y - corner.y },
      });
    },
    // A browser's click comes just after the release.
    onResponderRelease: () => setTimeout(() => Object.assign(gesture.current, { start: null, dragged: false })),
  };
  return { handlers, wasDragged: () => gesture.current.dragged };
}
