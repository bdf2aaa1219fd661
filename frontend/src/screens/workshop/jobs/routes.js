export const workshopJobRoutes = {};
