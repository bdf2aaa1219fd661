import { useCertificateRequirements, useOwnMedia } from '../../../../hooks/applicationHooks';
import { buildSlots, buildUnsentCertificate, findSubmittedCertificate } from './documentSlots';

const MAX_CERTIFICATE_COUNT = 10;

function listOptionalRequirements(requirements, slots) {
  if (slots.length >= MAX_CERTIFICATE_COUNT) return [];
  return requirements.filter(
    ({ kind }) => kind === 'other' || !slots.some(({ requirement }) => requirement.kind === kind),
  );
}

/** Matches the applicant's submitted and unsent certificates against what the server requires. */
export function useDocuments(applicant) {
  const { values, application, allowedKind, changedFields } = applicant;
  const query = useCertificateRequirements(allowedKind ?? application?.kind, values.services);
  const unsentValues = values.certificates.filter(
    (item) => !findSubmittedCertificate(applicant, item),
  );
  const mediaQueries = useOwnMedia(unsentValues.map(({ mediaId }) => mediaId));

  const certificates = values.certificates.map(
    (item) =>
      findSubmittedCertificate(applicant, item) ??
      buildUnsentCertificate(item, mediaQueries[unsentValues.indexOf(item)]),
  );
  const requirements = query.data ?? [];
  const slots = buildSlots(requirements, certificates, changedFields);
  const problemCount = slots.filter(({ problem }) => problem).length;
  const isEditable = allowedKind !== null;
  return {
    query,
    slots,
    optionalRequirements: isEditable ? listOptionalRequirements(requirements, slots) : [],
    problemCount,
    isComplete: Boolean(query.data) && problemCount === 0,
    isEditable,
  };
}
