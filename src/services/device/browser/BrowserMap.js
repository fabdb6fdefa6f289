import { StyleSheet } from 'react-native';
import { DrawnMap } from '../../../components/map/DrawnMap';
import { radius } from '../../../styles/theme';

const PIXELS_TO_DOUBLE = { wheel: 240, pinch: 60 };
const PIXELS_A_LINE = 33;

// React's own wheel listener is passive, so it could not keep the page from scrolling or zooming too.
function watchWheel(node, onMove) {
  function onWheel(event) {
    event.preventDefault();
    const { left, top } = node.getBoundingClientRect();
    const pixels = event.deltaY * (event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : PIXELS_A_LINE);
    // A pinch on a touchpad arrives as the wheel with Ctrl held.
    const factor = 2 ** (-pixels / PIXELS_TO_DOUBLE[event.ctrlKey ? 'pinch' : 'wheel']);
    onMove({ factor, spot: { x: event.clientX - left, y: event.clientY - top } });
  }
  node.addEventListener('wheel', onWheel, { passive: false });
  return () => node.removeEventListener('wheel', onWheel);
}

export const BrowserMap = (map) => <DrawnMap {...map} watchWheel={watchWheel} style={styles.map} />;

const styles = StyleSheet.create({
  // Unlike 'hidden', 'clip' lets no focused pin at the edge scroll the map.
  map: {
    borderRadius: radius.card,
    cursor: 'grab',
    outlineOffset: -2,
    overflow: 'clip',
    touchAction: 'none',
    userSelect: 'none',
  },
});
