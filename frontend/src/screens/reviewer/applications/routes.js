export const applicationReviewRoutes = {};
