import { failRequests, getVisibleText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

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
