import { getVisibleText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createJobWithStatus } from '../support/jobs';
import { LONG_WORKSHOP_NAME } from '../support/longValues';
import { chooseFile, PHOTO_PATH } from '../support/media';
import { startFromPush } from '../support/push';

async function openProfile(page, t) {
  await openTab(page, t('tabs.profile'));
  await expect(getVisibleText(page, t('profile.changePassword'))).toBeVisible();
}

test('driver profile and deletion', async ({ createAccount, openApp, captureScreen, t }) => {
  const driver = await createAccount('driver');
  await createJobWithStatus(driver, await createAccount('workshop'), 'in_progress');
  const page = await openApp(driver);
  await openProfile(page, t);
  await captureScreen(page, 'profile');

  await pressButton(page, new RegExp(driver.user.name));
  await expect(getVisibleText(page, t('profile.changeName'))).toBeVisible();
  await captureScreen(page, 'profile-name');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('profile.changePassword'));
  await pressButton(page, t('common.save'));
  await expect(getVisibleText(page, t('fieldErrors.password_too_short'))).toBeVisible();
  await captureScreen(page, 'profile-password');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('privacy.deleteMyData'));
  await expect(getVisibleText(page, t('privacy.confirmTitle'))).toBeVisible();
  await captureScreen(page, 'profile-delete');

  await pressButton(page, t('privacy.confirm'));
  await expect(getVisibleText(page, t('privacy.pendingTitle'))).toBeVisible();
  await page.getByRole('heading', { name: driver.user.name }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-deletion-pending');
});

test('workshop profile with a photo', async ({ createAccount, openApp, captureScreen, t }) => {
  const name = 'Maximilian Wojciechowski-Oberhausen';
  const page = await openApp(
    await createAccount('workshop', { name, workshopName: LONG_WORKSHOP_NAME }),
  );
  await openProfile(page, t);
  await pressButton(page, t('profile.changePhoto'));
  await chooseFile(page, t, PHOTO_PATH);
  await expect(getVisibleText(page, t('profile.removePhoto'))).toBeVisible();
  await captureScreen(page, 'profile-workshop');

  await pressButton(page, new RegExp(name));
  await expect(getVisibleText(page, t('profile.verifiedNameHint'))).toBeVisible();
  await captureScreen(page, 'profile-workshop-name');
  await pressButton(page, t('common.back'));

  await page.context().setOffline(true);
  await expect(getVisibleText(page, t('common.offlineMessage'))).toBeVisible();
  await captureScreen(page, 'profile-offline');

  await pressButton(page, t('profile.signOut'));
  await expect(getVisibleText(page, t('profile.signOutMessage'))).toBeVisible();
  await captureScreen(page, 'profile-sign-out');
});

for (const [deletedRole, remainingRole] of [
  ['driver', 'workshop'],
  ['workshop', 'driver'],
]) {
  test(`job of a deleted ${deletedRole}`, async ({
    createAccount,
    openApp,
    advanceClock,
    captureScreen,
    t,
  }) => {
    const accounts = {
      driver: await createAccount('driver'),
      workshop: await createAccount('workshop'),
    };
    const job = await createJobWithStatus(accounts.driver, accounts.workshop, 'completed');
    await accounts[deletedRole].api.post('/me/deletion-request');
    await advanceClock(0);
    const page = await openApp(accounts[remainingRole], startFromPush({ jobId: job.id }));
    await expect(getVisibleText(page, t('privacy.deletedAccount'))).toBeVisible();
    await captureScreen(page, `deleted-${deletedRole}-job`);
  });
}
