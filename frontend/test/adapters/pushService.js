const GRANTED_PERMISSION = { isGranted: true, canAskAgain: true };

export const pushService = {
  getPermission: jest.fn(async () => GRANTED_PERMISSION),
  requestPermission: jest.fn(async () => GRANTED_PERMISSION),
  register: jest.fn(async () => ({ deviceToken: 'device-token', platform: 'ios' })),
  unregister: jest.fn(),
  onOpen: jest.fn(() => jest.fn()),
};
