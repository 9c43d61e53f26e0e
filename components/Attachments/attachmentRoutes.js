export const attachmentRoutes = [];
