/** Submits and decides applications over the API. Accounts come from `createAccount`. */
import { uploadDocument } from './media';

export const REJECTION = {
  reasonCode: 'expired',
  reason: 'This policy ended on 31 Dec 2026. Please upload the current one.',
};

/** Rejects the certificate of `rejectedKind` and verifies the other unchecked ones. */
export async function checkCertificates(reviewer, applicationId, rejectedKind) {
  const { certificates } = await reviewer.api.get(`/applications/${applicationId}`);
  for (const { id, kind, verdict } of certificates) {
    if (kind === rejectedKind) await reviewer.api.post(`/certificates/${id}/reject`, REJECTION);
    else if (verdict === 'pending') await reviewer.api.post(`/certificates/${id}/verify`);
  }
}

export async function approveApplication(reviewer, applicationId) {
  await checkCertificates(reviewer, applicationId);
  return reviewer.api.post(`/applications/${applicationId}/approve`);
}

export async function rejectApplication(reviewer, applicationId, kind = 'liability_insurance') {
  await checkCertificates(reviewer, applicationId, kind);
  return reviewer.api.post(`/applications/${applicationId}/reject`, REJECTION);
}

/** Submits the workshop's latest application again, with a new insurance policy. */
export async function submitRenewal(workshop, overrides) {
  const { applications, allowedApplicationKind } = await workshop.api.get('/me/approval');
  const policy = await uploadDocument(workshop);
  return workshop.api.post('/applications', {
    ...applications[0],
    kind: allowedApplicationKind,
    certificates: applications[0].certificates.map((certificate) => ({
      ...certificate,
      mediaId: certificate.kind === 'liability_insurance' ? policy.id : certificate.media.id,
    })),
    ...overrides,
  });
}
