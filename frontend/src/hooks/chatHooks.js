import { useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY } from '../api/queryClient';
import { listChats } from '../services/chatService';
import { queryKeys } from './queryKeys';

export function useChats(jobId, options) {
  return useQuery({
    queryKey: [...queryKeys.chats(jobId), 'summaries'],
    queryFn: () => listChats(jobId),
    ...PERSISTED_QUERY,
    ...options,
  });
}

/** The query's data is null if the user may not read that chat. */
export function useChat({ jobId, workshopId }) {
  return useChats(jobId, {
    select: (chats) => chats.find((chat) => chat.workshop.id === workshopId) ?? null,
  });
}
