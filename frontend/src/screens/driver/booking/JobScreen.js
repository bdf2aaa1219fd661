import { PlaceholderScreen } from '../../../components/ui';
import { useJob, useRefetchAtDeadline } from '../../../hooks/jobHooks';
import { useStatusAnnouncement } from '../../../hooks/useStatusAnnouncement';
import { useTranslation } from '../../../i18n';
import OffersWaiting from '../requests/OffersWaiting';
import JobDetail from './detail/JobDetail';

/** Returns when the driver's allowed actions next change by themselves, if they do. */
function getActionDeadline(job) {
  const awaitsDeparture = job.status === 'booked' && job.type === 'emergency';
  return awaitsDeparture ? job.appointmentAt : job.autoConfirmAt;
}

/** The driver's view of a job: its offers while it is a request, and its detail afterwards. */
export default function JobScreen({ navigation, route }) {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const jobQuery = useJob(jobId);
  const job = jobQuery.data;

  useRefetchAtDeadline(jobQuery, job && getActionDeadline(job));
  useStatusAnnouncement(job, () => {
    if (job.status === 'en_route') navigation.navigate('LiveTracking', { jobId });
  });

  if (!job) return <PlaceholderScreen title={t('job.title')} query={jobQuery} />;
  const JobView = job.status === 'requested' ? OffersWaiting : JobDetail;
  return <JobView key={jobId} job={job} onRefresh={jobQuery.refetch} />;
}
