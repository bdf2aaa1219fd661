import NearbyWorkshopsScreen from './NearbyWorkshopsScreen';

export const homeRoutes = { NearbyWorkshops: NearbyWorkshopsScreen };
