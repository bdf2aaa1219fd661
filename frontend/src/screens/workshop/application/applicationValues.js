/** Converts between the server's applications and the values that the form steps edit. */

const EMPTY_VALUES = {
  name: '',
  description: '',
  phone: '',
  address: '',
  postcode: '',
  pin: null,
  radiusKm: 15,
  services: [],
  certificates: [],
};

export function buildCertificateValues({ kind, title, issuedOn, expiresOn, media }) {
  return { kind, title, issuedOn, expiresOn, mediaId: media.id, fileName: media.fileName };
}

/** `details` is an application, a workshop, or null for a first application. */
export function buildApplicationValues(details, certificates) {
  if (!details) return EMPTY_VALUES;
  const { name, description, phone, address, postcode, city, lat, lng, radiusKm, services } =
    details;
  return {
    name,
    description,
    phone: phone ?? '',
    address,
    postcode,
    pin: { postcode, city, lat, lng },
    radiusKm,
    services,
    certificates: certificates.map(buildCertificateValues),
  };
}

export function buildApplicationRequest(kind, { pin, certificates, ...details }) {
  return {
    kind,
    ...details,
    lat: pin.lat,
    lng: pin.lng,
    certificates: certificates.map(({ fileName: _fileName, ...certificate }) => certificate),
  };
}

/** Returns the names of the fields in which `values` differ from `baseValues`. */
export function listChangedFields(values, baseValues) {
  return Object.keys(baseValues).filter(
    (name) => JSON.stringify(values[name]) !== JSON.stringify(baseValues[name]),
  );
}
