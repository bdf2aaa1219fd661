import { StyleSheet } from 'react-native';
import ChatButton from '../../../../components/chat/ChatButton';
import CompletionCard from '../../../../components/job/CompletionCard';
import JobDisputeSection from '../../../../components/job/JobDisputeSection';
import JobPaymentRow from '../../../../components/job/JobPaymentRow';
import JobRequestCard from '../../../../components/job/JobRequestCard';
import JobStatusBadge from '../../../../components/job/JobStatusBadge';
import JobTimeline from '../../../../components/job/JobTimeline';
import JobReviewSection from '../../../../components/reviews/JobReviewSection';
import { ListCard, Screen } from '../../../../components/ui';
import { spacing } from '../../../../theme/tokens';
import { formatDay } from '../../../../utils/dateFormat';
import { getJobTitle, getVehicleName } from '../../../../utils/jobLabels';
import { joinDetails } from '../../../../utils/text';
import BookedWorkshopRow from '../BookedWorkshopRow';
import JobActions from './JobActions';
import JobStatusSummary from './JobStatusSummary';

/** The driver's view of a job in any status after `requested`. */
export default function JobDetail({ job, onRefresh }) {
  return (
    <Screen
      title={getJobTitle(job)}
      subtitle={joinDetails(
        getVehicleName(job.vehicle),
        formatDay(job.appointmentAt ?? job.createdAt),
      )}
      headerRight={<JobStatusBadge status={job.status} />}
      footer={job.allowedActions.length > 0 && <JobActions job={job} />}
      onRefresh={onRefresh}
    >
      <JobStatusSummary job={job} />
      <JobDisputeSection job={job} />
      <JobReviewSection job={job} />
      <CompletionCard job={job} />
      <JobTimeline job={job} />
      {job.workshop && (
        <ListCard>
          <BookedWorkshopRow job={job} style={styles.workshop}>
            <ChatButton isIcon jobId={job.id} workshopId={job.workshop.id} />
          </BookedWorkshopRow>
          <JobPaymentRow job={job} />
        </ListCard>
      )}
      <JobRequestCard job={job} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  workshop: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
