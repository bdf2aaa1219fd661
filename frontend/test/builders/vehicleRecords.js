import { buildMedia } from './media';

export function buildVehicleDocument(overrides) {
  return {
    id: 'document-1',
    kind: 'insurance',
    media: buildMedia(),
    expiresOn: null,
    ...overrides,
  };
}

export function buildServiceRecord(overrides) {
  return {
    id: 'record-1',
    jobId: null,
    category: null,
    date: '2025-08-02',
    mileageKm: 84000,
    description: 'Wiper blades',
    amountCents: 2490,
    ...overrides,
  };
}
