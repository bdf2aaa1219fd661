import { buildMedia } from './media';

const BUSINESS_DETAILS = {
  name: 'Autohaus Lindner',
  description: '',
  phone: null,
  address: 'Sonnenallee 88',
  postcode: '12045',
  city: 'Berlin',
  lat: 52.484,
  lng: 13.435,
  radiusKm: 20,
  services: ['tyres'],
};

export function buildCertificate({ kind = 'business_registration', ...overrides } = {}) {
  return {
    id: kind,
    kind,
    title: 'Nachweis',
    issuedOn: '2019-03-03',
    expiresOn: null,
    verdict: 'pending',
    reasonCode: null,
    reason: '',
    isCarriedOver: false,
    isNew: true,
    isRequired: true,
    isExpired: false,
    isExpiringSoon: false,
    media: buildMedia(),
    ...overrides,
  };
}

export function buildApplicationCase(overrides) {
  return {
    ...BUSINESS_DETAILS,
    id: 'application-1',
    workshopId: 'workshop-1',
    kind: 'initial',
    status: 'pending',
    workshopStatus: 'pending',
    applicantName: 'Jens Lindner',
    applicantEmail: 'jens@example.com',
    isResubmission: false,
    submittedAt: '2027-01-07T09:00:00Z',
    certificates: [buildCertificate(), buildCertificate({ kind: 'liability_insurance' })],
    postcodeCentre: { postcode: '12045', city: 'Berlin', lat: 52.486, lng: 13.439 },
    pinDistanceKm: 0.4,
    isPinPlausible: true,
    previousPinDistanceKm: 0,
    previousDetails: BUSINESS_DETAILS,
    duplicates: [],
    decision: null,
    earlierDecisions: [],
    allowedActions: ['check_certificates', 'reject'],
    ...overrides,
  };
}

export function buildApplicationSummary(overrides) {
  return buildApplicationCase({
    certificateCount: 4,
    newCertificateCount: 4,
    hasDuplicates: false,
    preview: buildMedia(),
    ...overrides,
  });
}

export function buildDecision(overrides) {
  return {
    id: 'decision-1',
    action: 'application_approved',
    applicationKind: 'initial',
    certificateKind: null,
    reviewerName: 'Miriam Roth',
    mechanicName: null,
    reasonCode: null,
    reason: '',
    createdAt: '2027-01-08T09:00:00Z',
    ...overrides,
  };
}

export function buildWorkshopCase(overrides) {
  return {
    ...BUSINESS_DETAILS,
    id: 'workshop-1',
    status: 'approved',
    approvedAt: '2027-01-08T09:00:00Z',
    ratingAvg: null,
    ratingCount: 0,
    owner: {
      id: 'member-1',
      name: 'Jens Lindner',
      email: 'jens@example.com',
      status: 'approved',
      certificates: [buildCertificate({ verdict: 'verified' })],
      pendingApplicationId: null,
    },
    employees: [],
    missingKinds: [],
    suspension: null,
    allowedActions: ['suspend'],
    ...overrides,
  };
}
