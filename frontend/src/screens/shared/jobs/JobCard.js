import JobListCard from '../../../components/job/JobListCard';
import JobStatusBadge from '../../../components/job/JobStatusBadge';
import { Badge } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDayAndTime } from '../../../utils/dateFormat';
import { getVehicleName } from '../../../utils/jobLabels';
import { joinDetails } from '../../../utils/text';

export default function JobCard({ job, hasWorkshopName, colleagueName, onPress }) {
  const { t } = useTranslation();
  const hasAppointment = job.type === 'service' && job.appointmentAt;
  const time = formatDayAndTime(hasAppointment ? job.appointmentAt : job.createdAt);

  return (
    <JobListCard
      job={job}
      totalCents={job.totalCents}
      details={joinDetails(getVehicleName(job.vehicle), time)}
      workshop={hasWorkshopName ? job.workshop : null}
      onPress={onPress}
    >
      <JobStatusBadge status={job.status} />
      {colleagueName && <Badge tone="neutral" icon="build" label={colleagueName} />}
      {job.openOfferCount > 0 && (
        <Badge
          tone="success"
          icon="pricetag"
          label={t('offers.count', { count: job.openOfferCount })}
        />
      )}
      {job.unreadMessageCount > 0 && (
        <Badge
          tone="brand"
          icon="chatbubble"
          label={t('myJobs.unreadCount', { count: job.unreadMessageCount })}
        />
      )}
    </JobListCard>
  );
}
