export const commentOperations = {};
