/** Takes a job through its statuses over the API. Accounts come from `createAccount`. */
import { randomUUID } from 'node:crypto';
import { uploadPhoto } from './media';

const DAY_MS = 86_400_000;
const STATUS_ORDER = ['booked', 'en_route', 'in_progress', 'completed_pending', 'completed'];

export function buildFutureTime(days) {
  return new Date(Date.now() + days * DAY_MS).toISOString();
}

export function createEmergency(driver, overrides) {
  return driver.api.post('/jobs', {
    idempotencyKey: randomUUID(),
    type: 'emergency',
    ...driver.position,
    ...overrides,
  });
}

export function createServiceRequest(driver, overrides) {
  return createEmergency(driver, {
    type: 'service',
    category: 'brakes',
    description: 'The rear brakes squeal.',
    windowStart: buildFutureTime(0),
    windowEnd: buildFutureTime(7),
    ...overrides,
  });
}

/** An offer on a service request needs `slotStart`. */
export function sendOffer(workshop, job, overrides) {
  const timing = overrides?.slotStart ? {} : { etaMin: 15 };
  return workshop.api.post(`/jobs/${job.id}/offers`, {
    partsCents: 4000,
    labourCents: 6000,
    ...timing,
    ...overrides,
  });
}

export function acceptOffer(driver, offer) {
  return driver.api.post(`/offers/${offer.id}/accept`, {
    cardToken: 'card_approved',
    amountCents: offer.totalCents,
  });
}

/** Returns the driver's view of a battery emergency in `status`. */
export async function createJobWithStatus(driver, workshop, status, offerOverrides) {
  const job = await createEmergency(driver, { category: 'battery' });
  await acceptOffer(driver, await sendOffer(workshop, job, offerOverrides));
  const step = STATUS_ORDER.indexOf(status);
  if (step >= 1) await workshop.api.post(`/jobs/${job.id}/start-driving`);
  if (step >= 2) await workshop.api.post(`/jobs/${job.id}/start-work`);
  if (step >= 3) {
    const photo = await uploadPhoto(workshop);
    const note = 'Replaced the terminal. Battery tests fine.';
    await workshop.api.post(`/jobs/${job.id}/mark-done`, { mediaIds: [photo.id], note });
  }
  if (step >= 4) await driver.api.post(`/jobs/${job.id}/confirm-completion`);
  return driver.api.get(`/jobs/${job.id}`);
}
