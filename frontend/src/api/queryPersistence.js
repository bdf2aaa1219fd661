import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import Constants from 'expo-constants';
import { createUserStorage } from '../stores/userStorage';

// Android's AsyncStorage writes a value above 2 MB but cannot read it back.
export const MAX_PERSISTED_LENGTH = 1_000_000;

/** Returns the most recently updated `queries` that together fit `MAX_PERSISTED_LENGTH`. */
function selectNewestQueries(queries) {
  const newestFirst = [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const selectedQueries = [];
  let remainingLength = MAX_PERSISTED_LENGTH;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    remainingLength -= length;
    selectedQueries.push(query);
  }
  return selectedQueries;
}

function serializeClient({ clientState, ...client }) {
  const queries = selectNewestQueries(clientState.queries);
  return JSON.stringify({ ...client, clientState: { ...clientState, queries } });
}

export function buildPersistOptions(userId) {
  return {
    persister: createAsyncStoragePersister({
      key: 'queries',
      storage: createUserStorage(userId),
      serialize: serializeClient,
    }),
    maxAge: Infinity,
    // Another app version may expect other response shapes.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // The default drops a query whose last refetch failed, which is when the copy is needed.
      shouldDehydrateQuery: (query) => query.meta?.isPersisted && query.state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}
