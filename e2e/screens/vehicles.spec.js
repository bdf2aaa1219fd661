import {
  failRequests,
  getVisibleText,
  openTab,
  pressButton,
  stallRequests,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createJobWithStatus } from '../support/jobs';
import { LARGE_OFFER } from '../support/longValues';
import {
  createServiceRecord,
  createVehicleDocument,
  openDefaultVehicle,
} from '../support/vehicles';

test('vehicle list and form', async ({ createAccount, openApp, captureScreen, t }) => {
  const page = await openApp(await createAccount('driver'));
  await openTab(page, t('tabs.vehicles'));
  await expect(getVisibleText(page, t('vehicles.default'))).toBeVisible();
  await captureScreen(page, 'vehicles-list');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, t('common.offlineMessage'))).toBeVisible();
  await captureScreen(page, 'vehicles-offline');
  await page.context().setOffline(false);

  await pressButton(page, t('vehicles.add'));
  await pressButton(page, t('common.save'));
  await expect(getVisibleText(page, t('fieldErrors.required'))).toBeVisible();
  await captureScreen(page, 'vehicles-form-invalid');
});

test('vehicle list that fails to load', async ({ createAccount, openApp, captureScreen, t }) => {
  const page = await openApp(await createAccount('driver'), {
    beforeLoad: (newPage) => failRequests(newPage, '/vehicles'),
  });
  await openTab(page, t('tabs.vehicles'));
  await expect(getVisibleText(page, t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'vehicles-error');
});

test('vehicle with records', async ({ createAccount, openApp, captureScreen, t }) => {
  const driver = await createAccount('driver');
  await createJobWithStatus(driver, await createAccount('workshop'), 'completed', LARGE_OFFER);
  await createVehicleDocument(driver, 'inspection', 22);
  await createVehicleDocument(driver, 'insurance', 356);
  await createVehicleDocument(driver, 'registration');
  await createServiceRecord(driver);
  const page = await openApp(driver);
  await openTab(page, t('tabs.vehicles'));
  await expect(getVisibleText(page, t('vehicleDocuments.kinds.inspection'))).toBeVisible();
  await captureScreen(page, 'vehicles-list-expiring');

  await openDefaultVehicle(page, t);
  await expect(getVisibleText(page, 'Wiper blades')).toBeVisible();
  await captureScreen(page, 'vehicle-records');

  await page.getByRole('button', { name: t('vehicleDocuments.kinds.insurance') }).click();
  await expect(getVisibleText(page, t('vehicleDocuments.reminderHint'))).toBeVisible();
  await captureScreen(page, 'vehicle-document');
  await pressButton(page, t('common.back'));

  await getVisibleText(page, 'Wiper blades').click();
  await expect(getVisibleText(page, t('serviceHistory.edit'))).toBeVisible();
  await captureScreen(page, 'vehicle-entry');

  await pressButton(page, t('serviceHistory.delete'));
  await expect(getVisibleText(page, t('serviceHistory.deleteTitle'))).toBeVisible();
  await captureScreen(page, 'vehicle-entry-delete');
});

test('vehicle without records', async ({ createAccount, openApp, captureScreen, t }) => {
  const page = await openApp(await createAccount('driver'));
  await openDefaultVehicle(page, t);
  await expect(getVisibleText(page, t('vehicleDocuments.emptyTitle'))).toBeVisible();
  await expect(getVisibleText(page, t('serviceHistory.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'vehicle-empty');

  await pressButton(page, t('vehicleDocuments.add'));
  await pressButton(page, t('common.save'));
  await expect(getVisibleText(page, t('documentFile.required'))).toBeVisible();
  await captureScreen(page, 'vehicle-document-invalid');
});

test('vehicle whose records do not load', async ({ createAccount, openApp, captureScreen, t }) => {
  const page = await openApp(await createAccount('driver'));
  await stallRequests(page, '/vehicles/*/documents');
  await failRequests(page, '/vehicles/*/service-records');
  await openDefaultVehicle(page, t);
  await expect(getVisibleText(page, t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'vehicle-loading-and-error');
});
