import { noop } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { useLoginStore } from '../stores/loginStore';
import { ApiError, NO_CONNECTION } from './ApiError';
import { createQueryClient, PERSISTED_QUERY } from './queryClient';
import { buildPersistOptions, MAX_PERSISTED_LENGTH } from './queryPersistence';

const USER_ID = 'user-1';
const YEAR_MS = 365 * 86_400_000;

let queryClient;

function loadQuery(name, data, options = PERSISTED_QUERY) {
  return queryClient.query({ queryKey: [name], queryFn: () => data, ...options }).catch(noop);
}

function saveCache() {
  return persistQueryClientSave({ queryClient, ...buildPersistOptions(USER_ID) });
}

async function restoreQueryNames(userId = USER_ID) {
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({ queryClient: restoredClient, ...buildPersistOptions(userId) });
  return restoredClient.getQueriesData({}).map(([[name]]) => name);
}

beforeEach(() => {
  queryClient = createQueryClient();
  useLoginStore.setState({ user: { id: USER_ID } });
});

test('restores a saved query a year later', async () => {
  await loadQuery('vehicles', []);
  await saveCache();

  jest.setSystemTime(Date.now() + YEAR_MS);

  expect(await restoreQueryNames()).toEqual(['vehicles']);
});

test('saves a query whose last refetch failed', async () => {
  await loadQuery('vehicles', []);
  const failure = Promise.reject(new ApiError({ code: NO_CONNECTION }));
  await loadQuery('vehicles', failure, { ...PERSISTED_QUERY, staleTime: 0, retry: false });

  await saveCache();

  expect(await restoreQueryNames()).toEqual(['vehicles']);
});

test('saves no query that is not marked as persisted', async () => {
  await loadQuery('location', {}, { gcTime: Infinity });

  await saveCache();

  expect(await restoreQueryNames()).toEqual([]);
});

test('restores nothing for another user', async () => {
  await loadQuery('vehicles', []);

  await saveCache();

  expect(await restoreQueryNames('user-2')).toEqual([]);
});

test('drops the oldest query when the cache exceeds its size limit', async () => {
  const data = 'x'.repeat(MAX_PERSISTED_LENGTH / 2);
  await loadQuery('older', data);
  await loadQuery('newer', data);
  queryClient.setQueryData(['older'], data, { updatedAt: 1 });

  await saveCache();

  expect(await restoreQueryNames()).toEqual(['newer']);
});
