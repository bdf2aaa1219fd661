import { createHash } from 'node:crypto';

const KM_PER_DEGREE_OF_LATITUDE = 111.195;

/** Maps `testId` to a position on the globe, so that tests do not see each other's workshops. */
export function computeTestOrigin(testId) {
  const hash = createHash('sha256').update(testId).digest();
  return {
    lat: (hash.readUInt16BE(0) / 0xffff) * 110 - 55,
    lng: (hash.readUInt16BE(2) / 0xffff) * 340 - 170,
  };
}

export function offsetPosition({ lat, lng }, northKm, eastKm = 0) {
  const kmPerDegreeOfLongitude = KM_PER_DEGREE_OF_LATITUDE * Math.cos((lat * Math.PI) / 180);
  return {
    lat: lat + northKm / KM_PER_DEGREE_OF_LATITUDE,
    lng: lng + eastKm / kmPerDegreeOfLongitude,
  };
}
