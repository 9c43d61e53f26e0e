export const cameraRoutes = [];
