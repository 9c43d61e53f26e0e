export const tagRoutes = [];
