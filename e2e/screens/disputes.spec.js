import { fillField, getVisibleText, openTab, pressButton } from '../support/actions';
import {
  createDispute,
  DECISION_REASON,
  DRIVER_STATEMENT,
  emptyDisputeQueue,
  WORKSHOP_STATEMENT,
} from '../support/disputes';
import { expect, test } from '../support/fixtures';
import { createJobWithStatus } from '../support/jobs';
import { LARGE_OFFER, LONG_WORKSHOP_NAME } from '../support/longValues';
import { startFromPush } from '../support/push';

test("driver's dispute", async ({ createAccount, openApp, captureScreen, t }) => {
  const driver = await createAccount('driver');
  const job = await createJobWithStatus(driver, await createAccount('workshop'), 'in_progress');
  const page = await openApp(driver, startFromPush({ jobId: job.id }));
  await pressButton(page, t('disputes.open'));
  await captureScreen(page, 'dispute-form');

  await pressButton(page, t('disputes.open'));
  await expect(getVisibleText(page, t('fieldErrors.required'))).toBeVisible();
  await captureScreen(page, 'dispute-form-invalid');

  await page.getByRole('radio', { name: t('disputes.reasons.other') }).click();
  await fillField(page, t('disputes.whatHappened'), DRIVER_STATEMENT);
  await pressButton(page, t('disputes.open'));
  await expect(getVisibleText(page, t('disputes.underReview'))).toBeVisible();
  await captureScreen(page, 'dispute-driver-open');

  await emptyDisputeQueue(await createAccount('reviewer'));
  await expect(getVisibleText(page, DECISION_REASON)).toBeVisible();
  await captureScreen(page, 'dispute-driver-settled');
});

test("workshop's statement", async ({ createAccount, openApp, captureScreen, t }) => {
  const workshop = await createAccount('workshop');
  await createDispute(await createAccount('driver'), workshop);
  const page = await openApp(workshop);
  await expect(getVisibleText(page, t('payouts.needsStatement'))).toBeVisible();
  await captureScreen(page, 'dispute-workshop-home');

  await getVisibleText(page, t('payouts.needsStatement')).click();
  await expect(getVisibleText(page, DRIVER_STATEMENT)).toBeVisible();
  await captureScreen(page, 'dispute-workshop-open');

  await pressButton(page, t('disputes.addStatement'));
  await fillField(page, t('disputes.whatHappened'), WORKSHOP_STATEMENT);
  await captureScreen(page, 'dispute-workshop-statement');
});

test("reviewer's queue and case", async ({ createAccount, openApp, captureScreen, t }) => {
  const reviewer = await createAccount('reviewer');
  await emptyDisputeQueue(reviewer);
  const page = await openApp(reviewer);
  await openTab(page, t('tabs.disputes'));
  await expect(getVisibleText(page, t('disputeQueue.emptyTitles.open'))).toBeVisible();
  await captureScreen(page, 'dispute-queue-empty');

  const deletedDriver = await createAccount('driver');
  const longNameWorkshop = await createAccount('workshop', { workshopName: LONG_WORKSHOP_NAME });
  await createDispute(deletedDriver, longNameWorkshop, LARGE_OFFER);
  await deletedDriver.api.post('/me/deletion-request');
  const workshop = await createAccount('workshop');
  const { jobId } = await createDispute(await createAccount('driver'), workshop);
  await workshop.api.post(`/jobs/${jobId}/dispute/statement`, { statement: WORKSHOP_STATEMENT });
  await expect(getVisibleText(page, t('disputeQueue.answered'))).toBeVisible();
  await captureScreen(page, 'dispute-queue');

  await pressButton(page, new RegExp(t('disputeQueue.unanswered')));
  await expect(getVisibleText(page, t('disputeCase.deletionTitle'))).toBeVisible();
  await captureScreen(page, 'dispute-case-notices');

  await pressButton(page, new RegExp(t('disputeCase.evidence')));
  await captureScreen(page, 'dispute-case-evidence');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));
  await pressButton(page, new RegExp(t('disputeQueue.answered')));
  await page.getByRole('radio', { name: t('disputeCase.outcomes.refund_partial') }).click();
  await fillField(page, t('disputeCase.refund'), '40');
  await captureScreen(page, 'dispute-case');

  await pressButton(page, t('disputeCase.settle'));
  await fillField(page, t('disputes.decisionReason'), DECISION_REASON);
  await captureScreen(page, 'dispute-case-sheet');

  await pressButton(page, t('disputeCase.settle'));
  await openTab(page, t('disputeQueue.statuses.resolved'));
  const settledCase = page.getByRole('button', { name: /40[.,]00/ }).first();
  await expect(settledCase).toBeVisible();
  await captureScreen(page, 'dispute-queue-settled');

  await settledCase.click();
  await captureScreen(page, 'dispute-case-settled');
});
