export const profileRoutes = {};
