import WorkshopCaseScreen from './WorkshopCaseScreen';

export const workshopReviewRoutes = { WorkshopCase: WorkshopCaseScreen };
