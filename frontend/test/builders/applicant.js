import { buildPage, mockApi } from '../mockApi';
import { buildCertificate } from './approvals';
import { buildMedia } from './media';
import { buildMembership, buildOwnWorkshop } from './membership';

const WORKSHOP_KINDS = ['business_registration', 'liability_insurance', 'qualification'];

const NO_MEMBERSHIP = {
  workshop: null,
  member: null,
  invitations: [],
  wasRemoved: false,
};

/** The verified certificates of a workshop. `insuranceOverrides` apply to its insurance. */
export function buildCertificates(insuranceOverrides) {
  return WORKSHOP_KINDS.map((kind) =>
    buildCertificate({
      kind,
      verdict: 'verified',
      media: buildMedia({ id: `${kind}-file`, kind: 'pdf', fileName: `${kind}.pdf` }),
      ...(kind === 'liability_insurance' && { expiresOn: '2099-12-31', ...insuranceOverrides }),
    }),
  );
}

export function buildApplication(overrides) {
  return {
    ...buildOwnWorkshop(),
    id: 'application-1',
    kind: 'initial',
    status: 'approved',
    submittedAt: '2026-11-10T10:00:00Z',
    decidedAt: '2026-11-12T10:00:00Z',
    reasonCode: null,
    reason: '',
    certificates: buildCertificates(),
    ...overrides,
  };
}

function listRequirements({ kind, services }) {
  const requiredKinds = kind === 'mechanic' ? ['qualification'] : [...WORKSHOP_KINDS];
  if (kind !== 'mechanic' && services.includes('brakes')) requiredKinds.push('trade_register');
  return [...requiredKinds, 'other'].map((certificateKind) => ({
    kind: certificateKind,
    isRequired: certificateKind !== 'other',
    isExpiryRequired: certificateKind === 'liability_insurance',
  }));
}

/** Answers the requests of `useApplicant` and `useDocuments`, by default for an approved owner. */
export function mockApplicant({ membership = buildMembership(), ...approval } = {}) {
  mockApi.onGet('/me/workshop').reply(200, membership);
  mockApi.onGet('/me/approval').reply(200, {
    applications: [buildApplication()],
    certificates: buildCertificates(),
    missingKinds: [],
    suspension: null,
    allowedApplicationKind: 'change',
    ...approval,
  });
  mockApi
    .onGet('/certificate-requirements')
    .reply(({ params }) => [200, buildPage(listRequirements(params))]);
}

export function mockNewApplicant(membershipOverrides) {
  mockApplicant({
    membership: { ...NO_MEMBERSHIP, ...membershipOverrides },
    applications: [],
    certificates: [],
    allowedApplicationKind: 'initial',
  });
}

/** `status` is "pending" or "rejected". */
export function mockFirstApplication(status, overrides) {
  mockApplicant({
    membership: buildMembership({ workshop: { status }, member: { status } }),
    applications: [buildApplication({ status, ...overrides })],
    certificates: [],
    allowedApplicationKind: status === 'pending' ? null : 'initial',
  });
}
