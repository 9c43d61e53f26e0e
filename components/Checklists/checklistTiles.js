export const checklistTiles = [];
