export const tagTiles = [];
