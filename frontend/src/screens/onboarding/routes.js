import { safetyRoutes } from '../shared/safety/routes';
import CreateAccountScreen from './CreateAccountScreen';
import EmailCodeScreen from './EmailCodeScreen';
import WelcomeScreen from './WelcomeScreen';

export const onboardingRoutes = {
  Welcome: WelcomeScreen,
  CreateAccount: CreateAccountScreen,
  EmailCode: EmailCodeScreen,
  ...safetyRoutes,
};
