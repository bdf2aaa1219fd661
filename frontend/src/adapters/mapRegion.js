const KM_PER_DEGREE_OF_LATITUDE = 111.195;
const DEFAULT_SPAN_KM = 2;
const MIN_FITTED_SPAN_KM = 0.6;
// Keeps fitted markers clear of the map's edges and of the controls that float over it.
const FIT_MARGIN_FACTOR = 1.9;

function computeCentredRegion({ lat, lng }, spanKm) {
  const latitudeDelta = spanKm / KM_PER_DEGREE_OF_LATITUDE;
  const longitudeDelta = latitudeDelta / Math.cos((lat * Math.PI) / 180);
  return { latitude: lat, longitude: lng, latitudeDelta, longitudeDelta };
}

function computeExtent(values) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { midpoint: (min + max) / 2, delta: (max - min) * FIT_MARGIN_FACTOR };
}

function computeFittedRegion(positions) {
  const lat = computeExtent(positions.map((position) => position.lat));
  const lng = computeExtent(positions.map((position) => position.lng));
  const region = computeCentredRegion({ lat: lat.midpoint, lng: lng.midpoint }, MIN_FITTED_SPAN_KM);
  return {
    ...region,
    latitudeDelta: Math.max(region.latitudeDelta, lat.delta),
    longitudeDelta: Math.max(region.longitudeDelta, lng.delta),
  };
}

/** Returns the area that a map must show: all of `fitTo`, or else `spanKm` across `centre`. */
export function computeMapRegion({ centre, spanKm = DEFAULT_SPAN_KM, fitTo }) {
  return fitTo ? computeFittedRegion(fitTo) : computeCentredRegion(centre, spanKm);
}

export function buildCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}
