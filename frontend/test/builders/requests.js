import { buildWorkshop } from './jobs';

export const VEHICLES = [
  { id: 'vehicle-1', make: 'VW', model: 'Golf', plate: 'B KM 2041', isDefault: true },
  { id: 'vehicle-2', make: 'Opel', model: 'Corsa', plate: 'B OC 77', isDefault: false },
];

export const BERLIN_POSTCODE = { postcode: '10115', city: 'Berlin', lat: 52.532, lng: 13.385 };

export function buildNearbyWorkshop(overrides) {
  return buildWorkshop({
    lat: 52.51,
    lng: 13.42,
    distanceKm: 2.4,
    services: ['brakes'],
    address: 'Köpenicker Str. 40',
    city: 'Berlin',
    ...overrides,
  });
}
