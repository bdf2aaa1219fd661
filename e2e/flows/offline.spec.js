import { fillField, getVisibleText, openTab, pressButton } from '../support/actions';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { buildFutureTime, createJobWithStatus } from '../support/jobs';

function waitUntilSaved(page, text) {
  return page.waitForFunction(
    (expectedText) => Object.values(localStorage).some((value) => value.includes(expectedText)),
    text,
  );
}

/** `setOffline` would also block the bundle, which a phone has installed. */
async function restartInFlightMode(page) {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true }),
  );
  await page.reload();
}

async function leaveFlightMode(page) {
  await page.unrouteAll();
  await page.evaluate(() => {
    delete navigator.onLine;
    window.dispatchEvent(new Event('online'));
  });
}

test('offline, vehicles are readable and a request is blocked for good', async ({
  createAccount,
  openApp,
}) => {
  const driver = await createAccount('driver');
  const page = await openApp(driver);
  await expect(getVisibleText(page, 'VW Golf')).toBeVisible();
  await page.context().setOffline(true);

  await openTab(page, 'Vehicles');
  await expect(getVisibleText(page, '96,400 km')).toBeVisible();

  await openTab(page, 'Home');
  await pressButton(page, 'Book service');
  await page.getByRole('combobox').selectOption('brakes');
  await fillField(page, 'Description', 'They squeal.');
  await pressButton(page, 'Send request');
  await expect(page.getByRole('alert')).toContainText('No connection');

  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'Showing saved data')).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue('They squeal.');
  expect((await driver.api.get('/jobs')).items).toEqual([]);
});

test('an unopened job is readable after an offline start days later, and then catches up', async ({
  createAccount,
  openApp,
}) => {
  const [driver, workshop] = await Promise.all([
    createAccount('driver'),
    createAccount('workshop'),
  ]);
  const job = await createJobWithStatus(driver, workshop, 'completed_pending');
  const page = await openApp(driver);
  await waitUntilSaved(page, job.completionNote);
  await page.clock.setSystemTime(buildFutureTime(5));

  await restartInFlightMode(page);
  await expect(getVisibleText(page, 'B KM 2041')).toBeVisible();
  await openTab(page, 'Jobs');
  await page.getByRole('button', { name: /Battery/ }).click();
  await expect(getVisibleText(page, job.completionNote)).toBeVisible();

  await driver.api.post(`/jobs/${job.id}/confirm-completion`);
  await leaveFlightMode(page);
  await expect(getVisibleText(page, /^Released$/)).toBeVisible();
});
