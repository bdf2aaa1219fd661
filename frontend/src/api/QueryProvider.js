import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createUserStorage } from '../stores/userStorage';
import { createQueryClient } from './queryClient';

function buildPersistOptions(userId) {
  return {
    persister: createAsyncStoragePersister({ key: 'queries', storage: createUserStorage(userId) }),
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

/** One user's server data. Mount it with `key={userId}`, so that users never share a cache. */
export default function QueryProvider({ userId, children }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => buildPersistOptions(userId));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  function markRestoredQueriesStale() {
    queryClient.invalidateQueries({ refetchType: 'none' });
  }

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={markRestoredQueriesStale}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
