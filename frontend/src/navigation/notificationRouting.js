import { useCallback, useEffect } from 'react';
import { adapters } from '../adapters';
import { useMarkNotificationsRead } from '../hooks/notificationHooks';
import { useCurrentUser } from '../stores/loginStore';
import { navigateWhenReady } from './navigationRef';

/** Returns the `[name, params]` of the route that a notification opens for `role`, or null. */
export function getNotificationRoute(notification, role) {
  const { kind, jobId, workshopId, applicationId, vehicleId } = notification;
  if (kind === 'chat_message') return ['Chat', { jobId, workshopId }];
  if (jobId) return [role === 'reviewer' ? 'DisputeCase' : 'Job', { jobId }];
  if (vehicleId) return ['Vehicle', { vehicleId }];
  if (role === 'workshop_member') return [kind.startsWith('team_') ? 'Team' : 'ApplicationStatus'];
  if (role === 'reviewer' && applicationId) return ['ApplicationCase', { applicationId }];
  if (role === 'reviewer' && workshopId) return ['WorkshopCase', { workshopId }];
  return null;
}

/** Returns the function that marks a notification read and opens its screen with `navigate`. */
export function useOpenNotification(navigate) {
  const { role } = useCurrentUser();
  const { mutate: markRead } = useMarkNotificationsRead();
  return useCallback(
    (notification) => {
      if (notification.id && !notification.readAt) markRead({ id: notification.id });
      const route = getNotificationRoute(notification, role);
      if (route) navigate(...route);
    },
    [markRead, navigate, role],
  );
}

/** Opens the screen of each tapped push, including the one that started the app. */
export function usePushTaps() {
  const openNotification = useOpenNotification(navigateWhenReady);
  useEffect(() => adapters.pushService.onOpen(openNotification), [openNotification]);
}
