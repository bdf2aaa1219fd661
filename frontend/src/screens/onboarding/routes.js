import { safetyRoutes } from '../shared/safety/routes';
import WelcomeScreen from './WelcomeScreen';

export const onboardingRoutes = { Welcome: WelcomeScreen, ...safetyRoutes };
