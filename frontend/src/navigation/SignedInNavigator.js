import { useCurrentUser } from '../stores/loginStore';
import DriverNavigator from './DriverNavigator';
import ReviewerNavigator from './ReviewerNavigator';
import WorkshopNavigator from './WorkshopNavigator';

const NAVIGATORS = {
  driver: DriverNavigator,
  workshop_member: WorkshopNavigator,
  reviewer: ReviewerNavigator,
};

export default function SignedInNavigator() {
  const RoleNavigator = NAVIGATORS[useCurrentUser().role];
  return <RoleNavigator />;
}
