import { pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createEmergency } from '../support/jobs';
import { uploadFile, uploadPhoto, VIDEO_PATH } from '../support/media';
import { startFromPush } from '../support/push';

test('a photo zooms on a double tap', async ({ createAccount, openApp }) => {
  const driver = await createAccount('driver');
  const job = await createEmergency(driver, { mediaIds: [(await uploadPhoto(driver)).id] });
  const page = await openApp(driver, startFromPush({ jobId: job.id }));
  await pressButton(page, 'Open photo 1');
  const photo = page.getByRole('img', { name: 'Photo' });

  await photo.dblclick();

  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(page.viewportSize().width * 1.5);
});

test('an uploaded video plays in the viewer', async ({ createAccount, openApp }) => {
  const driver = await createAccount('driver');
  const job = await createEmergency(driver, {
    mediaIds: [(await uploadFile(driver, VIDEO_PATH)).id],
  });
  const page = await openApp(driver, startFromPush({ jobId: job.id }));

  await pressButton(page, 'Play video 1');

  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
});
