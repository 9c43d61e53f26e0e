export const tagOperations = {};
