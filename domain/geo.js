import geodesic from 'geographiclib-geodesic';

const { WGS84, DISTANCE } = geodesic.Geodesic;

/** Metres between two `{lat, lng}` points on the WGS84 ellipsoid. */
export const distanceM = (a, b) => WGS84.Inverse(a.lat, a.lng, b.lat, b.lng, DISTANCE).s12;

export const isPlaced = (point) => Number.isFinite(point?.lat) && Number.isFinite(point?.lng);

/** A point's `[x, y, z]` in metres from the Earth's centre. The line between two is never longer than their geodesic. */
export function inSpace({ lat, lng }) {
  const [north, east] = [lat, lng].map((degrees) => (degrees * Math.PI) / 180);
  const squash = WGS84.f * (2 - WGS84.f);
  const radius = WGS84.a / Math.sqrt(1 - squash * Math.sin(north) ** 2);
  const ring = radius * Math.cos(north);
  return [ring * Math.cos(east), ring * Math.sin(east), radius * (1 - squash) * Math.sin(north)];
}

export const straightM = (a, b) => Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2);
