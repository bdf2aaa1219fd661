import { PlaceholderScreen } from '../../../components/ui';
import { useJob } from '../../../hooks/jobHooks';
import { useMembership } from '../../../hooks/membershipHooks';
import { useStatusAnnouncement } from '../../../hooks/useStatusAnnouncement';
import { useTranslation } from '../../../i18n';
import { useCurrentUser } from '../../../stores/loginStore';
import ApplicationStatusScreen from '../application/ApplicationStatusScreen';
import BookedJob from './booked/BookedJob';
import { isDriving } from './driving/isDriving';
import OnTheWay from './driving/OnTheWay';
import RequestDetail from './request/RequestDetail';

/** A job in whatever status it has. With `isDetailView`, a drive shows its details, not its map. */
export default function JobScreen({ navigation, route }) {
  const { jobId, isDetailView = false } = route.params;
  const { t } = useTranslation();
  const user = useCurrentUser();
  const membership = useMembership().data;
  const query = useJob(jobId);
  const job = query.data;
  // A lost request has the status "booked", which would be announced as if it were won.
  const announcedJob = job?.isLost ? undefined : job;
  // After the drive, the screen below the detail view shows the same details.
  useStatusAnnouncement(announcedJob, isDetailView ? navigation.goBack : undefined);

  // The job stays cached after a mechanic's removal, although the server no longer returns it.
  if (membership?.member === null) return <ApplicationStatusScreen />;
  if (!job) return <PlaceholderScreen title={t('workshopJobs.job.title')} query={query} />;
  // A notification can swap `jobId` in place, and typed input must not carry over to another job.
  if (!job.workshop) return <RequestDetail key={jobId} job={job} onRefresh={query.refetch} />;
  if (isDriving(job, user) && !isDetailView) return <OnTheWay key={jobId} job={job} />;
  return <BookedJob key={jobId} job={job} onRefresh={query.refetch} />;
}
