import { shadeColor } from './paint';
import { addVectors, scaleVector } from './vectors';

const ELLIPSE_POINT_COUNT = 48;

const getCorners = ([u, v, width, height]) => [
  [u, v],
  [u + width, v],
  [u + width, v + height],
  [u, v + height],
];

/** Draws on a plane in its own [u, v] coordinates. A rectangle is [u, v, width, height]. */
export const createSurface = (canvas, origin, uAxis, vAxis) => {
  const getPoint = ([u, v]) => addVectors(origin, scaleVector(uAxis, u), scaleVector(vAxis, v));

  const drawPolygon = (points, style) => canvas.drawPolygon(points.map(getPoint), style);

  const drawRectangle = (rectangle, style) => drawPolygon(getCorners(rectangle), style);

  const drawEllipse = ([u, v, radiusU, radiusV = radiusU], style, roughness = 0) => {
    const phase = canvas.getRandom(0, 100);
    const points = Array.from({ length: ELLIPSE_POINT_COUNT }, (_, index) => {
      const angle = (2 * Math.PI * index) / ELLIPSE_POINT_COUNT;
      const wave =
        Math.sin(3 * angle + phase) +
        Math.sin(5 * angle + 2 * phase) / 2 +
        Math.sin(11 * angle) / 5;
      const scale = 1 + roughness * wave;
      return [u + radiusU * scale * Math.cos(angle), v + radiusV * scale * Math.sin(angle)];
    });
    drawPolygon(points, style);
  };

  /** Covers a rectangle with courses of bricks, boards, shingles or tiles. */
  const drawTiles = ([u, v, width, height], { size, gap, color, jointColor, variation = 0.08 }) => {
    const [tileWidth, tileHeight] = size;
    drawRectangle([u, v, width, height], jointColor ?? shadeColor(color, 0.55));
    const tiles = [];
    for (let row = 0; row * tileHeight < height; row++) {
      const bottom = row * tileHeight + gap;
      const top = Math.min(height, (row + 1) * tileHeight);
      for (let start = (-(row % 2) * tileWidth) / 2; start < width; start += tileWidth) {
        const left = Math.max(0, start + gap / 2);
        const right = Math.min(width, start + tileWidth);
        const points = getCorners([u + left, v + bottom, right - left, top - bottom]).map(getPoint);
        tiles.push({ points, shade: 1 + canvas.getRandom(-variation, variation) });
      }
    }
    canvas.drawShadedPolygons(tiles, color, variation / 4);
  };

  return { getPoint, drawPolygon, drawRectangle, drawEllipse, drawTiles };
};

export const createWall = (canvas, z) => createSurface(canvas, [0, 0, z], [1, 0, 0], [0, 1, 0]);

export const createSideWall = (canvas, x) => createSurface(canvas, [x, 0, 0], [0, 0, 1], [0, 1, 0]);

export const createFloor = (canvas, y) => createSurface(canvas, [0, y, 0], [1, 0, 0], [0, 0, 1]);
