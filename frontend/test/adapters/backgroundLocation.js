export const backgroundLocation = {
  startUpdates: jest.fn(async () => {}),
  stopUpdates: jest.fn(async () => {}),
};
