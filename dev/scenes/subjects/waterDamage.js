import { createCanvas } from '../drawing/createCanvas';
import { OAK_FLOOR, TRIM } from '../drawing/materials';
import { GLOW, SHADOW, SOFT_SHADOW, shadeColor } from '../drawing/paint';
import { drawBox, drawPipe } from '../drawing/solids';
import { createFloor, createSideWall, createWall } from '../drawing/surfaces';
import { drawWindow } from './fittings';

const STAIN_RING = {
  fill: '#b07a2c',
  'fill-opacity': 0.17,
  stroke: '#7c4d17',
  'stroke-opacity': 0.4,
  'stroke-width': 4,
};

// The bars of a seven-segment digit, as [u, v, width, height] in a cell of 5 by 9.
const SEGMENTS = {
  a: [0, 8, 5, 1],
  b: [4, 4, 1, 5],
  c: [4, 0, 1, 5],
  d: [0, 0, 5, 1],
  e: [0, 0, 1, 5],
  f: [0, 4, 1, 5],
  g: [0, 4, 5, 1],
};
const SEGMENTS_BY_DIGIT = { 2: 'abdeg', 8: 'abcdefg' };

const drawStain = (surface, [u, v, radiusU, radiusV]) => {
  surface.drawEllipse([u, v, radiusU, radiusV], { ...SOFT_SHADOW, fill: '#c4933f' });
  for (const scale of [1, 0.74, 0.45]) {
    surface.drawEllipse([u, v, radiusU * scale, radiusV * scale], STAIN_RING, 0.09);
  }
  surface.drawEllipse([u, v, radiusU / 5, radiusV / 5], { ...SHADOW, fill: '#54330f' }, 0.2);
};

export const drawCeilingStain = () => {
  const canvas = createCanvas({ position: [1.9, 1.3, -2.5], target: [0.6, 2.35, -0.4] });
  const ceiling = createFloor(canvas, 2.5);
  const walls = [createWall(canvas, 0), createSideWall(canvas, 0)];
  ceiling.drawRectangle([0, -5, 5, 5], '#e6e3db');
  walls[0].drawRectangle([0, 0, 5, 2.5], '#a3b7b0');
  walls[1].drawRectangle([-5, 0, 5, 2.5], '#879c96');
  walls[0].drawRectangle([-0.1, 0, 0.25, 2.5], SOFT_SHADOW);
  walls[0].drawRectangle([0, 2.3, 3, 0.25], SOFT_SHADOW);
  walls[0].drawRectangle([0, 2.41, 5, 0.09], TRIM);
  walls[1].drawRectangle([-5, 2.41, 5, 0.09], shadeColor(TRIM, 0.88));
  drawWindow(walls[0], [0.65, 0.8, 1, 1.25], 'url(#daylight)');
  for (let x = 0.36; x < 0.66; x += 0.055) {
    drawPipe(canvas, 0.065, '#d3c5a9', [x, 2.2, -0.08], [x, 0.2, -0.08]);
  }
  drawPipe(canvas, 0.025, '#3a3632', [0.26, 2.22, -0.08], [2, 2.22, -0.08]);
  ceiling.drawEllipse([1.4, -0.5, 0.7, 0.4], GLOW);
  drawStain(ceiling, [0.85, -0.85, 0.46, 0.5]);
  return canvas;
};

const drawDigit = (surface, digit, [u, v]) => {
  for (const name of SEGMENTS_BY_DIGIT[digit]) {
    const [left, bottom, width, height] = SEGMENTS[name].map((value) => value * 0.004);
    surface.drawRectangle([u + left, v + bottom, width, height], '#1c2a20');
  }
};

export const drawMoistureMeter = () => {
  const canvas = createCanvas({
    position: [0.18, 0.42, -0.6],
    target: [0, 0.22, 0],
    focalLengthPx: 1500,
  });
  const wall = createWall(canvas, 0);
  const face = createWall(canvas, -0.06);
  wall.drawRectangle([-2, 0, 4, 2], '#c3cfc7');
  drawStain(wall, [-0.03, 0.12, 0.34, 0.34]);
  createFloor(canvas, 0).drawTiles([-2, -1, 4, 1], OAK_FLOOR);
  drawBox(canvas, [-2, 0, -0.015], [4, 0.09, 0.015], shadeColor(TRIM, 0.93));
  wall.drawRectangle([-0.05, 0.1, 0.12, 0.23], SHADOW);
  [-0.02, 0.02].forEach((x) => drawPipe(canvas, 0.005, '#b9c0c7', [x, 0.35, -0.04], [x, 0.39, 0]));
  drawBox(canvas, [-0.055, 0.13, -0.06], [0.11, 0.22, 0.035], '#e5ac14');
  face.drawRectangle([-0.046, 0.14, 0.092, 0.2], '#24272c');
  face.drawRectangle([-0.037, 0.265, 0.074, 0.062], '#b7d3b0');
  drawDigit(face, 2, [-0.024, 0.278]);
  drawDigit(face, 8, [0.004, 0.278]);
  ['#46b657', '#46b657', '#f0c52e', '#f0c52e', '#ff4b3a'].forEach((color, index) =>
    face.drawRectangle([-0.036 + index * 0.015, 0.242, 0.012, 0.01], color),
  );
  face.drawEllipse([0, 0.205, 0.016], '#d2402e');
  [-0.022, 0.022].forEach((x) => face.drawEllipse([x, 0.168, 0.01], '#70767e'));
  return canvas;
};
