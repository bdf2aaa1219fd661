export const disputeReviewRoutes = {};
