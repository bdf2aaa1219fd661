import JobsScreen from '../screens/shared/jobs/JobsScreen';
import { applicationRoutes } from '../screens/workshop/application/routes';
import WorkshopHomeScreen from '../screens/workshop/home/WorkshopHomeScreen';
import { workshopJobRoutes } from '../screens/workshop/jobs/routes';
import PayoutsScreen from '../screens/workshop/payouts/PayoutsScreen';
import { settingsRoutes } from '../screens/workshop/settings/routes';
import RoleTabs from './RoleTabs';
import ScreenStack from './ScreenStack';
import { sharedRoutes } from './sharedRoutes';

const TABS = [
  { name: 'Jobs', component: JobsScreen, titleKey: 'tabs.jobs', icon: 'calendar' },
  { name: 'Payouts', component: PayoutsScreen, titleKey: 'tabs.payouts', icon: 'wallet' },
  { name: 'Home', component: WorkshopHomeScreen, titleKey: 'tabs.home', icon: 'construct' },
];

function WorkshopTabs() {
  return <RoleTabs tabs={TABS} />;
}

const ROUTES = {
  Tabs: WorkshopTabs,
  ...sharedRoutes,
  ...applicationRoutes,
  ...settingsRoutes,
  ...workshopJobRoutes,
};

export default function WorkshopNavigator() {
  return <ScreenStack routes={ROUTES} />;
}
