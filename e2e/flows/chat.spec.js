import { fillField, getVisibleText, pickDate, pressButton, pressRow } from '../support/actions';
import { buildMessagesPath, startInChat } from '../support/chat';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { buildFutureTime, createJobWithStatus } from '../support/jobs';
import { chooseFile, PHOTO_PATH, uploadPhoto } from '../support/media';
import { payWithCard } from '../support/payment';
import { getNewestJob } from '../support/requests';

async function sendText(page, text) {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
}

async function sendOfferFromChat(page) {
  await pressButton(page, 'Send offer');
  await fillField(page, 'Parts', '180');
  await fillField(page, 'Labour', '60');
  await pickDate(page, 'Date', buildFutureTime(2).slice(0, 10));
  await pickDate(page, 'Time', '09:30');
  await pressButton(page, 'Send offer €240.00');
}

test('a service job goes from request through an offer in chat to completion', async ({
  createAccount,
  openApp,
  t,
}) => {
  const driver = await createAccount('driver');
  const workshop = await createAccount('workshop');
  const [driverPage, workshopPage] = await Promise.all([openApp(driver), openApp(workshop)]);
  await pressButton(driverPage, 'Book service');
  await driverPage.getByRole('combobox').selectOption('brakes');
  await pressButton(driverPage, 'Send request');

  await pressRow(workshopPage, 'Brakes');
  await pressButton(workshopPage, 'Chat');
  await sendText(workshopPage, 'Can you send a photo of the disc?');
  await pressButton(driverPage, /Can you send a photo of the disc\? · 1 unread message/);
  await pressButton(driverPage, 'Add a photo or video');
  await chooseFile(driverPage, t, PHOTO_PATH);
  await expect(workshopPage.getByRole('button', { name: 'Photo', exact: true })).toBeVisible();

  await sendOfferFromChat(workshopPage);
  await pressButton(driverPage, 'Accept €240.00');
  await payWithCard(driverPage, t);
  await expect(getVisibleText(workshopPage, /^Accepted$/)).toBeVisible();

  const { id: jobId } = await getNewestJob(driver);
  const mediaIds = [(await uploadPhoto(workshop)).id];
  await workshop.api.post(`/jobs/${jobId}/start-work`);
  await workshop.api.post(`/jobs/${jobId}/mark-done`, { mediaIds, note: 'New pads.' });
  await pressButton(driverPage, 'Confirm completion');

  await expect.poll(async () => (await getNewestJob(driver)).payment.status).toBe('released');
});

test('offline text arrives once and in order after a lost response and a reload', async ({
  createAccount,
  openApp,
}) => {
  const driver = await createAccount('driver');
  const workshop = await createAccount('workshop');
  const job = await createJobWithStatus(driver, workshop, 'booked');
  const path = buildMessagesPath(job, workshop);
  const listTexts = async () =>
    (await workshop.api.get(path)).items.flatMap(({ body }) => body ?? []);
  const page = await openApp(driver, startInChat(job, workshop));
  await expect(getVisibleText(page, 'Binding offer')).toBeVisible();
  await page.context().setOffline(true);
  await sendText(page, 'First');
  await sendText(page, 'Second');
  await page.route(`${API_URL}${path}`, async (route) => {
    await driver.api.post(path, route.request().postDataJSON());
    await route.abort();
  });
  await page.context().setOffline(false);
  await expect.poll(listTexts).toEqual(['First']);

  await page.reload();
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await expect.poll(listTexts).toEqual(['Second', 'First']);
});
