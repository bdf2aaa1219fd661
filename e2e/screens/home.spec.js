import {
  failRequests,
  fillField,
  getVisibleText,
  pressButton,
  stallRequests,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createJobWithStatus } from '../support/jobs';
import { createNearbyWorkshops } from '../support/nearbyWorkshops';
import { offsetPosition } from '../support/positions';

test('home with a map', async ({ createAccount, openApp, captureScreen, origin, t }) => {
  const driver = await createAccount('driver');
  const [workshop] = await createNearbyWorkshops(createAccount, origin);
  const page = await openApp(driver);
  await expect(getVisibleText(page, t('home.nearbyCount', { count: 4 }))).toBeVisible();
  await captureScreen(page, 'home-map');

  await pressButton(page, t('home.seeList'));
  await expect(getVisibleText(page, t('home.listSubtitle'))).toBeVisible();
  await captureScreen(page, 'home-workshop-list');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('requests.changeVehicle', { name: 'VW Golf' }));
  await captureScreen(page, 'home-vehicle-sheet');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('safety.open'));
  await expect(getVisibleText(page, t('safety.positionMessages.ready'))).toBeVisible();
  await captureScreen(page, 'home-safety');
  await pressButton(page, t('common.back'));

  await page.context().setOffline(true);
  await pressButton(page, t('home.breakdownHelp'));
  await expect(getVisibleText(page, t('errors.no_connection'))).toBeVisible();
  await captureScreen(page, 'home-offline');
  await page.context().setOffline(false);

  await createJobWithStatus(driver, workshop, 'en_route');
  await expect(getVisibleText(page, t('jobStatuses.en_route'))).toBeVisible();
  await stallRequests(page, '/jobs');
  await pressButton(page, t('home.breakdownHelp'));
  await expect(getVisibleText(page, t('home.breakdownSending'))).toBeVisible();
  await captureScreen(page, 'home-active-job-busy');
});

test('home with overlapping pins', async ({ createAccount, openApp, captureScreen, origin, t }) => {
  const [workshop] = await createNearbyWorkshops(createAccount, origin);
  await createAccount('workshop', { workshopName: 'Autoglas Winter', ...workshop.position });
  await createAccount('workshop', offsetPosition(origin, 0.2, 0.4));
  const page = await openApp(await createAccount('driver'));
  await pressButton(page, t('home.clusterCount', { count: 2 }));
  await captureScreen(page, 'home-cluster-sheet');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('common.toggleDetails'));
  await captureScreen(page, 'home-collapsed');
});

test('home without location or vehicle', async ({ createAccount, openApp, captureScreen, t }) => {
  const driver = await createAccount('driver', { hasVehicle: false });
  const page = await openApp(driver, { hasLocation: false });
  await expect(getVisibleText(page, t('location.title'))).toBeVisible();
  await expect(page.getByRole('button', { name: t('home.breakdownHelp') })).toBeInViewport({
    ratio: 1,
  });
  await pressButton(page, t('home.breakdownHelp'));
  await expect(getVisibleText(page, t('errors.position_required'))).toBeVisible();
  await captureScreen(page, 'home-position-required');

  await fillField(page, t('location.postcode'), '00000');
  await expect(getVisibleText(page, t('fieldErrors.unknown_postcode'))).toBeVisible();
  await captureScreen(page, 'home-postcode-unknown');

  await fillField(page, t('location.postcode'), '10115');
  await expect(getVisibleText(page, 'Berlin')).toBeVisible();
  await captureScreen(page, 'home-postcode');

  await pressButton(page, t('safety.open'));
  await expect(getVisibleText(page, t('safety.positionMessages.denied'))).toBeVisible();
  await captureScreen(page, 'home-safety-no-location');
});

test('home whose workshops fail to load', async ({ createAccount, openApp, captureScreen, t }) => {
  const page = await openApp(await createAccount('driver', { hasVehicle: false }), {
    beforeLoad: (newPage) => failRequests(newPage, '/workshops?*'),
  });
  await expect(getVisibleText(page, t('home.nearbyFailed'))).toBeVisible();
  await captureScreen(page, 'home-error');

  await page.unrouteAll();
  await pressButton(page, t('common.retry'));
  await expect(getVisibleText(page, t('home.nearbyNone'))).toBeVisible();
  await captureScreen(page, 'home-empty');
});

test('home while locating', async ({ createAccount, openApp, captureScreen, t }) => {
  const page = await openApp(await createAccount('driver'), {
    beforeLoad: (newPage) =>
      newPage.addInitScript(() => {
        navigator.geolocation.watchPosition = () => 0;
        navigator.geolocation.getCurrentPosition = (_resolve, reject) => {
          globalThis.rejectPosition = () => reject(new Error('Position request timed out'));
        };
      }),
  });
  await expect(getVisibleText(page, 'VW Golf')).toBeVisible();
  await captureScreen(page, 'home-locating');

  await page.evaluate(() => globalThis.rejectPosition());
  await expect(getVisibleText(page, t('location.unavailable'))).toBeVisible();
  await captureScreen(page, 'home-position-timeout');
});
