import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import ApprovalStatusBadge from '../../../components/approvals/ApprovalStatusBadge';
import DecisionRow from '../../../components/approvals/DecisionRow';
import { ListCard, Notice, PlaceholderScreen, Screen, Section } from '../../../components/ui';
import { useFontScale } from '../../../components/ui/fontScale';
import { useApplicationCase } from '../../../hooks/approvalHooks';
import { useTranslation } from '../../../i18n';
import { formatTimeAgo } from '../../../utils/dateFormat';
import ApplicantSection from './ApplicantSection';
import ApplicationDetails from './ApplicationDetails';
import CertificateChecklist from './CertificateChecklist';
import ChangesCard from './ChangesCard';
import DecisionFooter from './DecisionFooter';
import DuplicatesCard from './DuplicatesCard';
import PinSection from './PinSection';

// In a shorter window, the footer would cover the verdict buttons of the expanded document.
const MIN_HEIGHT_FOR_FOOTER = 660;

/** `queueKind` and `shouldReturn` in the route's params say where a decision leads. */
export default function ApplicationCaseScreen({ route }) {
  const { applicationId, ...continuation } = route.params;
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const isShortWindow = useWindowDimensions().height < MIN_HEIGHT_FOR_FOOTER * useFontScale();
  const caseQuery = useApplicationCase(applicationId);
  const application = caseQuery.data;
  if (!application) {
    return <PlaceholderScreen title={t('reviewer.application')} query={caseQuery} />;
  }

  const isMechanic = application.kind === 'mechanic';
  const hasUnchecked = application.certificates.some(({ verdict }) => verdict === 'pending');
  const isDecisionInline = isShortWindow && hasUnchecked;
  const decisionFooter = application.allowedActions.includes('reject') && (
    <DecisionFooter application={application} {...continuation} />
  );

  return (
    <Screen
      key={applicationId}
      title={isMechanic ? application.applicantName : application.name}
      subtitle={t('reviewer.submitted', { time: formatTimeAgo(application.submittedAt) })}
      headerRight={<ApprovalStatusBadge status={application.status} />}
      footer={!isDecisionInline && decisionFooter}
      scrollRef={scrollRef}
      onRefresh={caseQuery.refetch}
    >
      {application.decision && (
        <ListCard>
          <DecisionRow decision={application.decision} />
        </ListCard>
      )}
      {application.workshopStatus === 'suspended' && (
        <Notice tone="warning" message={t('reviewer.staysSuspended')} />
      )}
      <DuplicatesCard duplicates={application.duplicates} />
      <ChangesCard application={application} />
      <ApplicationDetails application={application} />
      <CertificateChecklist application={application} scrollRef={scrollRef} />
      {isDecisionInline && decisionFooter}
      {!isMechanic && <PinSection application={application} />}
      <ApplicantSection application={application} />
      {application.earlierDecisions.length > 0 && (
        <Section title={t('reviewer.earlierDecisions')}>
          <ListCard>
            {application.earlierDecisions.map((decision) => (
              <DecisionRow key={decision.id} decision={decision} />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
