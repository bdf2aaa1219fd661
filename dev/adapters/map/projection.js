/**
 * Web Mercator. World coordinates run from 0 to 1. A camera is the world point at the centre of
 * the map, with a `scale` in pixels per world unit.
 */

const EQUATOR_LENGTH_KM = 40_030;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectPosition({ lat, lng }) {
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return { x: lng / 360 + 0.5, y: 0.5 - mercatorY / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }) {
  const lat = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  return { lat, lng: (x - 0.5) * 360 };
}

/** Returns the closest camera that shows all of `region` between the `insets` of a map of `size`. */
export function computeCamera(
  { latitude, longitude, latitudeDelta, longitudeDelta },
  size,
  { top, bottom },
) {
  const worldWidth = longitudeDelta / 360;
  const worldHeight = latitudeDelta / 360 / Math.cos(latitude * RADIANS_PER_DEGREE);
  const scale = Math.min(size.width / worldWidth, (size.height - top - bottom) / worldHeight);
  const camera = { ...projectPosition({ lat: latitude, lng: longitude }), scale };
  return panCamera(camera, { x: 0, y: (bottom - top) / 2 });
}

/** Returns the offset in pixels of the world `point` from the centre of the map. */
export function computeOffset(point, camera) {
  return { x: (point.x - camera.x) * camera.scale, y: (point.y - camera.y) * camera.scale };
}

export function panCamera(camera, offset) {
  const { x, y, scale } = camera;
  return { x: x + offset.x / scale, y: y + offset.y / scale, scale };
}

/** Changes the scale, keeping the point at `offset` where it is. */
export function zoomCamera(camera, scale, offset) {
  return panCamera({ ...panCamera(camera, offset), scale }, { x: -offset.x, y: -offset.y });
}

export function computeRadiusPx({ lat, radiusKm }, camera) {
  return (radiusKm * camera.scale) / (EQUATOR_LENGTH_KM * Math.cos(lat * RADIANS_PER_DEGREE));
}
