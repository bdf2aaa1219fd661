import { useNavigation } from '@react-navigation/native';
import JobStatusBadge from '../../../components/job/JobStatusBadge';
import { ListCard, ListRow } from '../../../components/ui';
import { useJobs } from '../../../hooks/jobHooks';
import { useTranslation } from '../../../i18n';
import { formatDayAndTime } from '../../../utils/dateFormat';
import { getCategoryIcon, getJobTitle, getVehicleName } from '../../../utils/jobLabels';

/** An emergency comes first, then a job that waits for the driver, then the newest one. */
function findMostUrgentJob(jobs = []) {
  return (
    jobs.find((job) => job.type === 'emergency' && job.status !== 'disputed') ??
    jobs.find((job) => job.status === 'completed_pending' || job.openOfferCount > 0) ??
    jobs[0]
  );
}

function getSubtitle(t, job) {
  if (job.openOfferCount > 0) return t('offers.count', { count: job.openOfferCount });
  if (job.status === 'requested') return t('home.waitingForOffers');
  if (job.status === 'booked') return formatDayAndTime(job.appointmentAt);
  return getVehicleName(job.vehicle);
}

/** The way back to the most urgent active job. It renders nothing without one. */
export default function ActiveJobCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const job = findMostUrgentJob(useJobs('active').data);
  if (!job) return null;

  return (
    <ListCard>
      <ListRow
        icon={getCategoryIcon(job.category)}
        tone={job.type === 'emergency' ? 'error' : 'primary'}
        title={getJobTitle(job)}
        subtitle={getSubtitle(t, job)}
        right={<JobStatusBadge status={job.status} />}
        onPress={() => navigation.navigate('Job', { jobId: job.id })}
      />
    </ListCard>
  );
}
