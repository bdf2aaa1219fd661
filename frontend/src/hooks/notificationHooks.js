import { useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY } from '../api/queryClient';
import {
  getUnreadNotificationCount,
  listNotifications,
  markNotificationsRead,
} from '../services/notificationService';
import { useCurrentUser } from '../stores/loginStore';
import { queryKeys } from './queryKeys';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export function useNotifications() {
  // The server renders the texts in the account's language.
  const { language } = useCurrentUser();
  return usePagedQuery({
    queryKey: [...queryKeys.notifications, 'list', language],
    fetchPage: listNotifications,
    ...PERSISTED_QUERY,
  });
}

export function useUnreadNotificationCount() {
  const query = useQuery({
    queryKey: [...queryKeys.notifications, 'unreadCount'],
    queryFn: getUnreadNotificationCount,
    ...PERSISTED_QUERY,
  });
  return query.data?.count ?? 0;
}

/** `mutate({ id })` marks one entry, `mutate({ jobId })` a job's entries and `mutate({})` all. */
export function useMarkNotificationsRead(options) {
  return useApiMutation({
    ...options,
    mutationFn: markNotificationsRead,
    invalidatedKeys: [queryKeys.notifications],
  });
}
