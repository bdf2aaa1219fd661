import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshQueries } from '../api/queryClient';
import { openRealtimeConnection } from '../api/realtimeConnection';
import { createEventHandler } from '../api/realtimeEvents';
import { subscribeToResume } from '../api/resumeEvents';
import { endLogin, useLoginStore } from '../stores/loginStore';

/** Keeps the signed-in user's queries current while the calling component is mounted. */
export function useRealtimeUpdates() {
  const queryClient = useQueryClient();
  const token = useLoginStore((state) => state.token);

  useEffect(() => {
    const connection = openRealtimeConnection({
      token,
      // The server does not replay events, so anything may have changed while disconnected.
      onOpen: () => refreshQueries(queryClient),
      onEvent: createEventHandler(queryClient),
      onLoginEnd: endLogin,
    });
    // A socket can look open after a suspension or a network change although it is dead.
    const unsubscribe = subscribeToResume(connection.replaceSocket);
    return () => {
      unsubscribe();
      connection.closeSocket();
    };
  }, [queryClient, token]);
}
