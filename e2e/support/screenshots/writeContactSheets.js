import path from 'node:path';

import sharp from 'sharp';

import { JPEG_QUALITY, listScreenshotPaths } from './screenshotFiles';

const MAX_SHEET_WIDTH_PX = 2100;
const MAX_TILE_SIZE = { width: 1000, height: 844 };
const ROW_COUNT = 2;
const GAP_PX = 16;
const LABEL_HEIGHT_PX = 28;

const loadTile = async (screenshotPath) => {
  const { data, info } = await sharp(screenshotPath)
    .resize({ ...MAX_TILE_SIZE, fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const label = Buffer.from(
    `<svg width="${info.width}" height="${LABEL_HEIGHT_PX}">
      <text y="19" font-family="sans-serif" font-size="18" fill="white">${path.parse(screenshotPath).name}</text>
    </svg>`,
  );
  return { image: { input: data, raw: info }, label, width: info.width, height: info.height };
};

const writeSheet = (tiles, { columnCount, cellWidth, cellHeight }, sheetPath) => {
  const layers = tiles.flatMap(({ image, label }, index) => {
    const left = GAP_PX + (index % columnCount) * cellWidth;
    const top = GAP_PX + Math.floor(index / columnCount) * cellHeight;
    return [
      { input: label, left, top },
      { ...image, left, top: top + LABEL_HEIGHT_PX },
    ];
  });
  const width = GAP_PX + Math.min(columnCount, tiles.length) * cellWidth;
  const height = GAP_PX + Math.ceil(tiles.length / columnCount) * cellHeight;
  return sharp({ create: { width, height, channels: 3, background: '#4a5058' } })
    .composite(layers)
    .jpeg({ quality: JPEG_QUALITY })
    .toFile(sheetPath);
};

/** Writes <groupDirectory>-1.jpg, -2.jpg and so on, and resolves with their paths. */
export const writeContactSheets = async (groupDirectory) => {
  const tiles = await Promise.all(listScreenshotPaths(groupDirectory).map(loadTile));
  const cellWidth = Math.max(...tiles.map(({ width }) => width)) + GAP_PX;
  const cellHeight = Math.max(...tiles.map(({ height }) => height)) + LABEL_HEIGHT_PX + GAP_PX;
  const columnCount = Math.floor(MAX_SHEET_WIDTH_PX / cellWidth);
  const sheetPaths = [];
  while (tiles.length > 0) {
    const sheetPath = `${groupDirectory}-${sheetPaths.length + 1}.jpg`;
    const sheetTiles = tiles.splice(0, columnCount * ROW_COUNT);
    await writeSheet(sheetTiles, { columnCount, cellWidth, cellHeight }, sheetPath);
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
};
