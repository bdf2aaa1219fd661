import JobListCard from '../../../components/job/JobListCard';
import PaymentBadge from '../../../components/job/PaymentBadge';
import { Badge } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatShortDate, formatTimeAgo } from '../../../utils/dateFormat';
import { getDisputeReasonLabel } from '../../../utils/disputeLabels';
import { joinDetails } from '../../../utils/text';

const PAYMENT_STATUSES = {
  release: 'released',
  refund_full: 'refunded',
  refund_partial: 'partially_refunded',
};

export default function DisputeCard({ dispute, onPress }) {
  const { t } = useTranslation();
  const isAnswered = dispute.workshopStatement !== null;
  const timeAgo = formatTimeAgo(dispute.resolvedAt ?? dispute.openedAt);

  return (
    <JobListCard
      job={dispute.job}
      totalCents={dispute.totalCents}
      details={joinDetails(getDisputeReasonLabel(dispute.reason), timeAgo)}
      workshop={dispute.job.workshop}
      onPress={onPress}
    >
      {dispute.outcome ? (
        <PaymentBadge
          status={PAYMENT_STATUSES[dispute.outcome]}
          refundedCents={dispute.refundCents}
        />
      ) : (
        <Badge
          tone={isAnswered ? 'primary' : 'warning'}
          label={isAnswered ? t('disputeQueue.answered') : t('disputeQueue.unanswered')}
        />
      )}
      {dispute.autoRefundAt !== null && (
        <Badge
          tone="error"
          icon="time"
          label={t('disputeQueue.decideBy', { date: formatShortDate(dispute.autoRefundAt) })}
        />
      )}
    </JobListCard>
  );
}
