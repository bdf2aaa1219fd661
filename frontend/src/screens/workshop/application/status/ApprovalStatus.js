import { useNavigation } from '@react-navigation/native';
import ApprovalStatusBadge from '../../../../components/approvals/ApprovalStatusBadge';
import PushPermissionNotice from '../../../../components/PushPermissionNotice';
import { Button, Screen, Section } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { hasPassedApproval } from '../../../../utils/membership';
import LeaveWorkshopButton from '../../settings/LeaveWorkshopButton';
import DetailsSection from '../DetailsSection';
import DocumentList from '../documents/DocumentList';
import OptionalDocuments from '../documents/OptionalDocuments';
import { useDocuments } from '../documents/useDocuments';
import { getRestriction } from '../restriction';
import SubmitFooter from '../SubmitFooter';
import AccountRows from './AccountRows';
import DiscardChangeButton from './DiscardChangeButton';
import { getStage } from './progress';
import ProgressCard from './ProgressCard';
import RestrictionCard from './RestrictionCard';

function getStatus({ member, application }, restriction) {
  if (restriction === 'closed') return 'closed';
  if (member.status === 'pending' && !application) return 'incomplete';
  return member.status === 'approved' && restriction ? 'suspended' : member.status;
}

/** A member's approval: what has happened, what is missing, and the way to supply it. */
export default function ApprovalStatus({ applicant, onRefresh }) {
  const { workshop, member, application, allowedKind, values, changedFields } = applicant;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const documents = useDocuments(applicant);
  const restriction = getRestriction(applicant);
  const status = getStatus(applicant, restriction);
  const hasPassed = hasPassedApproval(applicant);
  const isInProgress = !hasPassed || application !== null || changedFields.length > 0;
  const canLeave = !member.isOwner && (!hasPassed || status === 'closed');
  const hasDraft = isInProgress && allowedKind !== null;

  function renderFooter() {
    if (hasDraft) return <SubmitFooter applicant={applicant} documents={documents} />;
    if (restriction || getStage(applicant, documents) !== 'approved') return null;
    const openHome = () => navigation.popTo('Tabs', { screen: 'Home' });
    return <Button variant="secondary" label={t('approval.seeRequests')} onPress={openHome} />;
  }

  return (
    <Screen
      // A submission or a decision starts again at the top, where its headline is.
      key={application?.status}
      title={hasPassed ? t('approval.approvedTitle') : t('approval.title')}
      subtitle={workshop.name}
      headerRight={<ApprovalStatusBadge status={status} label={t(`approval.statuses.${status}`)} />}
      footer={renderFooter()}
      onRefresh={onRefresh}
    >
      {restriction !== null && <RestrictionCard restriction={restriction} applicant={applicant} />}
      {status !== 'closed' && (
        <>
          {(isInProgress || !restriction) && (
            <ProgressCard applicant={applicant} documents={documents} />
          )}
          {status === 'pending' && <PushPermissionNotice isApplicant />}
          <Section title={t('application.steps.documents')}>
            <DocumentList documents={documents} />
          </Section>
          {!application && <OptionalDocuments documents={documents} />}
          {member.isOwner && (
            <DetailsSection
              title={t('application.details')}
              values={values}
              applicant={applicant}
            />
          )}
        </>
      )}
      {hasPassed && hasDraft && <DiscardChangeButton resetDraft={applicant.resetDraft} />}
      {!hasPassed && <AccountRows />}
      {canLeave && <LeaveWorkshopButton member={member} />}
    </Screen>
  );
}
