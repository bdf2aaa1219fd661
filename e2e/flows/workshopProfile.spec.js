import { fillField, getVisibleText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createJobWithStatus } from '../support/jobs';
import { startFromPush } from '../support/push';

test('the shared link of a pending workshop says that it is not available', async ({
  createAccount,
  openApp,
}) => {
  const workshop = await createAccount('workshop', { status: 'pending' });

  const page = await openApp(await createAccount('driver'), {
    path: `/workshop/${workshop.workshopId}`,
  });

  await expect(getVisibleText(page, 'Workshop not available')).toBeVisible();
});

test('a shared link opens the profile after the sign-in', async ({ createAccount, openApp }) => {
  const workshop = await createAccount('workshop');
  const driver = await createAccount('driver');
  const page = await openApp(null, { path: `/workshop/${workshop.workshopId}` });
  await fillField(page, 'Email', driver.email);
  await page.getByLabel('Password', { exact: true }).fill(driver.password);

  await pressButton(page, 'Sign in');

  await expect(getVisibleText(page, /Checked by hand on/)).toBeVisible();
});

test('a review of a completed job appears on the profile', async ({ createAccount, openApp }) => {
  const workshop = await createAccount('workshop');
  const driver = await createAccount('driver');
  const job = await createJobWithStatus(driver, workshop, 'completed');
  const page = await openApp(driver, startFromPush({ jobId: job.id }));
  await pressButton(page, 'Rate');
  await page.getByRole('radio', { name: '4 out of 5 stars' }).click();
  await fillField(page, 'Your review (optional)', 'The price stayed the price.');

  await pressButton(page, 'Send review');

  await page.getByRole('button', { name: /Kfz-Service Spreetal.*4\.0 \(1\)/ }).click();
  await expect(getVisibleText(page, '1 review')).toBeVisible();
  await expect(getVisibleText(page, 'The price stayed the price.')).toBeVisible();
});
