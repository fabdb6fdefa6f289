import geodesic from 'geographiclib-geodesic';

export function northOf({ lat, lng }, metres) {
  const { lat2, lon2 } = geodesic.Geodesic.WGS84.Direct(lat, lng, 0, metres);
  return { lat: lat2, lng: lon2 };
}
