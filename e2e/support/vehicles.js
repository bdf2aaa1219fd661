import { randomUUID } from 'node:crypto';
import { getVisibleText, openTab } from './actions';
import { buildFutureTime } from './jobs';
import { uploadDocument } from './media';

export async function openDefaultVehicle(page, t) {
  await openTab(page, t('tabs.vehicles'));
  await page
    .getByRole('button')
    .filter({ hasText: t('vehicles.default') })
    .click();
  await getVisibleText(page, t('vehicles.defaultVehicle')).waitFor();
}

export async function createVehicleDocument(driver, kind, daysUntilExpiry) {
  return driver.api.post(`/vehicles/${driver.vehicleId}/documents`, {
    kind,
    mediaId: (await uploadDocument(driver)).id,
    expiresOn: daysUntilExpiry && buildFutureTime(daysUntilExpiry).slice(0, 10),
  });
}

export function createServiceRecord(driver, overrides) {
  return driver.api.post(`/vehicles/${driver.vehicleId}/service-records`, {
    idempotencyKey: randomUUID(),
    date: '2025-08-02',
    mileageKm: 84_000,
    description: 'Wiper blades',
    amountCents: 2490,
    ...overrides,
  });
}
