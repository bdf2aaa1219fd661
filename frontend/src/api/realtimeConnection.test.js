import { installTestAdapters } from '../../test/adapters';
import { openRealtimeConnection } from './realtimeConnection';

const handlers = { onOpen: jest.fn(), onEvent: jest.fn(), onLoginEnd: jest.fn() };
const openSocket = jest.fn(() => ({ close: jest.fn() }));
let connection;

function getSocket() {
  return openSocket.mock.results.at(-1).value;
}

/** Closes the socket and returns the time until the next one is opened. */
function measureReconnectDelayMs() {
  const closedAtMs = Date.now();
  getSocket().onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAtMs;
}

beforeEach(() => {
  installTestAdapters({ openSocket });
  connection = openRealtimeConnection({ token: 'test-token', ...handlers });
});

afterEach(() => connection.closeSocket());

test('connects to the secure socket with the token', () => {
  expect(openSocket).toHaveBeenCalledWith('wss://api.pannio.example/ws', 'test-token');
});

test('reports each parsed event', () => {
  getSocket().onmessage({ data: '{"type":"job_status","jobId":"job-1"}' });

  expect(handlers.onEvent).toHaveBeenCalledWith({ type: 'job_status', jobId: 'job-1' });
});

test.each([
  [1, 1_000],
  [3, 4_000],
  [20, 15_000],
])('after %i failures, waits between half of and all of %i ms', (failureCount, limitMs) => {
  const delayMs = Array.from({ length: failureCount }, measureReconnectDelayMs).at(-1);

  expect(delayMs).toBeGreaterThanOrEqual(limitMs / 2);
  expect(delayMs).toBeLessThanOrEqual(limitMs);
});

test('resets the backoff once a socket opens', () => {
  Array.from({ length: 5 }, measureReconnectDelayMs);

  getSocket().onopen();

  expect(measureReconnectDelayMs()).toBeLessThanOrEqual(1_000);
});

test('replaces a socket whose handshake hangs', () => {
  jest.advanceTimersByTime(16_000);

  expect(openSocket).toHaveBeenCalledTimes(2);
});

test('replaces a socket that misses its heartbeat', () => {
  getSocket().onopen();

  jest.advanceTimersByTime(41_000);

  expect(openSocket).toHaveBeenCalledTimes(2);
});

test('keeps a socket that receives heartbeats', () => {
  getSocket().onopen();
  jest.advanceTimersByTime(25_000);

  getSocket().onmessage({ data: '{"type":"heartbeat"}' });
  jest.advanceTimersByTime(25_000);

  expect(openSocket).toHaveBeenCalledTimes(1);
});

test('ends the login instead of reconnecting when the server revokes it', () => {
  getSocket().onclose({ code: 4401 });
  jest.runAllTimers();

  expect(handlers.onLoginEnd).toHaveBeenCalledTimes(1);
  expect(openSocket).toHaveBeenCalledTimes(1);
});

test('stays closed after disconnect', () => {
  connection.closeSocket();
  jest.runAllTimers();

  expect(getSocket().close).toHaveBeenCalledTimes(1);
  expect(openSocket).toHaveBeenCalledTimes(1);
});
