export const libraryTabs = [];
