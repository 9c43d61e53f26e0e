export const annotationOperations = {};
