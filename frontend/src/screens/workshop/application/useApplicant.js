import { useApproval } from '../../../hooks/applicationHooks';
import { useMembership } from '../../../hooks/membershipHooks';
import { useApplicationDraft } from '../../../hooks/useApplicationDraft';
import { buildApplicationValues, listChangedFields } from './applicationValues';

function findOpenApplication([latestApplication], { isRejectionDismissed }) {
  const status = latestApplication?.status;
  const isOpen = status === 'pending' || (status === 'rejected' && !isRejectionDismissed);
  return isOpen ? latestApplication : null;
}

function buildApplicant(membership, approval, draft) {
  const application = findOpenApplication(approval.applications, draft);
  const { certificates } = application ?? approval;
  const baseValues = buildApplicationValues(application ?? membership.workshop, certificates);
  const values = { ...baseValues, ...draft.values };
  return {
    ...membership,
    approval,
    application,
    allowedKind: approval.allowedApplicationKind,
    draft,
    values,
    changedFields: listChangedFields(values, baseValues),
  };
}

/**
 * Returns `{ applicant }`, or `{ query }` while that query has no data.
 *
 * An applicant has the membership's fields and the draft's functions. `application` is the pending
 * or rejected one. `values` are the draft laid over it, or over the approved workshop.
 * `allowedKind` is null while nothing can be submitted.
 */
export function useApplicant() {
  const membershipQuery = useMembership();
  const approvalQuery = useApproval();
  const baseId = approvalQuery.data?.applications[0]?.id ?? membershipQuery.data?.member?.id;
  const { draftQuery, draftWriter } = useApplicationDraft(baseId ?? null);

  const query = [membershipQuery, approvalQuery, draftQuery].find(({ data }) => !data);
  if (query) return { query };
  const applicant = buildApplicant(membershipQuery.data, approvalQuery.data, draftQuery.data);
  return { applicant: { ...applicant, ...draftWriter } };
}
