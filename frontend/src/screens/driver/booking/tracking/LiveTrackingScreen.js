import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import TrackingMap from '../../../../components/job/TrackingMap';
import { BackButton, MapScreen, PlaceholderScreen } from '../../../../components/ui';
import { useJob } from '../../../../hooks/jobHooks';
import { useStatusAnnouncement } from '../../../../hooks/useStatusAnnouncement';
import { useTranslation } from '../../../../i18n';
import PingStatus from './PingStatus';
import TrackingActions from './TrackingActions';
import TrackingEta from './TrackingEta';
import TrackingSummary from './TrackingSummary';

const TRACKED_STATUSES = ['en_route', 'in_progress'];

/** Only the parts that show a ping subscribe to it, so a ping does not re-render this screen. */
export default function LiveTrackingScreen({ navigation, route }) {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const jobQuery = useJob(jobId);
  const job = jobQuery.data;
  const isTracked = TRACKED_STATUSES.includes(job?.status);
  const hasTrackingEnded = Boolean(job) && !isTracked && !jobQuery.isFetching;
  const openJob = useCallback(() => navigation.popTo('Job', { jobId }), [navigation, jobId]);

  useStatusAnnouncement(job);
  useFocusEffect(
    useCallback(() => {
      if (hasTrackingEnded) openJob();
    }, [hasTrackingEnded, openJob]),
  );

  if (!isTracked) return <PlaceholderScreen title={t('tracking.title')} query={jobQuery} />;
  return (
    <MapScreen
      map={<TrackingMap job={job} />}
      footer={<TrackingActions job={job} onOpenJob={openJob} />}
      controls={
        <>
          <BackButton isFloating />
          {job.status === 'en_route' && <PingStatus jobId={jobId} />}
        </>
      }
    >
      <TrackingEta job={job} />
      <TrackingSummary job={job} />
    </MapScreen>
  );
}
