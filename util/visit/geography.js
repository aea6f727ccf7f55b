const EARTH_RADIUS_KM = 6371;
const MIN_REGION_DEGREES = 0.012;
const REGION_PADDING_FACTOR = 1.7;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Returns the great-circle `distanceKm`, and the `bearing` in radians clockwise from north. */
export function measureOffset(origin, target) {
  const originLat = toRadians(origin.lat);
  const targetLat = toRadians(target.lat);
  const deltaLng = toRadians(target.lng - origin.lng);

  // The unit vector of `target` in the east-north-up frame of `origin`.
  const east = Math.cos(targetLat) * Math.sin(deltaLng);
  const inMeridianPlane = Math.cos(targetLat) * Math.cos(deltaLng);
  const north = Math.cos(originLat) * Math.sin(targetLat) - Math.sin(originLat) * inMeridianPlane;
  const up = Math.sin(originLat) * Math.sin(targetLat) + Math.cos(originLat) * inMeridianPlane;

  return {
    distanceKm: EARTH_RADIUS_KM * Math.atan2(Math.hypot(east, north), up),
    bearing: Math.atan2(east, north),
  };
}

function getPaddedRange(values, limit) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const centre = (min + max) / 2;
  const span = Math.max(MIN_REGION_DEGREES, (max - min) * REGION_PADDING_FACTOR);
  // MapKit throws on a region that extends past the valid coordinates.
  return [centre, Math.min(span, 2 * (limit - Math.abs(centre)))];
}

/** Returns the react-native-maps region that shows every one of `locations`. */
export function getMapRegion(locations) {
  const latitudes = locations.map(({ lat }) => lat);
  const longitudes = locations.map(({ lng }) => lng);
  const [latitude, latitudeDelta] = getPaddedRange(latitudes, 90);
  const [longitude, longitudeDelta] = getPaddedRange(longitudes, 180);
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

export function formatDistance(distanceKm) {
  return `${Number(distanceKm.toFixed(1))} km`;
}

export function describeHotelDistance({ distanceKm }) {
  return distanceKm < 0.05 ? 'At the venue' : `${formatDistance(distanceKm)} from the venue`;
}
