import { fillField, getVisibleText, openTab, pressButton } from '../support/actions';
import {
  createDispute,
  DECISION_REASON,
  DRIVER_STATEMENT,
  emptyDisputeQueue,
} from '../support/disputes';
import { expect, test } from '../support/fixtures';
import { createJobWithStatus } from '../support/jobs';
import { startFromPush } from '../support/push';

const DECISIONS = [
  { outcome: 'Release to the workshop', expectedPayout: /Released\s*€100\.00/ },
  { outcome: 'Refund the driver in full', expectedPayout: /€100\.00 refunded\s*€0\.00/ },
  { outcome: 'Refund part', refund: '30,50', expectedPayout: /€30\.50 refunded\s*€69\.50/ },
];

test("a dispute keeps the payment held and reaches the reviewer's queue", async ({
  createAccount,
  openApp,
}) => {
  const driver = await createAccount('driver');
  const workshop = await createAccount('workshop');
  const reviewer = await createAccount('reviewer');
  await emptyDisputeQueue(reviewer);
  const job = await createJobWithStatus(driver, workshop, 'completed_pending');
  const reviewerPage = await openApp(reviewer);
  await openTab(reviewerPage, 'Disputes');
  const driverPage = await openApp(driver, startFromPush({ jobId: job.id }));
  await pressButton(driverPage, 'Open dispute');
  await driverPage.getByRole('radio', { name: 'Problem not fixed' }).click();
  await fillField(driverPage, 'What happened?', DRIVER_STATEMENT);

  await pressButton(driverPage, 'Open dispute');

  await expect(getVisibleText(reviewerPage, 'Problem not fixed')).toBeVisible();
  expect(await driver.api.get(`/jobs/${job.id}`)).toMatchObject({
    status: 'disputed',
    payment: { status: 'held' },
  });
});

for (const { outcome, refund, expectedPayout } of DECISIONS) {
  test(`the decision "${outcome}" reaches the workshop's payouts`, async ({
    createAccount,
    openApp,
  }) => {
    const workshop = await createAccount('workshop');
    const { jobId } = await createDispute(await createAccount('driver'), workshop);
    const workshopPage = await openApp(workshop);
    await openTab(workshopPage, 'Payouts');
    const reviewerPage = await openApp(await createAccount('reviewer'), startFromPush({ jobId }));
    await reviewerPage.getByRole('radio', { name: outcome }).click();
    if (refund) await fillField(reviewerPage, 'Refund', refund);
    await pressButton(reviewerPage, 'Settle dispute');
    await fillField(reviewerPage, 'Reason for the decision', DECISION_REASON);

    await pressButton(reviewerPage, 'Settle dispute');

    await expect(workshopPage.getByRole('button', { name: expectedPayout })).toBeVisible();
  });
}
