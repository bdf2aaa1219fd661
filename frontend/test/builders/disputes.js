import { buildBookedJob, buildTimestamp } from './jobs';

export function buildDispute(overrides) {
  return {
    id: 'dispute-1',
    jobId: 'job-1',
    status: 'open',
    openedBy: 'driver',
    openedAt: buildTimestamp(-60),
    reason: 'work_incomplete',
    driverStatement: 'The rear pads were not changed.',
    workshopStatement: null,
    totalCents: 10000,
    resolvedAt: null,
    outcome: null,
    refundCents: null,
    autoRefundAt: null,
    decisionReason: null,
    isAutoRefunded: false,
    canAddStatement: false,
    messageCount: 2,
    ...overrides,
  };
}

export function buildResolvedDispute(overrides) {
  return buildDispute({
    status: 'resolved',
    resolvedAt: buildTimestamp(),
    outcome: 'refund_partial',
    refundCents: 3000,
    decisionReason: 'The photos show the old pads.',
    ...overrides,
  });
}

export function buildDisputedJob(overrides) {
  return buildBookedJob({ status: 'disputed', disputedAt: buildTimestamp(-60), ...overrides });
}
