export const uploadTabs = [];
