import {
  failRequests,
  fillField,
  getVisibleText,
  openTab,
  pressButton,
  stallRequests,
} from '../support/actions';
import { buildApplicantOptions } from '../support/applicantOptions';
import {
  checkCertificates,
  rejectApplication,
  REJECTION,
  submitRenewal,
} from '../support/applications';
import { API_URL } from '../support/environment';
import { expect, test as baseTest } from '../support/fixtures';
import { LONG_WORKSHOP_NAME } from '../support/longValues';
import { startFromPush } from '../support/push';

const NEUKOELLN = { lat: 52.4838, lng: 13.4352 };

const test = baseTest.extend({
  reviewer: async ({ createAccount }, use) => use(await createAccount('reviewer')),
  createApplicant: ({ createAccount }, use) =>
    use((overrides) => createAccount('workshop', buildApplicantOptions(overrides))),
  /** Waits for `text`, scrolls to it and captures the screen. */
  captureText: ({ captureScreen }, use) =>
    use(async (page, text, name) => {
      await getVisibleText(page, text).scrollIntoViewIfNeeded();
      await captureScreen(page, name);
    }),
});

test('application queue and workshop list', async ({
  reviewer,
  createApplicant,
  openApp,
  captureText,
  t,
}) => {
  await createApplicant({ submittedHoursAgo: 50 });
  const { workshopId } = await createApplicant({ status: 'approved' });
  await createApplicant({ workshopId, name: 'Emre Yılmaz', submittedHoursAgo: 21 });
  await createApplicant({ workshopName: LONG_WORKSHOP_NAME, submittedHoursAgo: 5 });
  await createApplicant({ workshopName: LONG_WORKSHOP_NAME, status: 'suspended' });
  await submitRenewal(await createApplicant({ status: 'rejected' }));
  const page = await openApp(reviewer);
  await captureText(page, t('reviewer.waitingDays', { days: 2 }), 'review-queue');

  await pressButton(page, t('reviewer.search'));
  await fillField(page, t('reviewer.search'), 'Zeppelin');
  await captureText(page, t('reviewer.noMatchesTitle'), 'review-queue-no-matches');

  await openTab(page, t('tabs.workshops'));
  await captureText(page, 'Weserstr.', 'review-workshops');
});

test('queue while loading, failed and empty', async ({ reviewer, openApp, captureText, t }) => {
  const page = await openApp(reviewer, {
    beforeLoad: (newPage) => stallRequests(newPage, '/applications*'),
  });
  await captureText(page, t('reviewer.applications'), 'review-queue-loading');

  await failRequests(page, '/applications*');
  await page.reload();
  await captureText(page, t('common.loadFailed'), 'review-queue-error');

  // Other tests keep the shared queue filled.
  const json = { items: [], nextCursor: null, counts: { initial: 0, change: 0, mechanic: 0 } };
  await page.route(`${API_URL}/applications*`, (route) => route.fulfill({ json }));
  await page.reload();
  await captureText(page, t('reviewer.queueEmptyTitle'), 'review-queue-empty');
});

test('case from the first verdict to the rejection', async ({
  reviewer,
  createApplicant,
  openApp,
  captureScreen,
  captureText,
  t,
}) => {
  const { applicationId } = await createApplicant({
    ...NEUKOELLN,
    phone: '+493023125042',
    description: 'Family workshop with two vans for roadside repairs.',
    services: ['brakes', 'tyres'],
    submittedHoursAgo: 49,
    hasNamedDocuments: true,
  });
  const page = await openApp(reviewer, startFromPush({ applicationId }));
  await expect(getVisibleText(page, t('reviewer.uncheckedCount', { count: 4 }))).toBeVisible();
  await captureScreen(page, 'review-case');

  await pressButton(page, t('reviewer.verify'));
  await expect(getVisibleText(page, t('reviewer.uncheckedCount', { count: 3 }))).toBeVisible();
  await captureScreen(page, 'review-case-next-document');

  await pressButton(page, t('verdicts.rejected'));
  await pressButton(page, t('reviewer.markProblem'));
  await captureText(page, t('fieldErrors.reason_required'), 'review-case-problem-invalid');

  await page.getByRole('radio', { name: t('rejectionReasons.expired') }).click();
  await fillField(page, t('reviewer.reasonLabel'), REJECTION.reason);
  await pressButton(page, t('reviewer.markProblem'));
  await expect(getVisibleText(page, t('reviewer.approvalBlocked'))).toBeVisible();
  await captureText(page, 'Family workshop', 'review-case-pin-and-applicant');

  await pressButton(page, t('reviewer.reject'));
  await captureText(page, t('reviewer.rejectMessage'), 'review-case-reject');
});

test('resubmitted case with a duplicate', async ({
  reviewer,
  createApplicant,
  openApp,
  captureText,
  t,
}) => {
  await createApplicant({ workshopName: LONG_WORKSHOP_NAME, status: 'suspended' });
  const workshop = await createApplicant(NEUKOELLN);
  await rejectApplication(reviewer, workshop.applicationId);
  const application = await submitRenewal(workshop, {
    name: LONG_WORKSHOP_NAME,
    lat: 52.55,
    lng: 13.35,
  });
  const page = await openApp(reviewer, startFromPush({ applicationId: application.id }));
  await captureText(page, t('reviewer.pinFar'), 'review-case-pin-far');
  await captureText(page, t('reviewer.decisions.certificate_rejected'), 'review-case-history');
  await captureText(page, t('reviewer.changesSinceSubmission'), 'review-case-changes');
  await captureText(page, t('reviewer.possibleDuplicate'), 'review-case-resubmitted');

  await getVisibleText(page, t('reviewer.openMap')).click();
  await captureText(page, t('reviewer.allServices'), 'review-case-map');
});

test('mechanic case until it is decided', async ({
  reviewer,
  createApplicant,
  openApp,
  captureText,
  t,
}) => {
  const { workshopId } = await createApplicant({ status: 'approved' });
  const { applicationId } = await createApplicant({ workshopId, name: 'Jonas Weber' });
  await checkCertificates(reviewer, applicationId);
  const page = await openApp(reviewer, startFromPush({ applicationId }));
  await getVisibleText(page, t('reviewer.mechanicNamed', { name: 'Jonas Weber' })).click();
  await captureText(page, t('reviewer.checkAgain'), 'review-case-approvable');

  await page.context().setOffline(true);
  await pressButton(page, t('reviewer.approve'));
  await captureText(page, t('errors.no_connection'), 'review-case-offline');

  await reviewer.api.post(`/applications/${applicationId}/approve`);
  await page.context().setOffline(false);
  await captureText(page, t('reviewer.decisions.application_approved'), 'review-case-decided');
});

test('workshop case through a suspension', async ({
  reviewer,
  createApplicant,
  openApp,
  captureText,
  t,
}) => {
  const { workshopId } = await createApplicant({ status: 'approved' });
  await createApplicant({ workshopId, name: 'Emre Yılmaz', status: 'approved' });
  await createApplicant({ workshopId, name: 'Marta Nowak' });
  const page = await openApp(reviewer, startFromPush({ workshopId }));
  await captureText(page, t('reviewer.actionLabels.suspend'), 'review-workshop');

  await pressButton(page, t('reviewer.actionLabels.suspend'));
  await fillField(page, t('reviewer.reasonLabel'), 'Two drivers were asked for cash on top.');
  await captureText(page, t('reviewer.actionTitles.suspend'), 'review-workshop-suspend');

  await pressButton(page, t('reviewer.actionLabels.suspend'));
  await captureText(page, t('reviewer.actionLabels.reinstate'), 'review-workshop-suspended');
  await captureText(page, t('reviewer.decisions.workshop_suspended'), 'review-workshop-log');
});

test('case with an unmoved pin', async ({ createAccount, openApp, captureScreen, t }) => {
  const reviewer = await createAccount('reviewer');
  const { lat, lng } = await reviewer.api.get('/postcodes/12045');
  const { applicationId } = await createAccount('workshop', buildApplicantOptions({ lat, lng }));
  const page = await openApp(reviewer, startFromPush({ applicationId }));
  await expect(getVisibleText(page, t('reviewer.pinUnmoved'))).toBeVisible();
  await captureScreen(page, 'review-case-pin-unmoved');
});
