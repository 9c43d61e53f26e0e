export const checklistOperations = {};
