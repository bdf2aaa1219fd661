export function buildOwnWorkshop(overrides) {
  return {
    id: 'workshop-1',
    name: 'Kfz-Service Spreetal',
    description: 'Family workshop for all makes.',
    phone: null,
    address: 'Köpenicker Str. 40',
    postcode: '10179',
    city: 'Berlin',
    lat: 52.52,
    lng: 13.405,
    radiusKm: 20,
    services: ['oil_change', 'tyres'],
    status: 'approved',
    available: true,
    approvedAt: '2026-11-12T10:00:00Z',
    ratingAvg: 4.8,
    ratingCount: 126,
    ...overrides,
  };
}

/** The body of `GET /me/workshop` for an approved owner. */
export function buildMembership({ workshop, member } = {}) {
  return {
    workshop: buildOwnWorkshop(workshop),
    member: {
      id: 'member-1',
      status: 'approved',
      isOwner: true,
      createdAt: '2026-11-10T10:00:00Z',
      ...member,
    },
    invitations: [],
    wasRemoved: false,
  };
}
