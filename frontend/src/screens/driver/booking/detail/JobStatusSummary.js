import StatusCard from '../../../../components/job/StatusCard';
import { Notice } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { formatDayAndTime, formatTime } from '../../../../utils/dateFormat';
import { formatCents } from '../../../../utils/numberFormat';
import { getMechanicFirstName } from '../mechanicName';

function describeBooking({ type, workshop, appointmentAt, allowedActions }, t) {
  if (type === 'service') {
    const message = `${workshop.address}\n${workshop.postcode} ${workshop.city}`;
    return { icon: 'calendar', title: formatDayAndTime(appointmentAt), message };
  }
  const time = formatTime(appointmentAt);
  if (allowedActions.includes('repeat')) {
    const message = t('job.overdueMessage', { time });
    return { icon: 'time', tone: 'warning', title: t('job.overdueTitle'), message };
  }
  return {
    icon: 'checkmark-circle',
    title: t('job.bookedTitle', { time }),
    message: t('job.bookedMessage'),
  };
}

function describeCancellation({ cancelledBy, payment }, t) {
  return {
    icon: 'close-circle',
    tone: 'neutral',
    title: t(`job.cancelledBy.${cancelledBy}`),
    message: payment
      ? t('job.refundMessage', { amount: formatCents(payment.amountCents) })
      : t('payment.nothingCharged'),
  };
}

// `completed_pending` has no entry, because its completion card leads the screen.
const STATUS_DESCRIBERS = {
  booked: describeBooking,
  en_route: (job, t) => ({
    icon: 'navigate',
    title: t('tracking.onTheWay', { name: getMechanicFirstName(job) }),
    message: t('job.enRouteMessage'),
  }),
  in_progress: (job, t) => ({
    icon: 'construct',
    title: t('job.inProgressTitle', { name: getMechanicFirstName(job) }),
    message: t('job.inProgressMessage'),
  }),
  completed: (job, t) => ({
    icon: 'checkmark-circle',
    tone: 'success',
    title: t('job.completedTitle'),
    message: t('job.completedMessage', { amount: formatCents(job.payment.releasedCents) }),
  }),
  cancelled: describeCancellation,
  expired: (_job, t) => ({
    icon: 'hourglass',
    tone: 'neutral',
    title: t('job.expiredTitle'),
    message: t('job.expiredMessage'),
  }),
};

/** Says where the job stands. A dispute's section does that for a disputed job. */
export default function JobStatusSummary({ job }) {
  const { t } = useTranslation();
  const describeStatus = STATUS_DESCRIBERS[job.status];

  if (!describeStatus || job.disputedAt) return null;
  return (
    <StatusCard {...describeStatus(job, t)}>
      {Boolean(job.cancelReason) && (
        <Notice tone="neutral" icon="chatbox-ellipses" message={job.cancelReason} />
      )}
    </StatusCard>
  );
}
