import { fillField, getVisibleText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createJobWithStatus } from '../support/jobs';
import { LONG_WORKSHOP_NAME } from '../support/longValues';
import { startFromPush } from '../support/push';

test('rating a job', async ({ createAccount, openApp, captureScreen, t }) => {
  const workshop = await createAccount('workshop', { workshopName: LONG_WORKSHOP_NAME });
  const driver = await createAccount('driver');
  const job = await createJobWithStatus(driver, workshop, 'completed');
  const page = await openApp(driver, startFromPush({ jobId: job.id }));
  await page.getByRole('button', { name: t('reviews.rate'), exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'rating-invitation');

  await pressButton(page, t('reviews.rate'));
  await pressButton(page, t('reviews.send'));
  await expect(getVisibleText(page, t('fieldErrors.stars_required'))).toBeVisible();
  await captureScreen(page, 'rating-form-invalid');

  await page.getByRole('radio', { name: t('reviews.stars', { stars: 4 }) }).click();
  await fillField(page, t('reviews.textLabel'), 'There in twelve minutes, and very friendly.');
  await captureScreen(page, 'rating-form');

  await page.context().setOffline(true);
  await pressButton(page, t('reviews.send'));
  await expect(getVisibleText(page, t('errors.no_connection'))).toBeVisible();
  await captureScreen(page, 'rating-form-offline');

  await page.context().setOffline(false);
  await expect(getVisibleText(page, t('common.offlineMessage'))).toBeHidden();
  await pressButton(page, t('reviews.send'));
  await page.getByRole('img', { name: t('reviews.stars', { stars: 4 }) }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'rating-given');
});
