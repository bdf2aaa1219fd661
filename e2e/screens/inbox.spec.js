import { failRequests, getVisibleText, openTab, stallRequests } from '../support/actions';
import { buildMessagesPath, sendMessage } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { createEmergency, createJobWithStatus } from '../support/jobs';
import { LARGE_OFFER } from '../support/longValues';
import { startWithPushPermission } from '../support/push';

test("driver's inbox", async ({ createAccount, openApp, captureScreen, t }) => {
  const driver = await createAccount('driver');
  const page = await openApp(driver, startWithPushPermission('undetermined'));
  await failRequests(page, '/notifications');
  await openTab(page, t('tabs.inbox'));
  await expect(getVisibleText(page, t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'inbox-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(getVisibleText(page, t('inbox.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'inbox-empty');

  await page.getByRole('button', { name: t('push.allow') }).click();
  await createJobWithStatus(driver, await createAccount('workshop'), 'completed_pending');
  await expect(page.getByRole('button', { name: t('inbox.unread') })).toHaveCount(4);
  await captureScreen(page, 'inbox-driver');
});

test("workshop's inbox", async ({ createAccount, openApp, captureScreen, t }) => {
  const driver = await createAccount('driver');
  const workshop = await createAccount('workshop');
  const page = await openApp(workshop, startWithPushPermission('denied'));
  await stallRequests(page, '/notifications');
  await openTab(page, t('tabs.inbox'));
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureScreen(page, 'inbox-loading');

  await createJobWithStatus(driver, workshop, 'completed', LARGE_OFFER);
  await workshop.api.post('/notifications/mark-read', {});
  const path = buildMessagesPath(await createEmergency(driver), workshop);
  await sendMessage(workshop, path, 'Where exactly are you?');
  await sendMessage(driver, path, 'Behind the station.');
  await page.unrouteAll();
  await page.reload();
  await openTab(page, t('tabs.inbox'));
  await expect(page.getByRole('button', { name: `· ${t('inbox.unread')}` }).first()).toBeVisible();
  await captureScreen(page, 'inbox-workshop');
});
