import { usePushRegistration } from '../hooks/pushHooks';
import { useRealtimeUpdates } from '../hooks/useRealtimeUpdates';
import { useCurrentUser } from '../stores/loginStore';
import DriverNavigator from './DriverNavigator';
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
  usePushRegistration();
  usePushTaps();
  return <RoleNavigator />;
}
