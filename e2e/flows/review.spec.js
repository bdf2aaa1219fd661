import { fillField, getVisibleText, openTab, pressButton } from '../support/actions';
import { buildApplicantOptions } from '../support/applicantOptions';
import { rejectApplication } from '../support/applications';
import { expect, test } from '../support/fixtures';
import { startFromPush } from '../support/push';

async function listNearbyWorkshopIds(driver) {
  const { items } = await driver.api.get(`/workshops?${new URLSearchParams(driver.position)}`);
  return items.map((workshop) => workshop.id);
}

async function openSearchResult(page, name) {
  await pressButton(page, 'Search');
  await fillField(page, 'Search', name);
  await page.getByRole('button', { name }).click();
}

test('a reviewer verifies each document, approves and lands on the next case', async ({
  createAccount,
  openApp,
}) => {
  const options = buildApplicantOptions();
  const nextOptions = buildApplicantOptions();
  const workshop = await createAccount('workshop', options);
  await createAccount('workshop', nextOptions);
  const page = await openApp(await createAccount('reviewer'));
  await openSearchResult(page, options.workshopName);
  for (const checkedCount of [1, 2, 3, 4]) {
    await pressButton(page, 'Verify');
    await expect(getVisibleText(page, `${checkedCount} of 4 checked`)).toBeVisible();
  }

  await pressButton(page, 'Approve');

  await expect(page.getByRole('heading', { name: options.workshopName })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Reject' })).toBeVisible();
  expect(await listNearbyWorkshopIds(await createAccount('driver'))).toEqual([workshop.workshopId]);
});

test('an open case shows the decision of another reviewer at once', async ({
  createAccount,
  openApp,
}) => {
  const { applicationId } = await createAccount('workshop', buildApplicantOptions());
  const page = await openApp(await createAccount('reviewer'), startFromPush({ applicationId }));
  await expect(page.getByRole('button', { name: 'Verify' })).toBeVisible();

  await rejectApplication(await createAccount('reviewer', { name: 'Aylin Demir' }), applicationId);

  await expect(getVisibleText(page, 'Aylin Demir')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Approve' })).toBeHidden();
});

test('a workshop is off the map from its suspension until its reinstatement', async ({
  createAccount,
  openApp,
}) => {
  const options = buildApplicantOptions({ status: 'approved' });
  const workshop = await createAccount('workshop', options);
  const driver = await createAccount('driver');
  const page = await openApp(await createAccount('reviewer'));
  await openTab(page, 'Workshops');
  await openSearchResult(page, options.workshopName);

  await pressButton(page, 'Suspend');
  await fillField(page, 'Reason for the workshop', 'Drivers were asked for cash.');
  await pressButton(page, 'Suspend');
  await expect(getVisibleText(page, 'Workshop suspended')).toBeVisible();
  expect(await listNearbyWorkshopIds(driver)).toEqual([]);

  await pressButton(page, 'Reinstate');
  await pressButton(page.getByRole('dialog'), 'Reinstate');
  await expect(getVisibleText(page, 'Workshop reinstated')).toBeVisible();
  expect(await listNearbyWorkshopIds(driver)).toEqual([workshop.workshopId]);
});

test('the next "Verify" is in view on a small phone', async ({ createAccount, openApp }) => {
  const { applicationId } = await createAccount('workshop', buildApplicantOptions());
  const page = await openApp(await createAccount('reviewer'), startFromPush({ applicationId }));
  await page.setViewportSize({ width: 320, height: 568 });

  await pressButton(page, 'Verify');

  await getVisibleText(page, '1 of 4 checked').waitFor();
  await expect(page.getByRole('button', { name: 'Verify' })).toBeInViewport({ ratio: 1 });
});
