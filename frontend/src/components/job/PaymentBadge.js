import { useTranslation } from '../../i18n';
import { formatCents } from '../../utils/numberFormat';
import { Badge } from '../ui';

const PAYMENT_BADGES = {
  held: { tone: 'primary', icon: 'lock-closed' },
  released: { tone: 'success', icon: 'checkmark' },
  refunded: { tone: 'neutral', icon: 'arrow-undo' },
  partially_refunded: { tone: 'warning', icon: 'arrow-undo' },
};

export default function PaymentBadge({ status, refundedCents }) {
  const { t } = useTranslation();
  const label = t(`job.paymentStatuses.${status}`, { amount: formatCents(refundedCents) });
  return <Badge {...PAYMENT_BADGES[status]} label={label} />;
}
