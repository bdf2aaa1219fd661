import { getVisibleText, openTab, pressButton } from '../support/actions';
import { startInChat } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { createEmergency, createJobWithStatus, sendOffer } from '../support/jobs';
import { DECLINED_CARD_NUMBER, payWithCard, SLOW_CARD_NUMBER } from '../support/payment';
import { startFromPush } from '../support/push';
import { sendPing } from '../support/tracking';

test('paying for one of two offers books the job and expires the other', async ({
  createAccount,
  openApp,
  t,
}) => {
  const driver = await createAccount('driver');
  const workshops = [await createAccount('workshop'), await createAccount('workshop')];
  const job = await createEmergency(driver);
  await sendOffer(workshops[0], job);
  await sendOffer(workshops[1], job, { labourCents: 9000 });
  const page = await openApp(driver, startFromPush({ jobId: job.id }));
  await pressButton(page, 'Accept €100.00');

  await payWithCard(page, t);

  await expect(getVisibleText(page, /Booked\. Help is due/)).toBeVisible();
  expect(await driver.api.get(`/jobs/${job.id}`)).toMatchObject({
    status: 'booked',
    offers: [{ status: 'accepted' }, { status: 'expired' }],
  });
});

test('the focus follows the card fields as they are completed', async ({
  createAccount,
  openApp,
}) => {
  const driver = await createAccount('driver');
  const workshop = await createAccount('workshop');
  const { jobId } = await sendOffer(workshop, await createEmergency(driver));
  const page = await openApp(driver, startFromPush({ jobId }));
  await pressButton(page, 'Accept €100.00');

  await page.getByLabel('Card number').pressSequentially('4242424242424242');
  await expect(page.getByLabel('Expiry')).toBeFocused();
  await page.keyboard.type('0849');

  await expect(page.getByLabel('Security code')).toBeFocused();
});

test('a declined card shows the reason and leaves the offer open', async ({
  createAccount,
  openApp,
  t,
}) => {
  const driver = await createAccount('driver');
  const workshop = await createAccount('workshop');
  const { jobId } = await sendOffer(workshop, await createEmergency(driver));
  const page = await openApp(driver, startFromPush({ jobId }));
  await pressButton(page, 'Accept €100.00');

  await payWithCard(page, t, DECLINED_CARD_NUMBER);

  await expect(page.getByRole('alert')).toContainText('It has insufficient funds.');
  expect(await driver.api.get(`/jobs/${jobId}`)).toMatchObject({
    status: 'requested',
    offers: [{ status: 'open' }],
  });
});

test('a slow card times out and leaves the offer open', async ({ createAccount, openApp, t }) => {
  const driver = await createAccount('driver');
  const workshop = await createAccount('workshop');
  const { jobId } = await sendOffer(workshop, await createEmergency(driver));
  const page = await openApp(driver, startFromPush({ jobId }));
  await pressButton(page, 'Accept €100.00');

  await payWithCard(page, t, SLOW_CARD_NUMBER);

  await expect(page.getByRole('alert')).toContainText("didn't answer in time", { timeout: 40_000 });
  expect(await driver.api.get(`/jobs/${jobId}`)).toMatchObject({ offers: [{ status: 'open' }] });
});

test('paying from the chat leaves no way back to the card form', async ({
  createAccount,
  openApp,
  t,
}) => {
  const driver = await createAccount('driver');
  const workshop = await createAccount('workshop');
  const job = await createEmergency(driver);
  await sendOffer(workshop, job);
  const page = await openApp(driver, startInChat(job, workshop));
  await pressButton(page, 'Accept €100.00');

  await payWithCard(page, t);

  await expect(getVisibleText(page, /Booked\. Help is due/)).toBeVisible();
  await expect(page.getByLabel('Card number')).not.toBeAttached();
});

test('confirming completion releases the payment', async ({ createAccount, openApp }) => {
  const driver = await createAccount('driver');
  const workshop = await createAccount('workshop');
  const job = await createJobWithStatus(driver, workshop, 'completed_pending');
  const page = await openApp(driver);
  await openTab(page, 'Jobs');
  await pressButton(page, /Battery.*€100\.00/);

  await pressButton(page, 'Confirm completion');

  await expect(page.getByRole('radio', { name: '5 out of 5 stars' })).toBeVisible();
  expect(await driver.api.get(`/jobs/${job.id}`)).toMatchObject({
    status: 'completed',
    payment: { status: 'released' },
  });
});

test('tracking follows the mechanic and reports a position older than 60 s', async ({
  createAccount,
  openApp,
  advanceClock,
}) => {
  const driver = await createAccount('driver');
  const workshop = await createAccount('workshop');
  const job = await createJobWithStatus(driver, workshop, 'booked');
  const page = await openApp(driver, startFromPush({ jobId: job.id }));
  await expect(getVisibleText(page, /Booked\. Help is due/)).toBeVisible();
  await workshop.api.post(`/jobs/${job.id}/start-driving`);
  await sendPing(workshop, job, 2);
  const marker = page.getByTestId('marker-mechanic');
  const initialBox = await marker.boundingBox();

  await sendPing(workshop, job, 1);
  await expect.poll(async () => (await marker.boundingBox()).y).toBeGreaterThan(initialBox.y + 40);

  await advanceClock(60);
  await page.clock.setSystemTime(Date.now() + 60_000);
  await expect(getVisibleText(page, 'Position last updated 1 min ago')).toBeVisible();
});
