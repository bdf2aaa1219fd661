import ApplicationCaseScreen from './ApplicationCaseScreen';
import PinScreen from './PinScreen';

export const applicationReviewRoutes = {
  ApplicationCase: ApplicationCaseScreen,
  ApplicationPin: PinScreen,
};
