import geodesic from 'geographiclib-geodesic';

const { WGS84, DISTANCE } = geodesic.Geodesic;

/** Metres between two `{lat, lng}` points on the WGS84 ellipsoid. */
export const distanceM = (a, b) => WGS84.Inverse(a.lat, a.lng, b.lat, b.lng, DISTANCE).s12;
