import { usePositionSharing } from '../hooks/positionSharingHooks';
import InboxScreen from '../screens/shared/inbox/InboxScreen';
import ProfileScreen from '../screens/shared/profile/ProfileScreen';
import { applicationRoutes } from '../screens/workshop/application/routes';
import { workshopJobRoutes } from '../screens/workshop/jobs/routes';
import { settingsRoutes } from '../screens/workshop/settings/routes';
import ScreenStack from './ScreenStack';
import { sharedRoutes } from './sharedRoutes';
import WorkshopTabs from './WorkshopTabs';

// The routes do not depend on the membership, so links and notification taps work while it loads.
const ROUTES = {
  Tabs: WorkshopTabs,
  // An applicant has no tabs, and opens these two on the stack.
  Inbox: InboxScreen,
  Profile: ProfileScreen,
  ...sharedRoutes,
  ...applicationRoutes,
  ...settingsRoutes,
  ...workshopJobRoutes,
};

export default function WorkshopNavigator() {
  usePositionSharing();
  return <ScreenStack routes={ROUTES} />;
}
