// A mechanic cannot see the vehicle from farther away. Without the precise location permission,
// the accuracy is a kilometre or more.
const MAX_PRECISE_ACCURACY_METRES = 200;

export function isApproximatePosition({ accuracyMetres }) {
  return accuracyMetres > MAX_PRECISE_ACCURACY_METRES;
}

/** Returns the fields of a `CreateJobRequest` for the device's `position`. */
export function buildRequestPosition(position) {
  const { lat, lng } = position;
  return { lat, lng, isPositionApproximate: isApproximatePosition(position) };
}
