import { failRequests, getVisibleText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createJobWithStatus } from '../support/jobs';
import { bookAppointment, openJobRow } from '../support/workshopJobs';

const DISPUTE = { reason: 'not_fixed', driverStatement: 'It failed again the next morning.' };
const PARTIAL_REFUND = { outcome: 'refund_partial', refundCents: 3000, reason: 'Partly fixed.' };

test('payouts in every state', async ({ createAccount, openApp, captureScreen, t }) => {
  const [driver, workshop, reviewer] = await Promise.all(
    ['driver', 'workshop', 'reviewer'].map((role) => createAccount(role)),
  );

  async function createDispute() {
    const job = await createJobWithStatus(driver, workshop, 'completed_pending');
    return driver.api.post(`/jobs/${job.id}/dispute`, DISPUTE);
  }

  await reviewer.api.post(`/disputes/${(await createDispute()).id}/resolve`, PARTIAL_REFUND);
  await createJobWithStatus(driver, workshop, 'completed', { partsCents: 1228567 });
  await createDispute();
  await bookAppointment(driver, workshop, { days: 2, category: 'inspection', partsCents: 22900 });
  const page = await openApp(workshop);
  await openTab(page, t('tabs.payouts'));
  await expect(getVisibleText(page, t('payouts.needsStatement'))).toBeVisible();
  await captureScreen(page, 'payouts-list');

  await openJobRow(page, t('payouts.needsStatement'));
  await expect(getVisibleText(page, DISPUTE.driverStatement)).toBeVisible();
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
