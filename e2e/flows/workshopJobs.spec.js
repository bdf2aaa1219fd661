import { fillField, getVisibleText, pressButton, pressRow } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createEmergency, createJobWithStatus } from '../support/jobs';
import { chooseFile, PHOTO_PATH } from '../support/media';
import { offsetPosition } from '../support/positions';
import { bookAppointment } from '../support/workshopJobs';

const DAY_SECONDS = 86_400;
const PING_INTERVAL_MS = 10_000;

let driver;
let workshop;

test.beforeEach(async ({ createAccount }) => {
  driver = await createAccount('driver');
  workshop = await createAccount('workshop');
});

test('an offer typed with a decimal comma is sent, replaced and withdrawn', async ({ openApp }) => {
  const page = await openApp(workshop);
  await expect(getVisibleText(page, 'No open requests')).toBeVisible();
  const job = await createEmergency(driver);

  await pressButton(page, 'Send offer');
  await fillField(page, 'Labour', '49,90');
  await pressButton(page, 'Send offer €49.90');
  await pressButton(page, 'Replace offer');
  await fillField(page, 'Parts', '1.234,50');
  await pressButton(page, 'Send offer €1,284.40');
  await pressButton(page, 'Withdraw offer');
  await pressButton(page, 'Withdraw');

  await expect(getVisibleText(page, 'Your offer of €1,284.40 was withdrawn.')).toBeVisible();
  expect((await driver.api.get(`/jobs/${job.id}`)).offers).toMatchObject([
    { partsCents: 0, labourCents: 4990, status: 'superseded' },
    { partsCents: 123450, labourCents: 4990, status: 'withdrawn' },
  ]);
});

test('the position is shared from "Start driving" to "Arrived", across a restart', async ({
  openApp,
  origin,
}) => {
  const job = await createJobWithStatus(driver, workshop, 'booked');
  const getLatestPing = () => driver.api.get(`/jobs/${job.id}/pings/latest`);
  const page = await openApp(workshop, { beforeLoad: (newPage) => newPage.clock.install() });

  function moveMechanic(distanceKm) {
    const { lat, lng } = offsetPosition(origin, distanceKm);
    return page.context().setGeolocation({ latitude: lat, longitude: lng });
  }

  await pressRow(page, 'Set off now');
  await pressButton(page, 'Start driving');
  await expect(getVisibleText(page, 'Sharing your position')).toBeVisible();
  expect(await getLatestPing()).toMatchObject({ distanceKm: 2.4, etaMin: 15 });

  await page.reload();
  await moveMechanic(1.5);
  await expect.poll(getLatestPing).toMatchObject({ distanceKm: 1.5, etaMin: 10 });

  await pressRow(page, 'On the way');
  await moveMechanic(0.4);
  await page.clock.fastForward(PING_INTERVAL_MS);
  await expect(getVisibleText(page, '0.4 km to go')).toBeVisible();

  await pressButton(page, 'Arrived');
  await expect(getVisibleText(page, 'Work in progress')).toBeVisible();
  expect(await getLatestPing()).toBeNull();
});

test('"Mark done" is blocked until a photo is added', async ({ openApp, t }) => {
  const job = await createJobWithStatus(driver, workshop, 'in_progress');
  const page = await openApp(workshop);
  await pressRow(page, 'In progress');
  await pressButton(page, 'Complete job');
  await expect(page.getByRole('button', { name: 'Mark done' })).toBeDisabled();

  await pressButton(page, t('media.add.photo'));
  await chooseFile(page, t, PHOTO_PATH);
  await pressButton(page, 'Mark done');

  await expect(getVisibleText(page, 'Waiting for the driver to confirm')).toBeVisible();
  expect((await driver.api.get(`/jobs/${job.id}`)).status).toBe('completed_pending');
});

test("Appointments lists tomorrow's appointment and not yesterday's", async ({
  openApp,
  advanceClock,
}) => {
  await bookAppointment(driver, workshop, { days: 1, category: 'tyres' });
  await bookAppointment(driver, workshop, { days: 3, category: 'oil_change' });
  await advanceClock(2 * DAY_SECONDS);

  const page = await openApp(workshop);

  await expect(page.getByRole('button', { name: 'VW Golf' })).toHaveText([/Oil changeTomorrow/]);
});
