import { fillField, getVisibleText, openTab, pressButton, pressRow } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { acceptOffer, createEmergency, createJobWithStatus, sendOffer } from '../support/jobs';
import { LARGE_OFFER } from '../support/longValues';
import { chooseFile, PHOTO_PATH } from '../support/media';
import { bookAppointment } from '../support/workshopJobs';

let driver;
let workshop;

test.beforeEach(async ({ createAccount }) => {
  workshop = await createAccount('workshop');
  driver = await createAccount('driver');
});

test('emergency from booking to release', async ({ openApp, captureScreen, t }) => {
  const description = 'Behind the station';
  const job = await createEmergency(driver, { category: 'battery', description });
  await acceptOffer(driver, await sendOffer(workshop, job, LARGE_OFFER));
  const page = await openApp(workshop);
  await expect(getVisibleText(page, t('workshopJobs.home.setOff'))).toBeVisible();
  await captureScreen(page, 'workshop-home-running');

  await pressRow(page, t('workshopJobs.home.setOff'));
  await expect(getVisibleText(page, t('workshopJobs.stepTitles.departure'))).toBeVisible();
  await captureScreen(page, 'workshop-job-booked');

  await pressButton(page, t('workshopJobs.startActions.start_driving'));
  await expect(page.getByTestId('marker-mechanic')).toBeVisible();
  await captureScreen(page, 'workshop-drive');

  await pressButton(page, t('workshopJobs.drive.arrived'));
  await expect(getVisibleText(page, t('workshopJobs.stepTitles.in_progress'))).toBeVisible();
  await captureScreen(page, 'workshop-job-in-progress');

  await pressButton(page, t('workshopJobs.complete.title'));
  await expect(getVisibleText(page, t('workshopJobs.photoStates.missing'))).toBeVisible();
  await captureScreen(page, 'workshop-complete-empty');

  await pressButton(page, t('media.add.photo'));
  await chooseFile(page, t, PHOTO_PATH);
  await expect(getVisibleText(page, '72')).toBeVisible();
  await fillField(page, t('workshopJobs.complete.note'), 'Replaced the terminal.');
  await captureScreen(page, 'workshop-complete-ready');

  await pressButton(page, t('workshopJobs.complete.markDone'));
  await expect(getVisibleText(page, t('workshopJobs.stepTitles.completed_pending'))).toBeVisible();
  await captureScreen(page, 'workshop-job-marked-done');

  await driver.api.post(`/jobs/${job.id}/confirm-completion`);
  await expect(getVisibleText(page, t('workshopJobs.stepMessages.completed'))).toBeVisible();
  await captureScreen(page, 'workshop-job-completed');
});

test('drive without location permission, then cancelled', async ({ openApp, captureScreen, t }) => {
  await createJobWithStatus(driver, workshop, 'booked');
  const page = await openApp(workshop, { hasLocation: false });
  await pressRow(page, t('workshopJobs.home.setOff'));
  await pressButton(page, t('workshopJobs.startActions.start_driving'));
  await expect(getVisibleText(page, t('workshopJobs.start.sharingTitle'))).toBeVisible();
  await captureScreen(page, 'workshop-drive-permission');

  await pressButton(page, t('common.continue'));
  await expect(getVisibleText(page, t('workshopJobs.sharing.inactive'))).toBeVisible();
  await captureScreen(page, 'workshop-drive-not-sharing');

  await pressButton(page, t('common.back'));
  await expect(getVisibleText(page, t('workshopJobs.home.noRequests'))).toBeVisible();
  await captureScreen(page, 'workshop-home-not-sharing');
  await pressRow(page, t('jobStatuses.en_route'));

  await pressButton(page, t('workshopJobs.drive.details'));
  await pressButton(page, t('workshopJobs.cancel.action'));
  await fillField(page, t('workshopJobs.cancel.reason'), 'Our van has broken down.');
  await captureScreen(page, 'workshop-job-cancel');

  await pressButton(page, t('workshopJobs.cancel.confirm'));
  await expect(
    getVisibleText(page, t('workshopJobs.stepTitles.cancelled_by_workshop')),
  ).toBeInViewport();
  await captureScreen(page, 'workshop-job-cancelled');
});

test("employee's view of a colleague's job and an appointment", async ({
  createAccount,
  openApp,
  captureScreen,
  t,
}) => {
  const { workshopId } = workshop;
  await bookAppointment(driver, workshop, { days: 2, category: 'brakes' });
  await createJobWithStatus(driver, workshop, 'en_route');
  const page = await openApp(await createAccount('workshop', { workshopId, name: 'Emre Yılmaz' }));
  await expect(getVisibleText(page, workshop.user.name)).toBeVisible();
  await captureScreen(page, 'workshop-home-colleague');

  await openTab(page, t('tabs.jobs'));
  await expect(getVisibleText(page, t('jobStatuses.booked'))).toBeVisible();
  await captureScreen(page, 'workshop-jobs');

  await openTab(page, t('tabs.home'));
  await pressRow(page, t('jobStatuses.en_route'));
  await expect(getVisibleText(page, workshop.user.name)).toBeVisible();
  await captureScreen(page, 'workshop-job-colleague');

  await pressButton(page, t('common.back'));
  await pressRow(page, t('categories.brakes'));
  await expect(getVisibleText(page, t('workshopJobs.startNotes.service'))).toBeVisible();
  await captureScreen(page, 'workshop-job-appointment');

  await pressButton(page, t('workshopJobs.startActions.start_work'));
  await expect(getVisibleText(page, t('workshopJobs.start.earlyTitle'))).toBeVisible();
  await captureScreen(page, 'workshop-job-appointment-early');
});
