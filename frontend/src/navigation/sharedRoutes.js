import { chatRoutes } from '../screens/shared/chat/routes';
import { disputeRoutes } from '../screens/shared/disputes/routes';
import { jobRoutes } from '../screens/shared/jobs/routes';
import { mediaRoutes } from '../screens/shared/media/routes';
import { profileRoutes } from '../screens/shared/profile/routes';
import { workshopProfileRoutes } from '../screens/shared/workshopProfile/routes';

/** The routes that every role has. */
export const sharedRoutes = {
  ...chatRoutes,
  ...mediaRoutes,
  ...profileRoutes,
  ...workshopProfileRoutes,
  ...disputeRoutes,
  ...jobRoutes,
};
