import { useNavigation } from '@react-navigation/native';
import CompletionCard from '../../../../components/job/CompletionCard';
import JobDisputeSection from '../../../../components/job/JobDisputeSection';
import JobPaymentRow from '../../../../components/job/JobPaymentRow';
import JobStatusBadge from '../../../../components/job/JobStatusBadge';
import JobTimeline from '../../../../components/job/JobTimeline';
import JobReviewSection from '../../../../components/reviews/JobReviewSection';
import { Button, FooterNote, ListCard, Screen } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { formatDay } from '../../../../utils/dateFormat';
import { getJobTitle, getVehicleName } from '../../../../utils/jobLabels';
import { joinDetails } from '../../../../utils/text';
import DriverRequestCard from '../DriverRequestCard';
import ArrivedButton from '../driving/ArrivedButton';
import CancelJobButton from './CancelJobButton';
import JobLocationCard from './JobLocationCard';
import NextStepCard from './NextStepCard';
import StartJobActions from './StartJobActions';

const TRAVEL_STATUSES = ['booked', 'en_route'];

/** A job or appointment that this workshop has won, from booking to its end. */
export default function BookedJob({ job, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = (action) => job.allowedActions.includes(action);

  function renderFooter() {
    if (isAllowed('start_driving')) return <StartJobActions job={job} />;
    if (isAllowed('start_work')) return <ArrivedButton jobId={job.id} />;
    if (!isAllowed('mark_done')) return null;
    return (
      <>
        <FooterNote>{t('workshopJobs.complete.next')}</FooterNote>
        <Button
          label={t('workshopJobs.complete.title')}
          onPress={() => navigation.navigate('CompleteJob', { jobId: job.id })}
        />
      </>
    );
  }

  return (
    <Screen
      title={getJobTitle(job)}
      subtitle={joinDetails(getVehicleName(job.vehicle), formatDay(job.appointmentAt))}
      headerRight={<JobStatusBadge status={job.status} />}
      footer={renderFooter()}
      onRefresh={onRefresh}
    >
      {job.disputedAt ? <JobDisputeSection job={job} /> : <NextStepCard job={job} />}
      <JobReviewSection job={job} />
      <DriverRequestCard job={job} />
      {TRAVEL_STATUSES.includes(job.status) && <JobLocationCard job={job} />}
      <CompletionCard job={job} />
      <ListCard>
        <JobPaymentRow job={job} />
      </ListCard>
      <JobTimeline job={job} />
      {isAllowed('cancel') && <CancelJobButton job={job} />}
    </Screen>
  );
}
