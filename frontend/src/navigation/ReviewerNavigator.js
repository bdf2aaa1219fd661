import ApplicationsScreen from '../screens/reviewer/applications/ApplicationsScreen';
import { applicationReviewRoutes } from '../screens/reviewer/applications/routes';
import DisputesScreen from '../screens/reviewer/disputes/DisputesScreen';
import { disputeReviewRoutes } from '../screens/reviewer/disputes/routes';
import { workshopReviewRoutes } from '../screens/reviewer/workshops/routes';
import WorkshopsScreen from '../screens/reviewer/workshops/WorkshopsScreen';
import RoleTabs from './RoleTabs';
import ScreenStack from './ScreenStack';
import { sharedRoutes } from './sharedRoutes';

const TABS = [
  { name: 'Workshops', component: WorkshopsScreen, titleKey: 'tabs.workshops', icon: 'business' },
  { name: 'Disputes', component: DisputesScreen, titleKey: 'tabs.disputes', icon: 'flag' },
  {
    name: 'Applications',
    component: ApplicationsScreen,
    titleKey: 'tabs.review',
    icon: 'shield-checkmark',
  },
];

function ReviewerTabs() {
  return <RoleTabs tabs={TABS} />;
}

const ROUTES = {
  Tabs: ReviewerTabs,
  ...sharedRoutes,
  ...applicationReviewRoutes,
  ...workshopReviewRoutes,
  ...disputeReviewRoutes,
};

export default function ReviewerNavigator() {
  return <ScreenStack routes={ROUTES} />;
}
