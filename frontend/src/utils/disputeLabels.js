import { translateKey } from '../i18n';
import { formatCents } from './numberFormat';

/** The reasons that a driver can choose in each job status. */
export const DISPUTE_REASONS = {
  en_route: ['late_cancellation', 'no_show', 'other'],
  in_progress: ['late_cancellation', 'no_show', 'extra_charge', 'damage', 'other'],
  completed_pending: ['work_incomplete', 'not_fixed', 'extra_charge', 'damage', 'other'],
};

const PRESET_REASONS = ['stalled', ...Object.values(DISPUTE_REASONS).flat()];

/** The API also takes a reason in the driver's own words, which is shown as it is. */
export function getDisputeReasonLabel(reason) {
  return PRESET_REASONS.includes(reason) ? translateKey(`disputes.reasons.${reason}`) : reason;
}

/** "Driver gets €60.00 back. Workshop receives €180.00." */
export function formatSettlement(totalCents, refundCents) {
  return translateKey('disputes.settlement', {
    refund: formatCents(refundCents),
    release: formatCents(totalCents - refundCents),
  });
}
