/** Responses of the job routes. Times are relative to the current time. */

export function buildTimestamp(minutesFromNow = 0) {
  return new Date(Date.now() + minutesFromNow * 60_000).toISOString();
}

export function buildWorkshop(overrides) {
  return {
    id: 'workshop-1',
    name: 'Kfz-Service Spreetal',
    ratingAvg: 4.8,
    ratingCount: 126,
    ...overrides,
  };
}

export function buildOffer(overrides) {
  return {
    id: 'offer-1',
    jobId: 'job-1',
    workshopId: 'workshop-1',
    workshop: buildWorkshop(),
    distanceKm: 2.4,
    partsCents: 4000,
    labourCents: 6000,
    totalCents: 10000,
    etaMin: 15,
    slotStart: null,
    note: '',
    status: 'open',
    createdAt: buildTimestamp(-1),
    expiresAt: buildTimestamp(19),
    ...overrides,
  };
}

export function buildJob(overrides) {
  return {
    id: 'job-1',
    type: 'emergency',
    category: 'battery',
    description: '',
    status: 'requested',
    vehicle: { make: 'VW', model: 'Golf', year: 2018, mileageKm: 96400, plate: 'B KM 2041' },
    windowStart: null,
    windowEnd: null,
    createdAt: buildTimestamp(-2),
    expiresAt: buildTimestamp(58),
    serverTime: buildTimestamp(),
    allowedActions: [],
    media: [],
    isPositionApproximate: false,
    offers: [],
    distanceKm: 2,
    isLost: false,
    radiusKm: 15,
    notifiedWorkshopCount: 7,
    suggestWideningAt: null,
    lat: 52.52,
    lng: 13.405,
    driverName: 'Lena Krüger',
    acceptedOfferId: null,
    workshop: null,
    mechanicId: null,
    mechanicName: null,
    appointmentAt: null,
    payment: null,
    timeline: [{ status: 'requested', at: buildTimestamp(-2) }],
    completionNote: null,
    completionPhotos: [],
    autoConfirmAt: null,
    disputedAt: null,
    cancelledBy: null,
    cancelReason: null,
    ...overrides,
  };
}

export function buildBookedJob(overrides) {
  const address = { address: 'Köpenicker Str. 40', postcode: '10179', city: 'Berlin' };
  return buildJob({
    status: 'booked',
    expiresAt: null,
    offers: [buildOffer({ status: 'accepted' })],
    acceptedOfferId: 'offer-1',
    workshop: buildWorkshop({ ...address, lat: 52.51, lng: 13.42, phone: null }),
    appointmentAt: buildTimestamp(15),
    payment: {
      id: 'payment-1',
      status: 'held',
      amountCents: 10000,
      releasedCents: 0,
      refundedCents: 0,
    },
    timeline: [
      { status: 'requested', at: buildTimestamp(-2) },
      { status: 'booked', at: buildTimestamp() },
    ],
    ...overrides,
  });
}
