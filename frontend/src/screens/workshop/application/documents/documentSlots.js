import { countDaysUntil } from '../../../../utils/dateFormat';
import { buildCertificateValues, listChangedFields } from '../applicationValues';

// Correcting the business details can answer these without a new file.
const DETAIL_REASON_CODES = ['name_differs', 'address_differs', 'other'];

/** Returns the server's certificate whose file and dates equal `values`, with its verdict. */
export function findSubmittedCertificate({ application, approval }, values) {
  return [...(application?.certificates ?? []), ...approval.certificates].find(
    (certificate) => listChangedFields(values, buildCertificateValues(certificate)).length === 0,
  );
}

export function buildUnsentCertificate(values, mediaQuery) {
  const isFileDeleted = mediaQuery.error?.status === 404;
  return {
    ...values,
    isUnsent: true,
    isFileDeleted,
    isExpired: values.expiresOn !== null && countDaysUntil(values.expiresOn) < 0,
    media: isFileDeleted ? undefined : mediaQuery.data,
  };
}

function findProblem(certificate, hasChangedDetails) {
  if (certificate.isFileDeleted) return 'fileDeleted';
  if (certificate.isExpired) return 'expired';
  const isAnswered = hasChangedDetails && DETAIL_REASON_CODES.includes(certificate.reasonCode);
  return certificate.verdict === 'rejected' && !isAnswered ? 'rejected' : null;
}

/**
 * Returns one slot per certificate, and one per required kind that has none. A slot's `problem`
 * blocks the submission. Its `index` is the certificate's position in the draft.
 */
export function buildSlots(requirements, certificates, changedFields) {
  const hasChangedDetails = changedFields.some((name) => name !== 'certificates');
  return requirements.flatMap((requirement) => {
    const slots = certificates
      .map((certificate, index) => ({
        requirement,
        certificate,
        index,
        problem: findProblem(certificate, hasChangedDetails),
      }))
      .filter(({ certificate }) => certificate.kind === requirement.kind);
    const isMissing = slots.length === 0 && requirement.isRequired;
    return isMissing ? [{ requirement, problem: 'missing' }] : slots;
  });
}
