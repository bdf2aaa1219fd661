import { buildUniqueEmail, readSignInEmail } from '../support/accounts';
import {
  fillField,
  getVisibleText,
  pressButton,
  pressRow,
  stallRequests,
} from '../support/actions';
import { anonymousApi } from '../support/api';
import { addCertificate, fillAddress, fillCertificate, selectService } from '../support/applicant';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { acceptOffer, createEmergency } from '../support/jobs';
import { chooseFile, PHOTO_PATH } from '../support/media';
import { startFromPush } from '../support/push';

const HOUR_SECONDS = 3_600;

async function signUpAsWorkshop(page) {
  const email = buildUniqueEmail();
  await pressRow(page, 'Create an account');
  await page.getByRole('radio', { name: 'Workshop' }).click();
  await fillField(page, 'Your name', 'Jens Lindner');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Continue');
  await getVisibleText(page, 'Check your email').waitFor();
  await fillField(page, 'Code', (await readSignInEmail(email)).code);
  await pressButton(page, 'Sign in');
}

async function fillStepsBeforeDocuments(page, t) {
  await pressButton(page, 'Start application');
  await fillField(page, 'Business name', 'Autohaus Lindner');
  await pressButton(page, 'Continue');
  await fillAddress(page, t);
  await pressButton(page, 'Continue');
  await selectService(page, t, 'tyres');
  await pressButton(page, 'Continue');
}

/** Opens the reviewer's app from the push about the latest submission. */
async function openLatestCase(openApp, reviewer) {
  const { items } = await reviewer.api.get('/notifications');
  return openApp(reviewer, startFromPush({ applicationId: items[0].applicationId }));
}

async function rejectInsurance(reviewerPage) {
  await pressButton(reviewerPage, 'Verify');
  await getVisibleText(reviewerPage, '1 of 3 checked').waitFor();
  await pressButton(reviewerPage, 'Problem');
  await reviewerPage.getByRole('radio', { name: 'Expired' }).click();
  await pressButton(reviewerPage, 'Mark problem');
  await getVisibleText(reviewerPage, '2 of 3 checked').waitFor();
  await pressButton(reviewerPage, 'Verify');
  await getVisibleText(reviewerPage, '3 of 3 checked').waitFor();
  await pressButton(reviewerPage, 'Reject');
  await pressButton(reviewerPage.getByRole('dialog'), 'Reject');
}

async function completeEmergency(page, t, driver) {
  const job = await createEmergency(driver);
  await pressButton(page, 'Send offer');
  await fillField(page, 'Labour', '100');
  await pressButton(page, 'Send offer €100.00');
  await getVisibleText(page, 'Replace offer').waitFor();
  await acceptOffer(driver, (await driver.api.get(`/jobs/${job.id}`)).offers[0]);
  for (const label of ['Start driving', 'Arrived', 'Complete job', t('media.add.photo')]) {
    await pressButton(page, label);
  }
  await chooseFile(page, t, PHOTO_PATH);
  await pressButton(page, 'Mark done');
  await getVisibleText(page, 'Waiting for the driver to confirm').waitFor();
  return driver.api.post(`/jobs/${job.id}/confirm-completion`);
}

test('a new workshop is rejected, resubmits, is approved and gets its first payment', async ({
  createAccount,
  openApp,
  advanceClock,
  t,
}) => {
  test.slow();
  const page = await openApp(null);
  const reviewer = await createAccount('reviewer');

  await test.step('the workshop signs up and applies', async () => {
    await signUpAsWorkshop(page);
    await fillStepsBeforeDocuments(page, t);
    for (const kind of ['business_registration', 'liability_insurance', 'qualification']) {
      await addCertificate(page, t, kind);
    }
    await pressButton(page, 'Continue');
    await pressButton(page, 'Send for review');
    await expect(getVisibleText(page, 'We are checking your documents')).toBeVisible();
  });

  await test.step('the reviewer rejects the insurance', async () => {
    const reviewerPage = await openLatestCase(openApp, reviewer);
    await rejectInsurance(reviewerPage);
    await expect(getVisibleText(page, 'One document needs replacing')).toBeVisible();
    await reviewerPage.close();
  });

  await test.step('the workshop replaces it', async () => {
    await pressButton(page, 'Replace document');
    await fillCertificate(page, t, 'liability_insurance');
    await pressButton(page, 'Save');
    await pressButton(page, 'Submit again');
    await expect(getVisibleText(page, 'We are checking your documents')).toBeVisible();
  });

  await test.step('the reviewer checks only that document and approves', async () => {
    const reviewerPage = await openLatestCase(openApp, reviewer);
    await pressButton(reviewerPage, 'Verify');
    await pressButton(reviewerPage, 'Approve');
    await expect(getVisibleText(page, 'No open requests')).toBeVisible();
    await reviewerPage.close();
  });

  await test.step('the first job releases its payment', async () => {
    const { lat, lng } = await reviewer.api.get('/postcodes/12045');
    const job = await completeEmergency(page, t, await createAccount('driver', { lat, lng }));
    await advanceClock(1);
    const payments = await anonymousApi.get(`/dev/payments?jobId=${job.id}`);
    expect(payments.items).toMatchObject([{ releasedCents: 10_000 }]);
  });
});

test('a draft and its upload survive a restart after their signed URLs expired', async ({
  createAccount,
  openApp,
  advanceClock,
  t,
}) => {
  const page = await openApp(await createAccount('workshop', { hasWorkshop: false }));
  await fillStepsBeforeDocuments(page, t);
  await addCertificate(page, t, 'business_registration');
  await getVisibleText(page, '2 documents are still needed.').waitFor();
  await advanceClock(2 * HOUR_SECONDS);

  await page.reload();
  await pressButton(page, 'Continue application');

  const thumbnail = page.getByRole('button', { name: 'certificate.pdf' }).locator('img');
  await expect(await page.request.get(await thumbnail.getAttribute('src'))).toBeOK();
  await pressButton(page, 'Back');
  await expect(page.getByRole('checkbox', { name: 'Tyres' })).toBeChecked();
});

test('an approved workshop gets its tabs while the server is unreachable', async ({
  createAccount,
  openApp,
}) => {
  const page = await openApp(await createAccount('workshop'));
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('isOwner'));
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Payouts' })).toBeVisible();
});

test('a workshop link opens while the membership is loading', async ({
  createAccount,
  openApp,
}) => {
  const owner = await createAccount('workshop', { description: 'Two vans on the road.' });

  const page = await openApp(owner, {
    path: `/workshop/${owner.workshopId}`,
    beforeLoad: (newPage) => stallRequests(newPage, '/me/workshop'),
  });

  await expect(getVisibleText(page, 'Two vans on the road.')).toBeVisible();
});
