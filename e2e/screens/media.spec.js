import { failRequests, getVisibleText, pressButton, stallRequests } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createEmergency } from '../support/jobs';
import {
  chooseFile,
  PHOTO_PATH,
  uploadDocument,
  uploadFile,
  uploadPhoto,
  VIDEO_PATH,
} from '../support/media';
import { startFromPush } from '../support/push';

const RETRY_TIMEOUT_MS = 20_000;

test('source sheet and upload states', async ({ createAccount, openApp, captureScreen, t }) => {
  const page = await openApp(await createAccount('driver'));

  async function addFile(filePath) {
    await pressButton(page, t('media.add.video'));
    await chooseFile(page, t, filePath);
  }

  await pressButton(page, t('home.bookService'));
  await pressButton(page, t('media.add.video'));
  await captureScreen(page, 'media-source-sheet');

  await chooseFile(page, t, PHOTO_PATH);
  await addFile(VIDEO_PATH);
  await expect(page.getByLabel(t('media.remove', { fileName: 'battery.webm' }))).toBeVisible();
  await expect(page.getByLabel(t('media.uploading'), { exact: true })).toHaveCount(0);
  await failRequests(page, '/media');
  await addFile(PHOTO_PATH);
  await expect(getVisibleText(page, t('media.failed'))).toBeVisible({ timeout: RETRY_TIMEOUT_MS });
  await stallRequests(page, '/media');
  await addFile(PHOTO_PATH);
  await captureScreen(page, 'media-uploads');
});

test('viewer with a photo, a video and a failure', async ({
  createAccount,
  openApp,
  captureScreen,
  t,
}) => {
  const driver = await createAccount('driver');
  const media = await Promise.all([
    uploadPhoto(driver),
    uploadFile(driver, VIDEO_PATH),
    uploadPhoto(driver),
  ]);
  const job = await createEmergency(driver, { mediaIds: media.map(({ id }) => id) });
  const page = await openApp(driver, startFromPush({ jobId: job.id }));
  await failRequests(page, `/media/${media[2].id}/original*`);
  await pressButton(page, t('media.open.photo', { number: 1 }));
  await expect(page.getByRole('img', { name: t('media.kinds.photo') })).toBeVisible();
  await captureScreen(page, 'media-viewer-photo');

  await pressButton(page, t('media.next'));
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
  await captureScreen(page, 'media-viewer-video');

  await pressButton(page, t('media.next'));
  await expect(getVisibleText(page, t('common.loadFailed'))).toBeInViewport();
  await captureScreen(page, 'media-viewer-error');
});

test('viewer with a PDF', async ({ createAccount, openApp, captureScreen, t }) => {
  const driver = await createAccount('driver');
  const { id: mediaId } = await uploadDocument(driver);
  await driver.api.post(`/vehicles/${driver.vehicleId}/documents`, { kind: 'insurance', mediaId });
  const page = await openApp(driver, startFromPush({ vehicleId: driver.vehicleId }));
  await page.getByRole('button', { name: t('vehicleDocuments.kinds.insurance') }).click();
  await pressButton(page, t('documentFile.view'));
  await pressButton(page, t('media.next'));
  await captureScreen(page, 'media-viewer-pdf');
});
