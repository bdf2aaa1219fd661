import { chatRoutes } from '../screens/shared/chat/routes';
import { disputeRoutes } from '../screens/shared/disputes/routes';
import { mediaRoutes } from '../screens/shared/media/routes';
import { workshopProfileRoutes } from '../screens/shared/workshopProfile/routes';

/** The routes that every role has. */
export const sharedRoutes = {
  ...chatRoutes,
  ...mediaRoutes,
  ...workshopProfileRoutes,
  ...disputeRoutes,
};
