export const DEVICE_POSITION = { lat: 52.52, lng: 13.405 };

/** `renderScreen(Screen, { adapters: { location: buildLocation({ isGranted: false }) } })` */
export function buildLocation({ isGranted = true, canAskAgain = true, ...overrides } = {}) {
  return {
    getPermission: jest.fn(async () => ({ isGranted, canAskAgain })),
    requestPermission: jest.fn(async () => ({ isGranted: true, canAskAgain: true })),
    getPosition: jest.fn(async () => DEVICE_POSITION),
    watchPosition: jest.fn(async () => jest.fn()),
    ...overrides,
  };
}

export function buildApproximateLocation() {
  return buildLocation({
    getPosition: async () => ({ ...DEVICE_POSITION, accuracyMetres: 2_000 }),
  });
}

export const location = buildLocation();
