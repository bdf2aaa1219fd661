import StatusCard from '../../../../components/job/StatusCard';
import { AppText } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { useCurrentUser } from '../../../../stores/loginStore';
import { formatDayAndTime } from '../../../../utils/dateFormat';
import { formatDeadline } from '../../../../utils/dateLabels';
import { getDisplayName } from '../../../../utils/names';
import { formatCents } from '../../../../utils/numberFormat';

const STEP_TILES = {
  departure: { icon: 'flash' },
  appointment: { icon: 'calendar' },
  en_route: { icon: 'navigate' },
  colleague_en_route: { icon: 'navigate' },
  in_progress: { icon: 'construct' },
  colleague_in_progress: { icon: 'construct' },
  completed_pending: { icon: 'hourglass', tone: 'warning' },
  completed: { icon: 'checkmark-circle', tone: 'success' },
  cancelled_by_driver: { icon: 'close-circle', tone: 'neutral' },
  cancelled_by_workshop: { icon: 'close-circle', tone: 'neutral' },
  cancelled_by_system: { icon: 'close-circle', tone: 'neutral' },
};

function getStep({ type, status, mechanicId, cancelledBy }, userId) {
  switch (status) {
    case 'booked':
      return type === 'emergency' ? 'departure' : 'appointment';
    case 'en_route':
    case 'in_progress':
      return mechanicId === userId ? status : `colleague_${status}`;
    case 'cancelled':
      return `cancelled_by_${cancelledBy}`;
    default:
      return status;
  }
}

/** Where an undisputed job stands, and what happens to its money. */
export default function NextStepCard({ job }) {
  const { t } = useTranslation();
  const step = getStep(job, useCurrentUser()?.id);
  const params = {
    amount: formatCents(job.payment.amountCents),
    appointment: formatDayAndTime(job.appointmentAt),
    time: formatDeadline(job.autoConfirmAt ?? job.appointmentAt),
    name: getDisplayName(job.mechanicName),
  };

  return (
    <StatusCard
      {...STEP_TILES[step]}
      title={t(`workshopJobs.stepTitles.${step}`, params)}
      message={t(`workshopJobs.stepMessages.${step}`, params)}
    >
      {Boolean(job.cancelReason) && (
        <AppText>{t('common.quoted', { text: job.cancelReason })}</AppText>
      )}
    </StatusCard>
  );
}
