import { fillField, getVisibleText, pressButton, stallRequests } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { buildFutureTime, createEmergency, sendOffer } from '../support/jobs';
import { LARGE_OFFER, LONG_WORKSHOP_NAME } from '../support/longValues';
import { chooseFile, PHOTO_PATH } from '../support/media';
import { createNearbyWorkshops } from '../support/nearbyWorkshops';
import { startFromPush } from '../support/push';
import { getNewestJob } from '../support/requests';

const MINUTE_MS = 60_000;

test('offers for a breakdown', async ({ createAccount, openApp, captureScreen, origin, t }) => {
  const driver = await createAccount('driver');
  const workshops = await createNearbyWorkshops(createAccount, origin);
  const page = await openApp(driver);
  await pressButton(page, t('home.breakdownHelp'));
  await page.getByRole('radio', { name: t('categories.battery') }).click();
  await captureScreen(page, 'requests-waiting');

  await page.getByRole('button', { name: t('requests.addNote') }).click();
  await fillField(page, t('requests.description'), 'It only clicks when I turn the key.');
  await pressButton(page, t('media.add.video'));
  await chooseFile(page, t, PHOTO_PATH);
  await expect(page.getByRole('button', { name: t('common.save') })).toBeEnabled();
  await captureScreen(page, 'requests-note');
  await pressButton(page, t('common.save'));
  await getVisibleText(page, t('safety.call')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'requests-waiting-details');

  const job = await getNewestJob(driver);
  await sendOffer(workshops[0], job, { note: 'Jump start and new terminal.' });
  await sendOffer(workshops[1], job, { partsCents: 0, labourCents: 8500, etaMin: 30 });
  await sendOffer(workshops[2], job, { ...LARGE_OFFER, etaMin: 95 });
  await expect(getVisibleText(page, t('offers.count', { count: 3 }))).toBeVisible();
  await page.getByRole('tab', { name: t('offers.fastest') }).click();
  await captureScreen(page, 'requests-offers');
  await getVisibleText(page, LONG_WORKSHOP_NAME).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'requests-offers-long');

  await pressButton(page, t('requests.cancel'));
  await captureScreen(page, 'requests-cancel');
});

test('breakdown sent from a postcode', async ({ createAccount, openApp, captureScreen, t }) => {
  const page = await openApp(await createAccount('driver'), { hasLocation: false });
  await fillField(page, t('location.postcode'), '27498');
  await pressButton(page, t('home.breakdownHelp'));
  await expect(getVisibleText(page, t('requests.widen'))).toBeVisible();
  await captureScreen(page, 'requests-none-notified');

  await pressButton(page, t('requests.placePin'));
  await expect(page.getByTestId('marker-vehicle')).toBeVisible();
  await captureScreen(page, 'requests-position');
});

test('breakdown without an offer', async ({ createAccount, openApp, captureScreen, t }) => {
  await createAccount('workshop');
  const page = await openApp(await createAccount('driver'));
  await pressButton(page, t('home.breakdownHelp'));
  await expect(getVisibleText(page, t('requests.notifying'))).toBeVisible();
  // A response would reset the app's clock to the server's time.
  await stallRequests(page, '/jobs/*');

  await page.clock.setSystemTime(Date.now() + 16 * MINUTE_MS);
  await expect(getVisibleText(page, t('requests.noOfferYet'))).toBeVisible();
  await captureScreen(page, 'requests-widening');

  await page.clock.setSystemTime(Date.now() + 61 * MINUTE_MS);
  await expect(getVisibleText(page, t('requests.expiredTitle'))).toBeVisible();
  await captureScreen(page, 'requests-expired');
});

test('service request', async ({ createAccount, openApp, captureScreen, origin, t }) => {
  const driver = await createAccount('driver');
  const workshops = await createNearbyWorkshops(createAccount, origin);
  const page = await openApp(driver);
  await pressButton(page, t('home.bookService'));
  await page.getByRole('combobox').selectOption('brakes');
  await captureScreen(page, 'requests-service-form');

  await page.context().setOffline(true);
  await pressButton(page, t('service.send'));
  await expect(getVisibleText(page, t('errors.no_connection'))).toBeVisible();
  await getVisibleText(page, t('service.durationTitle')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'requests-service-offline');
  await page.context().setOffline(false);

  await pressButton(page, t('service.send'));
  await expect(getVisibleText(page, t('requests.notifying'))).toBeVisible();
  await captureScreen(page, 'requests-service-waiting');

  const job = await getNewestJob(driver);
  await sendOffer(workshops[0], job, { slotStart: buildFutureTime(2) });
  await sendOffer(workshops[2], job, { ...LARGE_OFFER, slotStart: buildFutureTime(4) });
  await expect(getVisibleText(page, t('offers.count', { count: 2 }))).toBeVisible();
  await captureScreen(page, 'requests-service-offers');
});

test('more offers than one page', async ({ createAccount, openApp, captureScreen, t }) => {
  const driver = await createAccount('driver');
  const workshops = await Promise.all(Array.from({ length: 11 }, () => createAccount('workshop')));
  const job = await createEmergency(driver);
  for (const workshop of workshops) await sendOffer(workshop, job);
  const page = await openApp(driver, startFromPush({ jobId: job.id }));
  await page.getByRole('button', { name: t('common.showMore') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'requests-offers-more');
});
