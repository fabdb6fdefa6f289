import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Polyline } from 'react-native-svg';
import { colors } from '../../styles/theme';
import { scaleBar, toFrame } from './camera';

const SMALLEST_CELL = 64;

// Squares that are fixed to the ground, so that panning and zooming show even where there is no pin.
function gridPath({ x, y, scale }, { width, height }) {
  const cell = scale / 2 ** Math.floor(Math.log2(scale / SMALLEST_CELL));
  function rules(middle, length, draw) {
    const first = (((length / 2 - middle * scale) % cell) + cell) % cell;
    return Array.from({ length: Math.ceil(length / cell) }, (_, index) => draw(Math.round(first + index * cell) + 0.5));
  }
  return [...rules(x, width, (at) => `M${at} 0V${height}`), ...rules(y, height, (at) => `M0 ${at}H${width}`)].join('');
}

/** What lies under a drawn map's pins: the grid, the routes, the stems of raised pins and the scale bar. */
export function MapDrawing({ camera, frame, lines, spots }) {
  const along = (points) => points.map((point) => Object.values(toFrame(camera, frame, point)).join(',')).join(' ');
  const standingOff = spots.filter(({ x, y, ground }) => x !== ground.x || y !== ground.y);

  return (
    <Svg aria-hidden width={frame.width} height={frame.height} style={styles.drawing}>
      <Path d={gridPath(camera, frame)} stroke={colors.hairline} />
      {lines.map(({ id, points, color, dashed }) => (
        <Polyline
          key={id}
          points={along(points)}
          fill="none"
          stroke={color}
          strokeOpacity={0.5}
          strokeWidth={dashed ? 2 : 3}
          strokeDasharray={dashed ? '2 6' : undefined}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {lines.map(({ id, points, color }) => (
        <Path
          key={id}
          d={`M${along(points).split(' ').join('h0.01M')}h0.01`}
          stroke={color}
          strokeWidth={7}
          strokeLinecap="round"
        />
      ))}
      {standingOff.map(({ pin, x, y, ground }) => (
        <G key={pin.id}>
          <Path d={`M${ground.x} ${ground.y}L${x} ${y}`} stroke={pin.color} strokeWidth={2} />
          <Circle cx={ground.x} cy={ground.y} r={6} fill={pin.color} stroke={colors.card} strokeWidth={2} />
        </G>
      ))}
      <Path
        d={`M12 ${frame.height - 18}v6h${scaleBar(camera).pixels}v-6`}
        fill="none"
        stroke={colors.onQuiet}
        strokeWidth={1.5}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none', position: 'absolute' },
});
