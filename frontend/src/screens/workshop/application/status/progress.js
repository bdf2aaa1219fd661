import { translateKey } from '../../../../i18n';
import { formatShortDate } from '../../../../utils/dateFormat';
import { hasPassedApproval } from '../../../../utils/membership';

function getRejectionStage({ changedFields }, { slots, problemCount }) {
  if (problemCount === 0) return changedFields.length > 0 ? 'ready' : 'rejected';
  const isRestVerified = slots.every(
    ({ problem, certificate }) => problem || certificate.verdict === 'verified',
  );
  return isRestVerified ? 'replaceOnly' : 'replace';
}

/** Returns where the member stands, as a key of `approval.messages`. */
export function getStage(applicant, documents) {
  const { application, approval, changedFields } = applicant;
  const hasPassed = hasPassedApproval(applicant);
  if (application?.status === 'pending') return hasPassed ? 'changePending' : 'pending';
  if (application) return getRejectionStage(applicant, documents);
  if (changedFields.length > 0) return documents.problemCount > 0 ? 'incomplete' : 'ready';
  if (!hasPassed) return 'qualification';
  const isExpiring = approval.certificates.some(
    ({ isRequired, isExpiringSoon }) => isRequired && isExpiringSoon,
  );
  return isExpiring ? 'expiring' : 'approved';
}

export function getStageTitle(stage, { problemCount }) {
  return stage.startsWith('replace')
    ? translateKey('approval.replaceTitle', { count: problemCount })
    : translateKey(`approval.titles.${stage}`);
}

function buildStep(name, state, date) {
  return {
    label: translateKey(`approval.timeline.${name}`),
    time: date && formatShortDate(date),
    state,
  };
}

export function buildTimelineSteps(stage, { application, approval, workshop }) {
  if (application?.status === 'pending') {
    return [
      buildStep('submitted', 'done', application.submittedAt),
      buildStep('reviewing', 'current'),
      buildStep('decision', 'upcoming'),
    ];
  }
  if (application) {
    return [
      buildStep('submitted', 'done', application.submittedAt),
      buildStep('reviewed', 'done', application.decidedAt),
      buildStep('waitingForYou', 'current'),
    ];
  }
  const { submittedAt, decidedAt = workshop.approvedAt } =
    approval.applications.find(({ status }) => status === 'approved') ?? {};
  if (stage === 'approved') {
    return [
      buildStep('submitted', 'done', submittedAt),
      buildStep('reviewed', 'done', decidedAt),
      buildStep('approved', 'done', decidedAt),
    ];
  }
  return [
    buildStep('waitingForYou', 'current'),
    buildStep('reviewing', 'upcoming'),
    buildStep('decision', 'upcoming'),
  ];
}
