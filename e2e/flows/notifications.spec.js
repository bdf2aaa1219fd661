import { getVisibleText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createEmergency, sendOffer } from '../support/jobs';
import {
  registerDevice,
  startFromPush,
  startWithPushPermission,
  waitForPush,
} from '../support/push';
import { bookAppointment } from '../support/workshopJobs';

test('a tap on "Offer accepted" opens the matching job from a closed app, once', async ({
  createAccount,
  openApp,
}) => {
  const driver = await createAccount('driver');
  const workshop = await createAccount('workshop');
  const deviceToken = await registerDevice(workshop);
  await bookAppointment(driver, workshop, { days: 2, category: 'tyres' });
  const push = await waitForPush(deviceToken, 'Offer accepted');
  await bookAppointment(driver, workshop, { days: 1, category: 'oil_change' });

  const page = await openApp(workshop, startFromPush(push.data));

  await expect(page.getByRole('heading', { name: 'Tyres' })).toBeVisible();
  await page.reload();
  await expect(getVisibleText(page, 'Oil change')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Tyres' })).toBeHidden();
});

test('without push permission, the inbox updates live and leads to the job', async ({
  createAccount,
  openApp,
}) => {
  const driver = await createAccount('driver');
  const workshop = await createAccount('workshop');
  const page = await openApp(driver, startWithPushPermission('denied'));
  await openTab(page, 'Inbox');
  await expect(getVisibleText(page, 'Nothing new')).toBeVisible();

  const job = await createEmergency(driver);
  await sendOffer(workshop, job, { partsCents: 8000 });
  await sendOffer(workshop, job);
  await expect(page.getByRole('tab', { name: 'Inbox (2)' })).toBeVisible();
  await pressButton(page, /New offer/);

  await expect(page.getByRole('button', { name: 'Accept €100.00' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});
