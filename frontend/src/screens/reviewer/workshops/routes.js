export const workshopReviewRoutes = {};
