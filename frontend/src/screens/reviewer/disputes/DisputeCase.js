import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import DisputeDecisionCard from '../../../components/job/DisputeDecisionCard';
import DisputeStatementsCard from '../../../components/job/DisputeStatementsCard';
import JobStatusBadge from '../../../components/job/JobStatusBadge';
import { Button, ListRow, Screen } from '../../../components/ui';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useScrollToEnd } from '../../../hooks/useScrollToEnd';
import { useTranslation } from '../../../i18n';
import { formatTimeAgo } from '../../../utils/dateFormat';
import { getJobTitle } from '../../../utils/jobLabels';
import { formatCents } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';
import CaseNotices from './CaseNotices';
import DecisionFields from './DecisionFields';
import SettlementNote from './SettlementNote';
import SettlementSheet from './SettlementSheet';

export default function DisputeCase({ job, dispute, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const decisionForm = useForm({ defaultValues: { outcome: null, refund: '' } });
  const confirmation = useDisclosure();
  const { scrollRef, scrollToEnd } = useScrollToEnd();
  const isOpen = dispute.status === 'open';
  const photos = [...job.media, ...job.completionPhotos].filter(({ kind }) => kind === 'photo');

  const confirmDecision = decisionForm.handleSubmit(confirmation.onOpen, scrollToEnd);

  const footer = isOpen && (
    <>
      <SettlementNote control={decisionForm.control} totalCents={dispute.totalCents} />
      <Button label={t('disputeCase.settle')} onPress={confirmDecision} />
    </>
  );

  return (
    <Screen
      title={getJobTitle(job)}
      subtitle={joinDetails(formatCents(dispute.totalCents), formatTimeAgo(dispute.openedAt))}
      headerRight={<JobStatusBadge status={job.status} />}
      footer={footer}
      scrollRef={scrollRef}
      onRefresh={onRefresh}
    >
      {isOpen ? <CaseNotices dispute={dispute} /> : <DisputeDecisionCard dispute={dispute} />}
      <DisputeStatementsCard dispute={dispute}>
        <ListRow
          icon="chatbubbles-outline"
          title={t('disputeCase.evidence')}
          subtitle={joinDetails(
            t('disputeCase.messageCount', { count: dispute.messageCount }),
            t('disputeCase.photoCount', { count: photos.length }),
          )}
          onPress={() => navigation.navigate('DisputeEvidence', { jobId: job.id })}
        />
      </DisputeStatementsCard>
      {isOpen && <DecisionFields control={decisionForm.control} totalCents={dispute.totalCents} />}
      <SettlementSheet {...confirmation} dispute={dispute} control={decisionForm.control} />
    </Screen>
  );
}
