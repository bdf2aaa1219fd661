import { failRequests, getVisibleText, pressButton, stallRequests } from '../support/actions';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createJobWithStatus } from '../support/jobs';
import { LONG_WORKSHOP_NAME } from '../support/longValues';

const DESCRIPTION = 'Family workshop for all makes, with two vans on the road.';
const REVIEWS = [
  { stars: 4, text: '' },
  { stars: 5, text: 'There in twelve minutes, and the price stayed the price.' },
];

async function createReviewedWorkshop(createAccount) {
  const workshop = await createAccount('workshop', { description: DESCRIPTION });
  const driver = await createAccount('driver');
  for (const review of REVIEWS) {
    const job = await createJobWithStatus(driver, workshop, 'completed');
    await driver.api.post(`/jobs/${job.id}/review`, review);
  }
  return workshop;
}

test('profile with reviews', async ({ createAccount, openApp, captureScreen, t }) => {
  const { workshopId } = await createReviewedWorkshop(createAccount);
  const page = await openApp(await createAccount('driver'), { path: `/workshop/${workshopId}` });
  await expect(getVisibleText(page, REVIEWS[1].text)).toBeVisible();
  await captureScreen(page, 'workshop-profile');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, t('common.offlineMessage'))).toBeVisible();
  await page.getByLabel(t('reviews.stars', { stars: 4 })).scrollIntoViewIfNeeded();
  await captureScreen(page, 'workshop-profile-reviews-offline');
});

test('web page of a shared link', async ({ createAccount, page, captureScreen }) => {
  const { workshopId } = await createReviewedWorkshop(createAccount);
  await page.goto(`${API_URL}/workshop/${workshopId}`);
  await captureScreen(page, 'workshop-profile-web-page');
  await page.goto(`${API_URL}/workshop/unknown`);
  await captureScreen(page, 'workshop-profile-web-page-unavailable');
});

test('profile of a new workshop, loading and failing', async ({
  createAccount,
  openApp,
  captureScreen,
  t,
}) => {
  const { workshopId } = await createAccount('workshop', { workshopName: LONG_WORKSHOP_NAME });
  const page = await openApp(await createAccount('driver'), {
    path: `/workshop/${workshopId}`,
    beforeLoad: (newPage) => failRequests(newPage, `/workshops/${workshopId}`),
  });
  await expect(getVisibleText(page, t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'workshop-profile-error');

  await stallRequests(page, `/workshops/${workshopId}`);
  await pressButton(page, t('common.retry'));
  await captureScreen(page, 'workshop-profile-loading');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(getVisibleText(page, t('workshops.noReviewsTitle'))).toBeVisible();
  await captureScreen(page, 'workshop-profile-new');
});

test('unavailable profile', async ({ createAccount, openApp, captureScreen, t }) => {
  const page = await openApp(await createAccount('driver'), { path: '/workshop/malformed' });
  await expect(getVisibleText(page, t('workshops.unavailableTitle'))).toBeVisible();
  await captureScreen(page, 'workshop-profile-unavailable');
});
