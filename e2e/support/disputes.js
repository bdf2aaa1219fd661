import { createJobWithStatus } from './jobs';

export const DRIVER_STATEMENT = 'A new battery was in the offer, but the old one is still in.';
export const WORKSHOP_STATEMENT = 'The battery tested fine, so we only changed the terminal.';
export const DECISION_REASON = 'The photos show the old battery, so its price is not due.';

/** Returns an open dispute about a job that `workshop` has marked done. */
export async function createDispute(driver, workshop, offerOverrides) {
  const job = await createJobWithStatus(driver, workshop, 'completed_pending', offerOverrides);
  return driver.api.post(`/jobs/${job.id}/dispute`, {
    reason: 'work_incomplete',
    driverStatement: DRIVER_STATEMENT,
  });
}

/** All reviewers share one queue, which earlier tests may have added to. */
export async function emptyDisputeQueue(reviewer) {
  const { items } = await reviewer.api.get('/disputes?limit=100');
  for (const { id } of items) {
    await reviewer.api.post(`/disputes/${id}/resolve`, {
      outcome: 'refund_full',
      reason: DECISION_REASON,
    });
  }
}
