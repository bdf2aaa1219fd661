import { focusManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createQueryClient } from './queryClient';
import { buildPersistOptions } from './queryPersistence';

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
