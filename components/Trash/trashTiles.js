export const trashTiles = [];
