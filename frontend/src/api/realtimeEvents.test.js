import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { queryKeys } from '../hooks/queryKeys';
import { createEventHandler } from './realtimeEvents';

const JOB_EVENT = { type: 'job_status', jobId: 'job-1' };
const PING_EVENT = { type: 'ping', jobId: 'job-1', lat: 52.5, at: '2027-01-12T09:00:10Z' };
const JOB_KEYS = [queryKeys.job('job-1'), queryKeys.chats('job-1'), queryKeys.jobLists];
const INBOX_KEYS = [queryKeys.notifications, queryKeys.membership];

let queryClient;
let handleEvent;

function observeJob(queryFn, initialData) {
  const options = { queryKey: queryKeys.job('job-1'), queryFn, initialData, staleTime: Infinity };
  new QueryObserver(queryClient, options).subscribe(jest.fn());
}

beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  handleEvent = createEventHandler(queryClient);
});

test.each([
  ['job_status', JOB_KEYS],
  ['offer', JOB_KEYS],
  ['message', JOB_KEYS],
  ['notification', [...JOB_KEYS, ...INBOX_KEYS]],
  ['ping', []],
  ['heartbeat', []],
])('a %s event invalidates only the queries that it affects', async (type, expectedKeys) => {
  for (const key of [...JOB_KEYS, ...INBOX_KEYS, queryKeys.job('job-2')]) {
    queryClient.setQueryData(key, {});
  }

  handleEvent({ type, jobId: 'job-1' });
  await jest.runAllTimersAsync();

  const staleQueries = queryClient.getQueryCache().findAll({ stale: true });
  expect(staleQueries.map((query) => query.queryKey)).toEqual(expectedKeys);
});

test('a burst of events causes one refetch', async () => {
  const getJob = jest.fn().mockResolvedValue('booked');
  observeJob(getJob, 'requested');

  handleEvent(JOB_EVENT);
  handleEvent({ ...JOB_EVENT, type: 'notification' });
  await jest.runAllTimersAsync();

  expect(getJob).toHaveBeenCalledTimes(1);
});

test('an event during the first fetch causes another fetch', async () => {
  const slowResponse = new Promise((resolve) => setTimeout(resolve, 1_000, 'requested'));
  observeJob(jest.fn().mockReturnValueOnce(slowResponse).mockResolvedValue('booked'));

  handleEvent(JOB_EVENT);
  await jest.runAllTimersAsync();

  expect(queryClient.getQueryData(queryKeys.job('job-1'))).toBe('booked');
});

test.each([
  ['replaces', '2027-01-12T09:00:20Z', 52.6],
  ['does not replace', '2027-01-12T09:00:00Z', 52.5],
])('a ping %s the one of 09:00:10 if its time is %s', (_outcome, at, expectedLat) => {
  handleEvent(PING_EVENT);

  handleEvent({ ...PING_EVENT, at, lat: 52.6 });

  expect(queryClient.getQueryData(queryKeys.latestPing('job-1')).lat).toBe(expectedLat);
});
