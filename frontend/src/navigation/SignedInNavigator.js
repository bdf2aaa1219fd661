import { useChatDelivery } from '../hooks/chatHooks';
import { usePushRegistration } from '../hooks/pushHooks';
import { useRealtimeUpdates } from '../hooks/useRealtimeUpdates';
import { useCurrentUser } from '../stores/loginStore';
import DriverNavigator from './DriverNavigator';
import JobNotificationReader from './JobNotificationReader';
import { usePushTaps } from './notificationRouting';
import ReviewerNavigator from './ReviewerNavigator';
import WorkshopNavigator from './WorkshopNavigator';

const NAVIGATORS = {
  driver: DriverNavigator,
  workshop_member: WorkshopNavigator,
  reviewer: ReviewerNavigator,
};

export default function SignedInNavigator() {
  const RoleNavigator = NAVIGATORS[useCurrentUser().role];
  useRealtimeUpdates();
  useChatDelivery();
  usePushRegistration();
  usePushTaps();
  return (
    <>
      <RoleNavigator />
      <JobNotificationReader />
    </>
  );
}
