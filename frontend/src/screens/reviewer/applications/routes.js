import ApplicationCaseScreen from './ApplicationCaseScreen';

export const applicationReviewRoutes = { ApplicationCase: ApplicationCaseScreen };
