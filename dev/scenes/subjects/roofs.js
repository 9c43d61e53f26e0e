import { createCanvas } from '../drawing/createCanvas';
import { BRICK, SHINGLES, SIDING, TRIM } from '../drawing/materials';
import { GLOW, SHADOW, SOFT_SHADOW, shadeColor } from '../drawing/paint';
import { drawBox, drawCylinder, drawPipe } from '../drawing/solids';
import { createFloor, createSideWall, createSurface, createWall } from '../drawing/surfaces';
import { addVectors } from '../drawing/vectors';
import { drawWindow } from './fittings';
import { drawFoliage, drawSky, getLeafPoints } from './outdoors';

const WORN_SHINGLES = { ...SHINGLES, color: '#857666' };
const CHALK = { fill: 'none', stroke: '#ffe45c', 'stroke-width': 6, opacity: 0.9 };
const LEAF_COLORS = ['#b5601f', '#d2952f', '#7b4420', '#9c3a1c'];

const createSlope = (canvas) => createSurface(canvas, [0, 0, 0], [1, 0, 0], [0, 0.5, 0.866]);

const drawSlope = (canvas, shingles) => {
  const slope = createSlope(canvas);
  drawSky(canvas);
  for (let x = -16; x <= 12; x += 3.5) {
    drawFoliage(canvas, [x, canvas.getRandom(1, 3.4), 20], 2.8);
  }
  slope.drawTiles([-6, 0, 12, 3.5], shingles);
  slope.drawTiles([-6, 3.45, 12, 0.2], { ...shingles, size: [0.2, 0.2], gap: 0.035 });
  slope.drawEllipse([-0.9, 2.2, 1.3, 0.8], { ...GLOW, opacity: 0.13 });
  return slope;
};

const drawVentPipe = (canvas, slope, [u, v]) => {
  const base = slope.getPoint([u, v]);
  slope.drawRectangle([u - 0.17, v - 0.2, 0.34, 0.38], 'url(#steel)');
  slope.drawRectangle([u, v - 0.05, 0.6, 0.12], SHADOW);
  drawCylinder(canvas, addVectors(base, [0, -0.03, 0]), [0.09, 0.06], '#22252a');
  drawPipe(canvas, 0.085, '#d9d7d0', addVectors(base, [0, 0.03, 0]), addVectors(base, [0, 0.4, 0]));
  createFloor(canvas, base[1] + 0.4).drawEllipse([base[0], base[2], 0.043], '#33363b');
};

const drawStormDamage = (slope) => {
  slope.drawRectangle([-0.64, 1.4, 0.96, 0.28], '#1f2024');
  slope.drawRectangle([-0.48, 1.26, 0.64, 0.7], '#1f2024');
  slope.drawEllipse([-0.16, 1.55, 0.24, 0.13], '#c39a62', 0.14);
  slope.drawPolygon(
    [
      [0.2, 1],
      [0.56, 1.12],
      [0.5, 1.32],
      [0.12, 1.2],
    ],
    SHADOW,
  );
  slope.drawPolygon(
    [
      [0.18, 1.04],
      [0.52, 1.16],
      [0.45, 1.36],
      [0.11, 1.24],
    ],
    '#a0917e',
  );
  [
    [-0.2, 0.75],
    [0.3, 0.55],
    [0.58, 0.86],
    [-0.55, 1.08],
    [0.02, 0.36],
  ].forEach(([u, v]) => {
    slope.drawEllipse([u, v, 0.024], '#2c2926', 0.15);
    slope.drawEllipse([u, v, 0.08], CHALK, 0.03);
  });
};

export const drawRoof = ({ isDamaged }) => {
  const canvas = createCanvas({ position: [0.6, 1.75, -1], target: [0, 0.95, 1.6] });
  const slope = drawSlope(canvas, isDamaged ? WORN_SHINGLES : SHINGLES);
  drawVentPipe(canvas, slope, [0.5, 2.2]);
  if (isDamaged) {
    drawStormDamage(slope);
  }
  return canvas;
};

export const drawChimney = () => {
  const canvas = createCanvas({ position: [1.7, 1.7, -1.2], target: [0.1, 1.55, 1.5] });
  const slope = drawSlope(canvas, WORN_SHINGLES);
  const side = createSideWall(canvas, 0.4);
  slope.drawPolygon(
    [
      [0.4, 1.5],
      [1.7, 2.3],
      [1.6, 3.1],
      [0.4, 2.3],
    ],
    SHADOW,
  );
  side.drawTiles([1.3, 1.07, 0.6, 1.36], { ...BRICK, color: '#733a2b', jointColor: '#8f8578' });
  side.drawPolygon(
    [
      [1.3, 0.75],
      [1.9, 1.1],
      [1.9, 1.28],
      [1.6, 1.28],
      [1.6, 1.18],
      [1.45, 1.18],
      [1.45, 1.08],
      [1.3, 1.08],
    ],
    '#666d75',
  );
  const front = createWall(canvas, 1.3);
  front.drawTiles([-0.45, 0.75, 0.85, 1.68], BRICK);
  front.drawRectangle([-0.46, 0.75, 0.87, 0.2], 'url(#steel)');
  slope.drawRectangle([-0.52, 1.36, 1, 0.15], 'url(#steel)');
  front.drawEllipse([0.15, 0.83, 0.2, 0.06], { ...SHADOW, fill: '#9a4a17', opacity: 0.7 }, 0.2);
  front.drawRectangle([-0.45, 2.3, 0.85, 0.14], SHADOW);
  drawBox(canvas, [-0.18, 2.5, 1.42], [0.32, 0.3, 0.3], '#c2703f');
  drawBox(canvas, [-0.52, 2.43, 1.23], [0.99, 0.09, 0.74], '#c4c0b5');
  return canvas;
};

export const drawGutter = () => {
  const canvas = createCanvas({ position: [1.5, 0.6, -1.2], target: [0.2, -0.12, 0] });
  const wall = createWall(canvas, 0.3);
  wall.drawTiles([-12, -9, 15, 9], { ...SIDING, color: '#7d9cb3' });
  drawWindow(wall, [-1.5, -1.9, 0.9, 1.2]);
  wall.drawRectangle([-6, -0.6, 8, 0.6], { ...SOFT_SHADOW, opacity: 0.55 });
  wall.drawRectangle([0.5, -3, 0.12, 2.5], SHADOW);
  drawPipe(
    canvas,
    0.085,
    '#dad8d0',
    [0.45, -0.15, -0.08],
    [0.45, -0.3, -0.08],
    [0.45, -0.58, 0.24],
    [0.45, -3, 0.24],
  );
  const fascia = createWall(canvas, 0.02);
  fascia.drawRectangle([-9, -0.26, 12, 0.26], shadeColor(TRIM, 0.8));
  createFloor(canvas, -0.04).drawRectangle([-9, -0.16, 12, 0.2], '#2f241a');
  createSlope(canvas).drawTiles([-15, 0, 18, 5], WORN_SHINGLES);
  for (let index = 0; index < 900; index++) {
    const point = [
      -5 + index * 0.0075,
      canvas.getRandom(-0.04, 0.01),
      canvas.getRandom(-0.13, -0.01),
    ];
    canvas.drawPolygon(
      getLeafPoints(canvas, point, 0.036),
      shadeColor(LEAF_COLORS[index % 4], canvas.getRandom(0.65, 1.2)),
    );
  }
  const face = createWall(canvas, -0.16);
  face.drawRectangle([-9, -0.18, 12, 0.15], shadeColor(TRIM, 0.78));
  face.drawRectangle([-9, -0.125, 12, 0.07], shadeColor(TRIM, 0.93));
  face.drawEllipse([0.5, -0.11, 0.06, 0.06], { ...SHADOW, fill: '#6b4a22' }, 0.2);
  drawBox(canvas, [-9, -0.045, -0.175], [12, 0.02, 0.02], shadeColor(TRIM, 0.95));
  return canvas;
};
