import {
  failRequests,
  fillField,
  getVisibleText,
  pickDate,
  pressButton,
  pressRow,
  stallRequests,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import {
  acceptOffer,
  buildFutureTime,
  createEmergency,
  createServiceRequest,
  sendOffer,
} from '../support/jobs';
import { LARGE_OFFER, LONG_WORKSHOP_NAME } from '../support/longValues';
import { uploadPhoto } from '../support/media';
import { bookAppointment } from '../support/workshopJobs';

const BREAKDOWN = { category: 'battery', description: 'It only clicks when I turn the key.' };

test('workshop home and an emergency offer', async ({
  createAccount,
  openApp,
  captureScreen,
  t,
}) => {
  const driver = await createAccount('driver');
  const workshop = await createAccount('workshop');
  const competitor = await createAccount('workshop');
  await bookAppointment(driver, workshop, { days: 1, category: 'inspection', ...LARGE_OFFER });
  await bookAppointment(driver, workshop, { days: 4, category: 'tyres' });
  await sendOffer(workshop, await createServiceRequest(driver), { slotStart: buildFutureTime(2) });
  const mediaIds = [(await uploadPhoto(driver)).id];
  const job = await createEmergency(driver, { ...BREAKDOWN, mediaIds });
  const page = await openApp(workshop);
  await expect(getVisibleText(page, BREAKDOWN.description)).toBeVisible();
  await captureScreen(page, 'workshop-home');

  await pressButton(page, t('workshopJobs.offer.send'));
  await fillField(page, t('jobs.parts'), '1.234');
  await page.getByRole('radio', { name: t('workshopJobs.offer.otherEta') }).click();
  await pressButton(page, t('workshopJobs.offer.send'));
  await expect(getVisibleText(page, t('fieldErrors.ambiguous_amount'))).toBeVisible();
  await captureScreen(page, 'workshop-offer-invalid');

  await fillField(page, t('jobs.parts'), '12000');
  await fillField(page, t('jobs.labour'), '345,67');
  await page.getByRole('radio').first().click();
  await fillField(page, t('workshopJobs.offer.note'), 'Jump start and new terminal');
  await captureScreen(page, 'workshop-offer-form');

  await pressButton(page, /345[.,]67/);
  await expect(getVisibleText(page, t('workshopJobs.offer.waiting'))).toBeVisible();
  await captureScreen(page, 'workshop-offer-sent');

  await pressButton(page, t('workshopJobs.offer.withdraw'));
  await expect(getVisibleText(page, t('workshopJobs.offer.withdrawTitle'))).toBeVisible();
  await captureScreen(page, 'workshop-offer-withdraw');

  await acceptOffer(driver, await sendOffer(competitor, job));
  await expect(getVisibleText(page, t('workshopJobs.closedMessages.booked'))).toBeVisible();
  await captureScreen(page, 'workshop-request-lost');
});

test('service offer', async ({ createAccount, openApp, captureScreen, t }) => {
  const driver = await createAccount('driver');
  const workshop = await createAccount('workshop');
  const job = await createServiceRequest(driver);
  const page = await openApp(workshop);
  await pressRow(page, t('categories.brakes'));
  await fillField(page, t('jobs.labour'), '240');
  await pickDate(page, t('workshopJobs.offer.date'), buildFutureTime(9).slice(0, 10));
  await pickDate(page, t('workshopJobs.offer.time'), '09:30');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'workshop-offer-slot');

  await page.context().setOffline(true);
  await pressButton(page, /240/);
  await expect(getVisibleText(page, t('errors.no_connection'))).toBeVisible();
  await captureScreen(page, 'workshop-offer-offline');

  await driver.api.post(`/jobs/${job.id}/cancel`);
  await page.context().setOffline(false);
  await expect(getVisibleText(page, t('workshopJobs.closedMessages.cancelled'))).toBeVisible();
  await captureScreen(page, 'workshop-request-cancelled');
});

test('workshop home without requests', async ({ createAccount, openApp, captureScreen, t }) => {
  const page = await openApp(
    await createAccount('workshop', { workshopName: LONG_WORKSHOP_NAME }),
    {
      beforeLoad: (newPage) => stallRequests(newPage, '/requests'),
    },
  );
  await expect(getVisibleText(page, LONG_WORKSHOP_NAME)).toBeVisible();
  await captureScreen(page, 'workshop-home-loading');

  await failRequests(page, '/requests');
  await page.reload();
  await expect(getVisibleText(page, t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'workshop-home-error');

  await page.unrouteAll();
  await pressButton(page, t('common.retry'));
  await expect(getVisibleText(page, t('workshopJobs.noRequests.available'))).toBeVisible();
  await captureScreen(page, 'workshop-home-empty');

  await page.getByRole('switch').click();
  await expect(getVisibleText(page, t('workshopJobs.noRequests.unavailable'))).toBeVisible();
  await captureScreen(page, 'workshop-home-unavailable');
});
