import { randomUUID } from 'node:crypto';
import {
  failRequests,
  getVisibleText,
  openTab,
  pressButton,
  stallRequests,
} from '../support/actions';
import { buildMessagesPath, sendMessage } from '../support/chat';
import { expect, test } from '../support/fixtures';
import {
  createJobWithStatus,
  createServiceRequest,
  buildFutureTime,
  sendOffer,
} from '../support/jobs';
import { LARGE_OFFER, LONG_WORKSHOP_NAME } from '../support/longValues';
import { uploadPhoto } from '../support/media';
import { startFromPush } from '../support/push';
import { sendPing } from '../support/tracking';

test('job from booking to completion', async ({ createAccount, openApp, captureScreen, t }) => {
  const driver = await createAccount('driver');
  const workshop = await createAccount('workshop');
  const job = await createJobWithStatus(driver, workshop, 'booked');
  const page = await openApp(driver, startFromPush({ jobId: job.id }));
  await expect(getVisibleText(page, t('job.bookedMessage'))).toBeVisible();
  await captureScreen(page, 'job-booked');

  await pressButton(page, t('job.cancel'));
  await captureScreen(page, 'job-cancel-sheet');

  await workshop.api.post(`/jobs/${job.id}/start-driving`);
  await expect(getVisibleText(page, t('tracking.waiting'))).toBeVisible();
  await captureScreen(page, 'tracking-waiting');

  await sendPing(workshop, job, 2, { ageSeconds: 125 });
  await expect(page.getByTestId('marker-mechanic')).toBeVisible();
  await captureScreen(page, 'tracking-stale');

  await sendPing(workshop, job, 1.6);
  await expect(page.getByRole('status')).toContainText(t('tracking.live'));
  await captureScreen(page, 'tracking-live');

  await pressButton(page, t('tracking.jobDetails'));
  await captureScreen(page, 'job-en-route');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, t('common.offlineMessage'))).toBeVisible();
  await captureScreen(page, 'job-offline');

  await pressButton(page, t('job.track'));
  await expect(page.getByTestId('marker-mechanic')).toBeVisible();
  await captureScreen(page, 'tracking-offline');

  await page.context().setOffline(false);
  await workshop.api.post(`/jobs/${job.id}/start-work`);
  await expect(getVisibleText(page, t('tracking.arrivedTitle'))).toBeVisible();
  await captureScreen(page, 'tracking-arrived');

  await pressButton(page, t('tracking.jobDetails'));
  await captureScreen(page, 'job-in-progress');

  await workshop.api.post(`/jobs/${job.id}/mark-done`, {
    mediaIds: [(await uploadPhoto(workshop)).id, (await uploadPhoto(workshop)).id],
    note: 'Replaced the terminal. Battery tests fine.',
  });
  await expect(getVisibleText(page, t('job.checkWork'))).toBeVisible();
  await captureScreen(page, 'job-to-confirm');

  await pressButton(page, t('job.confirmCompletion'));
  await pressButton(page, t('reviews.later'));
  await expect(page.getByRole('button', { name: t('reviews.rate'), exact: true })).toBeVisible();
  await captureScreen(page, 'job-completed');
});

test('overdue and expired job', async ({
  createAccount,
  openApp,
  advanceClock,
  captureScreen,
  t,
}) => {
  const driver = await createAccount('driver');
  const job = await createJobWithStatus(driver, await createAccount('workshop'), 'booked');
  const page = await openApp(driver, startFromPush({ jobId: job.id }));
  await advanceClock(16 * 60);
  await expect(getVisibleText(page, t('job.overdueTitle'))).toBeVisible();
  await captureScreen(page, 'job-overdue');

  await pressButton(page, t('job.cancelAndRepeat'));
  await captureScreen(page, 'job-overdue-sheet');

  await pressButton(page, t('job.cancelAndRepeat'));
  await expect(getVisibleText(page, t('requests.notifying'))).toBeVisible();
  await advanceClock(61 * 60);
  await expect(getVisibleText(page, t('job.repeatNote'))).toBeVisible();
  await captureScreen(page, 'job-expired');
});

test('job lists', async ({ createAccount, openApp, captureScreen, t }) => {
  const driver = await createAccount('driver');
  const workshop = await createAccount('workshop', { workshopName: LONG_WORKSHOP_NAME });
  const page = await openApp(driver);
  await openTab(page, t('tabs.jobs'));
  await expect(getVisibleText(page, t('myJobs.driverHint'))).toBeVisible();
  await captureScreen(page, 'jobs-empty');

  await workshop.api.patch('/me/workshop', { phone: '+49 30 2345678' });
  await createJobWithStatus(driver, workshop, 'completed');
  const cancelledJob = await createJobWithStatus(driver, workshop, 'booked', LARGE_OFFER);
  await workshop.api.post(`/jobs/${cancelledJob.id}/cancel`, { reason: 'Our van broke down.' });
  const job = await createJobWithStatus(driver, workshop, 'completed_pending', LARGE_OFFER);
  await sendMessage(workshop, buildMessagesPath(job, workshop), 'Have a good trip.');
  await sendOffer(workshop, await createServiceRequest(driver), { slotStart: buildFutureTime(2) });
  await expect(getVisibleText(page, t('offers.count', { count: 1 }))).toBeVisible();
  await captureScreen(page, 'jobs-active');

  await openTab(page, t('myJobs.groups.past'));
  await expect(getVisibleText(page, t('jobStatuses.cancelled'))).toBeVisible();
  await captureScreen(page, 'jobs-past');

  await pressButton(page, new RegExp(t('jobStatuses.cancelled')));
  await expect(getVisibleText(page, t('job.cancelledBy.workshop'))).toBeVisible();
  await captureScreen(page, 'job-cancelled');
});

test('job that cannot be loaded', async ({ createAccount, openApp, captureScreen, t }) => {
  const page = await openApp(await createAccount('driver'), startFromPush({ jobId: randomUUID() }));
  await expect(getVisibleText(page, t('errors.not_found'))).toBeVisible();
  await captureScreen(page, 'job-error');
});

test('job lists that are loading or fail', async ({ createAccount, openApp, captureScreen, t }) => {
  const page = await openApp(await createAccount('driver'), {
    beforeLoad: async (newPage) => {
      await stallRequests(newPage, '/jobs?group=active*');
      await failRequests(newPage, '/jobs?group=past*');
    },
  });
  await openTab(page, t('tabs.jobs'));
  await captureScreen(page, 'jobs-loading');

  await openTab(page, t('myJobs.groups.past'));
  await expect(getVisibleText(page, t('errors.internal_error'))).toBeVisible();
  await captureScreen(page, 'jobs-error');
});
