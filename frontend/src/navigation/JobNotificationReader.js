import { useEffect, useSyncExternalStore } from 'react';
import { useMarkNotificationsRead, useUnreadNotificationCount } from '../hooks/notificationHooks';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { navigationRef } from './navigationRef';

const JOB_ROUTE_NAMES = ['Job', 'LiveTracking', 'DisputeCase'];

function subscribeToNavigation(listener) {
  return navigationRef.addListener('state', listener);
}

function getVisibleJobId() {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : null;
  return JOB_ROUTE_NAMES.includes(route?.name) ? route.params.jobId : null;
}

/** Marks a job's inbox entries read while the user looks at that job. It renders nothing. */
export default function JobNotificationReader() {
  const jobId = useSyncExternalStore(subscribeToNavigation, getVisibleJobId);
  const isAppActive = useIsAppActive();
  const unreadCount = useUnreadNotificationCount();
  const { mutate: markRead } = useMarkNotificationsRead();

  useEffect(() => {
    if (jobId && isAppActive && unreadCount > 0) markRead({ jobId });
  }, [isAppActive, jobId, markRead, unreadCount]);

  return null;
}
