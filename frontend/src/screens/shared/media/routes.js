export const mediaRoutes = {};
