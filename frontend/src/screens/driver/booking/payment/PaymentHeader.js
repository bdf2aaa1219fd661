import { ScreenHeader } from '../../../../components/ui';
import { useServerTimeMs } from '../../../../hooks/useServerTimeMs';
import { useTranslation } from '../../../../i18n';
import { formatRemainingTime } from '../../../../utils/remainingTime';

const CLOCK_INTERVAL_MS = 10_000;

/** The screen's title, with a countdown to the end of the offer. */
export default function PaymentHeader({ offer }) {
  const { t } = useTranslation();
  const duration = formatRemainingTime(offer.expiresAt, useServerTimeMs(CLOCK_INTERVAL_MS));
  return <ScreenHeader title={t('payment.title')} subtitle={t('payment.validFor', { duration })} />;
}
