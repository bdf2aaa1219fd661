import WorkshopProfileScreen from './WorkshopProfileScreen';

export const workshopProfileRoutes = { WorkshopProfile: WorkshopProfileScreen };
