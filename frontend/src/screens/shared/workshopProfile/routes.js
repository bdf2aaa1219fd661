export const workshopProfileRoutes = {};
