export const storageRoutes = [];
