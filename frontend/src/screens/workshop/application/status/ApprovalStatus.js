import { Badge, Screen, Section } from '../../../../components/ui';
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
import ProgressCard from './ProgressCard';
import RestrictionCard from './RestrictionCard';

const STATUS_TONES = {
  incomplete: 'neutral',
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
  suspended: 'error',
};

function getStatus(applicant) {
  const { member, application } = applicant;
  if (member.status === 'pending' && !application) return 'incomplete';
  return member.status === 'approved' && getRestriction(applicant) ? 'suspended' : member.status;
}

/** A member's approval: what has happened, what is missing, and the way to supply it. */
export default function ApprovalStatus({ applicant, onRefresh }) {
  const { workshop, member, application, allowedKind, changedFields } = applicant;
  const { t } = useTranslation();
  const documents = useDocuments(applicant);
  const status = getStatus(applicant);
  const restriction = getRestriction(applicant);
  const hasPassed = hasPassedApproval(applicant);
  const hasDraft =
    Boolean(allowedKind) && (!hasPassed || Boolean(application) || changedFields.length > 0);

  return (
    <Screen
      title={hasPassed ? t('approval.approvedTitle') : t('approval.title')}
      subtitle={workshop.name}
      headerRight={<Badge tone={STATUS_TONES[status]} label={t(`approval.statuses.${status}`)} />}
      footer={hasDraft && <SubmitFooter applicant={applicant} documents={documents} />}
      onRefresh={onRefresh}
    >
      {restriction !== null && <RestrictionCard restriction={restriction} applicant={applicant} />}
      {(!restriction || application) && (
        <ProgressCard applicant={applicant} documents={documents} />
      )}
      <Section title={t('application.steps.documents')}>
        <DocumentList documents={documents} />
      </Section>
      {!application && <OptionalDocuments documents={documents} />}
      {member.isOwner && (
        <DetailsSection
          title={t('application.details')}
          values={applicant.values}
          applicant={applicant}
        />
      )}
      {hasPassed && hasDraft && <DiscardChangeButton resetDraft={applicant.resetDraft} />}
      {!hasPassed && <AccountRows />}
      {!hasPassed && !member.isOwner && <LeaveWorkshopButton member={member} />}
    </Screen>
  );
}
