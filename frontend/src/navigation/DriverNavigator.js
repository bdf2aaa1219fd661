import { bookingRoutes } from '../screens/driver/booking/routes';
import HomeScreen from '../screens/driver/home/HomeScreen';
import { homeRoutes } from '../screens/driver/home/routes';
import { requestRoutes } from '../screens/driver/requests/routes';
import { reviewRoutes } from '../screens/driver/reviews/routes';
import { vehicleRoutes } from '../screens/driver/vehicles/routes';
import VehiclesScreen from '../screens/driver/vehicles/VehiclesScreen';
import JobsScreen from '../screens/shared/jobs/JobsScreen';
import { safetyRoutes } from '../screens/shared/safety/routes';
import JobPrefetcher from './JobPrefetcher';
import RoleTabs from './RoleTabs';
import ScreenStack from './ScreenStack';
import { sharedRoutes } from './sharedRoutes';

const TABS = [
  { name: 'Jobs', component: JobsScreen, titleKey: 'tabs.jobs', icon: 'receipt' },
  { name: 'Vehicles', component: VehiclesScreen, titleKey: 'tabs.vehicles', icon: 'car-sport' },
  { name: 'Home', component: HomeScreen, titleKey: 'tabs.home', icon: 'map' },
];

function DriverTabs() {
  return <RoleTabs tabs={TABS} />;
}

const ROUTES = {
  Tabs: DriverTabs,
  ...sharedRoutes,
  ...homeRoutes,
  ...requestRoutes,
  ...bookingRoutes,
  ...reviewRoutes,
  ...vehicleRoutes,
  ...safetyRoutes,
};

export default function DriverNavigator() {
  return (
    <>
      <JobPrefetcher />
      <ScreenStack routes={ROUTES} />
    </>
  );
}
