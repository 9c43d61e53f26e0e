export const annotationRoutes = [];
