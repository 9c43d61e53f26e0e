export const exportTiles = [];
