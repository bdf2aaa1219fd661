import CompletionCard from '../../../components/job/CompletionCard';
import JobRequestCard from '../../../components/job/JobRequestCard';
import JobTimeline from '../../../components/job/JobTimeline';
import OfferSummary from '../../../components/job/OfferSummary';
import {
  Button,
  KeyValueRow,
  ListCard,
  PlaceholderScreen,
  Screen,
  Section,
} from '../../../components/ui';
import { useJob } from '../../../hooks/jobHooks';
import { useTranslation } from '../../../i18n';
import { getAcceptedOffer } from '../../../utils/acceptedOffer';
import { getJobTitle } from '../../../utils/jobLabels';
import { getDisplayName } from '../../../utils/names';

export default function DisputeEvidenceScreen({ navigation, route }) {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const jobQuery = useJob(jobId);
  const job = jobQuery.data;

  if (!job) return <PlaceholderScreen title={t('disputeCase.evidence')} query={jobQuery} />;

  const footer = (
    <Button
      icon="chatbubbles-outline"
      label={t('disputeCase.readChat')}
      onPress={() => navigation.navigate('Chat', { jobId, workshopId: job.workshop.id })}
    />
  );

  return (
    <Screen
      title={t('disputeCase.evidence')}
      subtitle={getJobTitle(job)}
      footer={footer}
      onRefresh={jobQuery.refetch}
    >
      <CompletionCard job={job} />
      <OfferSummary offer={getAcceptedOffer(job)} />
      <Section title={t('disputeCase.request')}>
        <JobRequestCard job={job} />
        <ListCard>
          <KeyValueRow label={t('disputes.driver')} value={getDisplayName(job.driverName)} />
          <KeyValueRow label={t('disputeCase.mechanic')} value={getDisplayName(job.mechanicName)} />
        </ListCard>
      </Section>
      <Section title={t('disputeCase.timeline')}>
        <JobTimeline job={job} />
      </Section>
    </Screen>
  );
}
