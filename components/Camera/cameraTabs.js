export const cameraTabs = [];
