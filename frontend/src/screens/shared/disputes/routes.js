export const disputeRoutes = {};
