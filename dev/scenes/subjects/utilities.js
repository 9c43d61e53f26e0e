import { createCanvas } from '../drawing/createCanvas';
import { CONCRETE_BLOCK, COPPER, LUMBER } from '../drawing/materials';
import { GLOW, SHADOW, SOFT_SHADOW } from '../drawing/paint';
import { drawBox, drawCylinder, drawPipe, getArcPoints } from '../drawing/solids';
import { createFloor, createSideWall, createSurface, createWall } from '../drawing/surfaces';
import { drawLabel } from './fittings';

const GALVANIZED = '#aab1b8';
const PVC = '#e0dfd9';
const VALVE_COLORS = ['#d2402e', '#2467c4'];

const drawBreakers = (canvas) => {
  const face = createWall(canvas, -0.1);
  face.drawRectangle([-0.17, 1.05, 0.34, 0.72], '#7f878f');
  drawBox(canvas, [-0.06, 1.65, -0.11], [0.12, 0.09, 0.01], '#1c1e22');
  drawBox(canvas, [-0.04, 1.685, -0.125], [0.08, 0.02, 0.015], '#d2402e');
  for (let row = 0; row < 15; row++) {
    const y = 1.08 + row * 0.036;
    for (const side of [-1, 1]) {
      const handleColor = canvas.getRandom(0, 1) < 0.25 ? VALVE_COLORS[row % 2] : '#565b62';
      drawBox(canvas, [side * 0.048 - 0.045, y, -0.108], [0.09, 0.033, 0.008], '#1c1e22');
      drawBox(canvas, [side * 0.032 - 0.012, y + 0.008, -0.12], [0.024, 0.017, 0.012], handleColor);
      face.drawRectangle([side * 0.13 - 0.03, y + 0.004, 0.06, 0.026], '#f4f1e6');
      face.drawRectangle(
        [side * 0.13 - 0.024, y + 0.015, canvas.getRandom(0.02, 0.048), 0.004],
        '#3a4a78',
      );
    }
  }
};

export const drawBreakerPanel = () => {
  const canvas = createCanvas({ position: [0.35, 1.55, -1.3], target: [-0.08, 1.48, 0] });
  const wall = createWall(canvas, 0);
  wall.drawTiles([-2, 0, 4, 3], CONCRETE_BLOCK);
  wall.drawRectangle([-0.4, 0.88, 0.8, 1.04], SHADOW);
  wall.drawTiles([-0.42, 0.9, 0.8, 1.03], {
    size: [2, 0.012],
    gap: 0,
    color: LUMBER,
    jointColor: LUMBER,
    variation: 0.05,
  });
  for (const [x, diameter] of [
    [-0.12, 0.025],
    [0, 0.06],
    [0.09, 0.025],
    [0.15, 0.025],
  ]) {
    wall.drawRectangle([x, 1.8, diameter, 0.8], SHADOW);
    drawPipe(canvas, diameter, GALVANIZED, [x, 1.8, -0.05], [x, 2.6, -0.05]);
    drawPipe(canvas, diameter * 1.35, GALVANIZED, [x, 1.8, -0.05], [x, 1.87, -0.05]);
  }
  drawPipe(canvas, 0.007, COPPER, [0.1, 1.02, -0.03], [0.1, 0.8, -0.01], [0.16, 0.3, -0.01]);
  wall.drawRectangle([-0.2, 0.94, 0.47, 0.84], SHADOW);
  drawBox(canvas, [-0.21, 1, -0.1], [0.42, 0.82, 0.1], '#a2aab2');
  drawBreakers(canvas);
  const door = createSurface(canvas, [-0.44, 0, -0.28], [0.83, 0, 0.56], [0, 1, 0]);
  wall.drawRectangle([-0.5, 0.98, 0.28, 0.75], SOFT_SHADOW);
  door.drawRectangle([0, 1.04, 0.32, 0.74], '#b4bbc2');
  door.drawRectangle([0.015, 1.055, 0.29, 0.71], '#99a1a9');
  drawLabel(door, [0.05, 1.36, 0.22, 0.35], '#2c62a8');
  drawLabel(door, [0.07, 1.14, 0.18, 0.14], '#ee7d1a');
  return canvas;
};

export const drawWaterHeater = () => {
  const canvas = createCanvas({ position: [0.6, 1.75, -2.6], target: [0, 1.1, -0.4] });
  const wall = createWall(canvas, 0);
  const floor = createFloor(canvas, 0);
  wall.drawTiles([-4, 0, 7, 3.4], CONCRETE_BLOCK);
  floor.drawTiles([-4, -3, 7, 3], { size: [3, 3], gap: 0.02, color: '#87857e' });
  wall.drawRectangle([-0.1, 0, 0.6, 1.35], { ...SOFT_SHADOW, opacity: 0.5 });
  floor.drawEllipse([0.1, -0.38, 0.42], SHADOW);
  drawCylinder(canvas, [0, 0, -0.4], [0.35, 0.05], '#4c5158');
  drawCylinder(canvas, [0, 0.05, -0.4], [0.29, 1], 'url(#steel)');
  drawCylinder(canvas, [0, 1.05, -0.4], [0.295, 0.04], '#4c5158');
  drawCylinder(canvas, [0, 1.09, -0.4], [0.29, 0.3], 'url(#steel)');
  createFloor(canvas, 1.39).drawEllipse([0, -0.4, 0.29], '#676e76');
  drawPipe(
    canvas,
    0.11,
    GALVANIZED,
    [0, 1.39, -0.4],
    [0, 2, -0.4],
    [-0.3, 2.3, -0.2],
    [-0.3, 3, -0.2],
  );
  [-1, 1].forEach((side, index) => {
    const x = side * 0.18;
    drawPipe(canvas, 0.028, COPPER, [x, 1.39, -0.45], [x, 1.9, -0.45], [side * 2, 1.9, -0.3]);
    drawPipe(canvas, 0.045, '#c9a24f', [x, 1.6, -0.45], [x, 1.68, -0.45]);
    drawPipe(canvas, 0.022, VALVE_COLORS[index], [x, 1.64, -0.48], [x + side * 0.13, 1.64, -0.48]);
  });
  drawPipe(canvas, 0.024, COPPER, [0.27, 1.22, -0.45], [0.35, 1.22, -0.45], [0.35, 0.15, -0.45]);
  drawLabel(createWall(canvas, -0.69), [-0.05, 0.62, 0.2, 0.3], '#f0c52e');
  drawPipe(
    canvas,
    0.024,
    '#dcb722',
    [0, 0.33, -0.72],
    ...getArcPoints([-0.35, 0.53, -0.6], 0.2, 270, 180),
    [-0.6, 1, -0.02],
  );
  drawBox(canvas, [-0.02, 0.26, -0.75], [0.15, 0.14, 0.06], '#2d3036');
  createWall(canvas, -0.75).drawEllipse([0.055, 0.33, 0.035], VALVE_COLORS[0]);
  return canvas;
};

export const drawSinkPlumbing = () => {
  const canvas = createCanvas({ position: [0.12, 0.42, -0.95], target: [0, 0.38, 0] });
  const wall = createWall(canvas, 0);
  wall.drawRectangle([-1, 0, 2, 1.2], '#c9b692');
  createFloor(canvas, 0).drawTiles([-1, -1, 2, 1], {
    size: [4, 0.012],
    gap: 0,
    color: '#bf9a66',
    jointColor: '#bf9a66',
    variation: 0.05,
  });
  [-0.36, 0.36].forEach((x) =>
    createSideWall(canvas, x).drawRectangle([-0.9, 0, 0.9, 1.2], '#8f7249'),
  );
  wall.drawEllipse([0, 0.3, 0.25], GLOW);
  wall.drawRectangle([-0.5, 0.6, 1, 0.5], { ...SOFT_SHADOW, opacity: 0.6 });
  canvas.drawLine(
    [[0, 0.7, 0], ...getArcPoints([0.07, 0.22, 0], 0.07, 180, 360), [0.14, 0.38, 0]],
    0.05,
    '#14100c',
    { opacity: 0.25, filter: SHADOW.filter },
  );
  [-0.23, 0.25].forEach((x, index) => {
    wall.drawEllipse([x, 0.27, 0.032], 'url(#steel)');
    drawPipe(
      canvas,
      0.013,
      GALVANIZED,
      [x, 0.28, -0.04],
      [x, 0.48, -0.04],
      [x * 0.9, 0.6, -0.04],
      [x * 0.6, 0.8, -0.04],
    );
    drawPipe(canvas, 0.024, '#c9a24f', [x, 0.255, -0.04], [x, 0.325, -0.04]);
    createWall(canvas, -0.07).drawEllipse([x, 0.27, 0.028, 0.015], VALVE_COLORS[index]);
  });
  wall.drawEllipse([0.11, 0.4, 0.048], 'url(#steel)');
  drawPipe(
    canvas,
    0.044,
    PVC,
    [-0.05, 0.66, -0.2],
    ...getArcPoints([0.015, 0.28, -0.2], 0.065, 180, 360),
    [0.08, 0.4, -0.2],
    [0.11, 0.4, 0],
  );
  [
    [-0.05, 0.52],
    [-0.05, 0.33],
    [0.08, 0.3],
  ].forEach(([x, y]) => {
    drawPipe(canvas, 0.06, PVC, [x, y, -0.2], [x, y + 0.026, -0.2]);
    createWall(canvas, -0.2).drawRectangle([x - 0.022, y - 0.004, 0.044, 0.004], '#8d8c86');
  });
  drawBox(canvas, [-0.29, 0.68, -0.4], [0.54, 0.3, 0.34], '#b4bbc2');
  createWall(canvas, -0.4).drawRectangle([-0.29, 0.68, 0.54, 0.3], 'url(#steel)');
  drawCylinder(canvas, [-0.05, 0.635, -0.2], [0.048, 0.045], 'url(#steel)');
  drawPipe(canvas, 0.044, PVC, [-0.05, 0.635, -0.2], [-0.05, 0.56, -0.2]);
  return canvas;
};
