import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { PERSISTED_QUERY, refreshQueries } from '../api/queryClient';
import { startChatDelivery } from '../services/chatDelivery';
import { listChats, listMessages, markChatRead } from '../services/chatService';
import { restoreChatQueue } from '../stores/chatQueueStore';
import { useCurrentUser } from '../stores/loginStore';
import { queryKeys } from './queryKeys';
import { useApiMutation } from './useApiMutation';
import { useIsAppActive } from './useIsAppActive';
import { usePagedQuery } from './usePagedQuery';

function buildMessagesKey({ jobId, workshopId }) {
  return [...queryKeys.chats(jobId), 'messages', workshopId];
}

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

function dropOlderPages(data) {
  if (!data || data.pages.length === 1) return undefined;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** Newest first. */
export function useMessages({ jobId, workshopId }) {
  const queryClient = useQueryClient();

  // Each loaded page is stored on the device and refetched on every event.
  useEffect(() => {
    return () => queryClient.setQueryData(buildMessagesKey({ jobId, workshopId }), dropOlderPages);
  }, [jobId, queryClient, workshopId]);

  return usePagedQuery({
    queryKey: buildMessagesKey({ jobId, workshopId }),
    fetchPage: (cursor) => listMessages({ jobId, workshopId }, cursor),
    ...PERSISTED_QUERY,
  });
}

/** Marks the messages of `chat` read whenever the user can see them. */
export function useReadReceipts(chatIds, chat) {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const { mutate: markRead } = useApiMutation({
    mutationFn: () => markChatRead(chatIds),
    invalidatedKeys: [queryKeys.chats(chatIds.jobId), queryKeys.jobLists, queryKeys.notifications],
  });
  const isDue = isFocused && isAppActive && chat.unreadCount > 0;
  const lastMessageId = chat.lastMessage?.id;

  useEffect(() => {
    if (isDue) markRead();
  }, [isDue, lastMessageId, markRead]);
}

function prependMessage(data, message) {
  if (!data) return undefined;
  const [newestPage, ...olderPages] = data.pages;
  if (newestPage.items.some(({ id }) => id === message.id)) return undefined;
  const items = [message, ...newestPage.items];
  return { ...data, pages: [{ ...newestPage, items }, ...olderPages] };
}

/** Restores the user's queue and delivers it, whichever screen is open. */
export function useChatDelivery() {
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;

  useEffect(() => {
    restoreChatQueue(userId);
    return startChatDelivery((chatIds, message) => {
      const queryKey = buildMessagesKey(chatIds);
      queryClient.setQueryData(queryKey, (data) => prependMessage(data, message));
      // A fetch that is still in flight would replace the data with a page without `message`.
      refreshQueries(queryClient, { queryKey });
    });
  }, [queryClient, userId]);
}
