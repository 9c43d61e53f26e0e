export const projectTabs = [];
