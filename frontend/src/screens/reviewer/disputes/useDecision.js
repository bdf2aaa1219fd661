import { useWatch } from 'react-hook-form';
import { parseCents } from '../../../utils/numberInput';

/** @returns {{ value: number } | { error: string }} */
export function parsePartialRefund(text, totalCents) {
  const refund = parseCents(text);
  const isOutOfRange = refund.value === 0 || refund.value >= totalCents;
  return isOutOfRange ? { error: 'invalid_partial_refund' } : refund;
}

/** Returns the form's `{ outcome, refundCents }`, or null while it is incomplete. */
export function useDecision(control, totalCents) {
  const { outcome, refund } = useWatch({ control });
  const refundCents = {
    release: 0,
    refund_full: totalCents,
    refund_partial: parsePartialRefund(refund, totalCents).value,
  }[outcome];
  return refundCents === undefined ? null : { outcome, refundCents };
}
