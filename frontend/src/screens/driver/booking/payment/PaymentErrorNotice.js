import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { NO_CONNECTION } from '../../../../api/ApiError';
import { Notice } from '../../../../components/ui';
import { translateKey } from '../../../../i18n';
import { getErrorMessage } from '../../../../utils/errorMessages';

const EXPLAINED_DECLINE_REASONS = ['insufficient_funds', 'expired_card', 'incorrect_cvc'];
const ADVICE_KEYS = {
  card_declined: 'payment.declinedAdvice',
  payment_failed: 'payment.retryAdvice',
  payment_timeout: 'payment.retryAdvice',
  [NO_CONNECTION]: 'payment.offlineAdvice',
};

function getExplanation(error) {
  const reason = error.fields?.cardToken;
  const reasonKey = EXPLAINED_DECLINE_REASONS.includes(reason) && `fieldErrors.${reason}`;
  const keys = [reasonKey, ADVICE_KEYS[error.code]].filter(Boolean);
  return keys.map((key) => translateKey(key)).join(' ');
}

/** Says why a payment failed, what became of the money, and what to do next. */
export default function PaymentErrorNotice({ error }) {
  const title = getErrorMessage(error);
  const message = getExplanation(error);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title} ${message}`);
  }, [title, message]);

  return <Notice tone="error" title={title} message={message} />;
}
