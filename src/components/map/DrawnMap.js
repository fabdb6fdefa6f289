import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMetres } from '../../utils/format';
import { Text } from '../Text';
import { isClosest, panned, scaleBar, toFrame, zoomed } from './camera';
import { BUTTONS_BOX, MapButtons } from './MapButtons';
import { MapDrawing } from './MapDrawing';
import { MapPin } from './MapPin';
import { layOutPins, PIN_LIFT } from './pinLayout';
import { useMapGestures } from './useMapGestures';

const KEY_STEP = 80;
const KEY_MOVES = {
  ArrowLeft: { across: KEY_STEP },
  ArrowRight: { across: -KEY_STEP },
  ArrowUp: { down: KEY_STEP },
  ArrowDown: { down: -KEY_STEP },
  '+': { factor: 2 },
  '=': { factor: 2 },
  '-': { factor: 0.5 },
};
const SCALE_BOX = { left: 0, width: 130, height: 36 };

function placePins(pins, lines, camera, frame) {
  const spots = pins.map((pin) => {
    const ground = toFrame(camera, frame, pin);
    return { pin, ground, x: ground.x, y: ground.y - (pin.raised ? PIN_LIFT : 0) };
  });
  const keepClear = [
    { ...BUTTONS_BOX, left: frame.width - BUTTONS_BOX.width, top: 0 },
    { ...SCALE_BOX, top: frame.height - SCALE_BOX.height },
  ];
  const legs = lines.flatMap(({ points }) => {
    const ends = points.map((point) => toFrame(camera, frame, point));
    return ends.slice(1).map((end, index) => [ends[index], end]);
  });
  return layOutPins(spots, frame, { spread: isClosest(camera), keepClear, legs });
}

/** A device's map that needs no map service. A browser adds `watchWheel(node, onMove)`. */
export function DrawnMap({ label, pins, lines, frame, overview, watchWheel, style }) {
  const { t } = useTranslation();
  const surface = useRef(null);
  const [chosen, setChosen] = useState(null);
  const camera = chosen ?? overview;

  const move = ({ across = 0, down = 0, factor = 1, spot }) =>
    setChosen((latest) => zoomed(panned(latest ?? overview, across, down), frame, factor, spot));
  const { handlers, wasDragged } = useMapGestures(surface, move);
  useEffect(() => watchWheel?.(surface.current, move));

  function onKeyDown(event) {
    if (event.altKey || event.ctrlKey || event.metaKey || !(event.key === '0' || KEY_MOVES[event.key])) return;
    event.preventDefault();
    if (event.key === '0') setChosen(null);
    else move(KEY_MOVES[event.key]);
  }

  function pressOf({ pin, hidden, x, y }) {
    const closeIn = () =>
      move({ across: frame.width / 2 - x, down: frame.height / 2 - y - (pin.raised ? PIN_LIFT : 0), factor: 4 });
    const act = hidden.length > 0 ? closeIn : pin.onPress;
    return act && (() => wasDragged() || act());
  }

  const spots = placePins(pins, lines, camera, frame);
  const bar = formatMetres(scaleBar(camera).metres);
  return (
    <>
      <View
        ref={surface}
        role="group"
        aria-label={label}
        tabIndex={0}
        onKeyDown={onKeyDown}
        {...handlers}
        style={[styles.surface, style]}
      >
        <MapDrawing camera={camera} frame={frame} lines={lines} spots={spots} />
        <View accessible role="img" aria-label={t('team.map.scale', { length: bar })} style={styles.scale}>
          <Text variant="caption" color="onQuiet">
            {bar}
          </Text>
        </View>
        {spots.map((spot) => (
          <MapPin key={spot.pin.id} {...spot} onPress={pressOf(spot)} />
        ))}
      </View>
      <MapButtons onZoom={(factor) => move({ factor })} onFit={() => setChosen(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  scale: { bottom: 15, left: 18, position: 'absolute' },
});
