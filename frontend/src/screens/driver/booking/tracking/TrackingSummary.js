import { Notice } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { formatCents } from '../../../../utils/numberFormat';
import BookedWorkshopRow from '../BookedWorkshopRow';
import TrackingProgress from './TrackingProgress';

/** The part of the tracking sheet that does not depend on the mechanic's position. */
export default function TrackingSummary({ job }) {
  const { t } = useTranslation();
  return (
    <>
      <TrackingProgress status={job.status} />
      <BookedWorkshopRow job={job} />
      <Notice
        tone="success"
        icon="lock-closed"
        title={t('tracking.heldTitle', { amount: formatCents(job.payment.amountCents) })}
        message={t('tracking.heldMessage')}
      />
    </>
  );
}
