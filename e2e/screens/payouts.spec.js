import { failRequests, getVisibleText, openTab, pressButton, pressRow } from '../support/actions';
import { createDispute, DRIVER_STATEMENT } from '../support/disputes';
import { expect, test } from '../support/fixtures';
import { createJobWithStatus } from '../support/jobs';
import { LARGE_OFFER } from '../support/longValues';
import { bookAppointment } from '../support/workshopJobs';

const PARTIAL_REFUND = { outcome: 'refund_partial', refundCents: 3000, reason: 'Partly fixed.' };

test('payouts in every state', async ({ createAccount, openApp, captureScreen, t }) => {
  const [driver, workshop, reviewer] = await Promise.all(
    ['driver', 'workshop', 'reviewer'].map((role) => createAccount(role)),
  );

  const dispute = await createDispute(driver, workshop);
  await reviewer.api.post(`/disputes/${dispute.id}/resolve`, PARTIAL_REFUND);
  await createJobWithStatus(driver, workshop, 'completed', LARGE_OFFER);
  await createDispute(driver, workshop);
  await bookAppointment(driver, workshop, { days: 2, category: 'inspection', partsCents: 22900 });
  const page = await openApp(workshop);
  await openTab(page, t('tabs.payouts'));
  await expect(getVisibleText(page, t('payouts.needsStatement'))).toBeVisible();
  await captureScreen(page, 'payouts-list');

  await pressRow(page, t('payouts.needsStatement'));
  await expect(getVisibleText(page, DRIVER_STATEMENT)).toBeVisible();
  await captureScreen(page, 'workshop-job-disputed');
});

test('payouts without rows', async ({ createAccount, openApp, captureScreen, t }) => {
  const page = await openApp(await createAccount('workshop'));
  await failRequests(page, '/payouts{,/totals}');
  await openTab(page, t('tabs.payouts'));
  await expect(getVisibleText(page, t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'payouts-error');

  await page.unrouteAll();
  await pressButton(page, t('common.retry'));
  await expect(getVisibleText(page, t('payouts.emptyTitles.all'))).toBeVisible();
  await captureScreen(page, 'payouts-empty');
});
