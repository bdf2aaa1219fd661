import {
  failRequests,
  fillField,
  getVisibleText,
  pressButton,
  stallRequests,
} from '../support/actions';
import { buildMessagesPath, sendMessage, startInChat } from '../support/chat';
import { expect, test } from '../support/fixtures';
import {
  buildFutureTime,
  createEmergency,
  createJobWithStatus,
  createServiceRequest,
  sendOffer,
} from '../support/jobs';
import { LARGE_OFFER, LONG_WORKSHOP_NAME } from '../support/longValues';
import { chooseFile, PHOTO_PATH, uploadFile, uploadPhoto, VIDEO_PATH } from '../support/media';

test("driver's chat", async ({ createAccount, openApp, captureScreen, t }) => {
  const driver = await createAccount('driver');
  const workshop = await createAccount('workshop');
  const job = await createEmergency(driver, { category: 'battery' });
  const path = buildMessagesPath(job, workshop);
  await sendMessage(workshop, path, 'What happens when you start it?');
  await sendMessage(driver, path, 'It only clicks when I turn the key.');
  await sendMessage(driver, path, await uploadFile(driver, VIDEO_PATH));
  await workshop.api.post(`${path}/mark-read`);
  await sendMessage(workshop, path, 'Sounds like the terminal. I have one in the van.');
  await sendOffer(workshop, job);
  const page = await openApp(driver, startInChat(job, workshop));
  await expect(getVisibleText(page, t('chat.kinds.offer'))).toBeVisible();
  await captureScreen(page, 'chat-driver');

  await page.context().setOffline(true);
  await fillField(page, t('chat.kinds.text'), "I'm in the car park behind the station.");
  await pressButton(page, t('chat.send'));
  await fillField(page, t('chat.kinds.text'), 'It is the blue Golf next to the ticket machine.');
  await expect(getVisibleText(page, t('chat.waitingForConnection'))).toBeVisible();
  await captureScreen(page, 'chat-offline');

  await driver.api.post(`/jobs/${job.id}/cancel`, {});
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: t('common.delete') })).toBeVisible();
  await expect(getVisibleText(page, t('chat.closedMessage'))).toBeVisible();
  await captureScreen(page, 'chat-closed');
});

test("workshop's chat", async ({ createAccount, openApp, captureScreen, t }) => {
  const driver = await createAccount('driver');
  const workshop = await createAccount('workshop');
  const job = await createServiceRequest(driver);
  const page = await openApp(workshop, startInChat(job, workshop));
  await expect(getVisibleText(page, t('chat.emptyMessage'))).toBeVisible();
  await captureScreen(page, 'chat-empty');

  const slotStart = buildFutureTime(3);
  await sendOffer(workshop, job, { slotStart });
  const note = 'Discs, pads and callipers on both axles';
  await sendOffer(workshop, job, { ...LARGE_OFFER, slotStart, note });
  await expect(getVisibleText(page, note)).toBeVisible();
  await captureScreen(page, 'chat-workshop-offers');

  await stallRequests(page, '/media');
  await pressButton(page, t('chat.attach'));
  await chooseFile(page, t, PHOTO_PATH);
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureScreen(page, 'chat-uploading');
});

test("reviewer's chat", async ({ createAccount, openApp, captureScreen, t }) => {
  const driver = await createAccount('driver');
  const workshop = await createAccount('workshop', { workshopName: LONG_WORKSHOP_NAME });
  const job = await createJobWithStatus(driver, workshop, 'in_progress');
  const path = buildMessagesPath(job, workshop);
  await sendMessage(driver, path, await uploadPhoto(driver));
  await sendMessage(workshop, path, 'That is the old terminal.');
  const dispute = { reason: 'not_fixed', driverStatement: 'The car still does not start.' };
  await driver.api.post(`/jobs/${job.id}/dispute`, dispute);
  const page = await openApp(await createAccount('reviewer'), {
    beforeLoad: async (newPage) => {
      await startInChat(job, workshop).beforeLoad(newPage);
      await failRequests(newPage, `${path}*`);
    },
  });
  await expect(getVisibleText(page, t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'chat-error');

  await page.unrouteAll();
  await pressButton(page, t('common.retry'));
  await expect(getVisibleText(page, t('chat.reviewerMessage'))).toBeVisible();
  await captureScreen(page, 'chat-reviewer');
});
