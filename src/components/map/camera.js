// The drawn map is Web Mercator, on a world 1 wide. A camera is the `x` and `y` at the middle of a `{width, height}`
// frame, and a `scale` in pixels for the whole world.

const EQUATOR_M = 40_075_017;
const FURTHEST_LAT = 85;
const SCALES = { widest: 256, closestFit: 2 ** 23, closest: 2 ** 27 };
const LONGEST_BAR = 110;

/** Room around the points for their pins, the buttons and the scale bar. */
const MARGIN = { left: 32, right: 72, top: 58, bottom: 48 };

const between = (low, value, high) => Math.max(low, Math.min(high, value));

// Takes the short way round, so that a route may cross the date line.
const eastOf = (origin, x) => x - origin - Math.round(x - origin);

function project({ lat, lng }) {
  const north = (between(-FURTHEST_LAT, lat, FURTHEST_LAT) * Math.PI) / 180;
  return { x: lng / 360, y: -Math.asinh(Math.tan(north)) / (2 * Math.PI) };
}

export function toFrame(camera, frame, point) {
  const { x, y } = project(point);
  return {
    x: frame.width / 2 + eastOf(camera.x, x) * camera.scale,
    y: frame.height / 2 + (y - camera.y) * camera.scale,
  };
}

export function fromFrame(camera, frame, spot) {
  const x = camera.x + (spot.x - frame.width / 2) / camera.scale;
  const y = camera.y + (spot.y - frame.height / 2) / camera.scale;
  return { lat: (Math.atan(Math.sinh(-2 * Math.PI * y)) * 180) / Math.PI, lng: eastOf(0, x) * 360 };
}

/** The camera after the map is dragged by so many pixels. */
export const panned = ({ x, y, scale }, across, down) => ({
  x: x - across / scale,
  y: between(-0.5, y - down / scale, 0.5),
  scale,
});

/** Zooms by `factor`, leaving what is at `spot` where it is. */
export function zoomed(camera, frame, factor, spot = { x: frame.width / 2, y: frame.height / 2 }) {
  const [across, down] = [spot.x - frame.width / 2, spot.y - frame.height / 2];
  const scale = between(SCALES.widest, camera.scale * factor, SCALES.closest);
  return panned({ ...panned(camera, -across, -down), scale }, across, down);
}

export const isClosest = (camera) => camera.scale === SCALES.closest;

/** The camera that shows all of `points`. */
export function fitted(frame, points) {
  const spots = points.map(project);
  const xs = spots.map(({ x }) => spots[0].x + eastOf(spots[0].x, x));
  const ys = spots.map(({ y }) => y);
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const scale = Math.min(
    Math.max(1, frame.width - MARGIN.left - MARGIN.right) / (right - left),
    Math.max(1, frame.height - MARGIN.top - MARGIN.bottom) / (bottom - top),
  );
  const centred = {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    scale: between(SCALES.widest, scale, SCALES.closestFit),
  };
  return panned(centred, (MARGIN.left - MARGIN.right) / 2, (MARGIN.top - MARGIN.bottom) / 2);
}

/** A round number of metres, and how many pixels they are at the middle of the map. */
export function scaleBar({ y, scale }) {
  const metresAPixel = EQUATOR_M / Math.cosh(2 * Math.PI * y) / scale;
  const longest = LONGEST_BAR * metresAPixel;
  const power = 10 ** Math.floor(Math.log10(longest));
  const metres = power * ([5, 2].find((step) => step * power <= longest) ?? 1);
  return { metres, pixels: metres / metresAPixel };
}
