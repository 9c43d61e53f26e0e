import { createCanvas } from '../drawing/createCanvas';
import { LUMBER, OAK_FLOOR, TRIM } from '../drawing/materials';
import { GLOW, SHADOW, SOFT_SHADOW, shadeColor } from '../drawing/paint';
import { drawBox, drawCylinder, drawPipe, getArcPoints } from '../drawing/solids';
import { createFloor, createWall } from '../drawing/surfaces';
import { drawPanelDoor, drawWindow } from './fittings';
import { drawFoliage } from './outdoors';

const BRASS = '#c9a24f';
const CABINET_BLUE = '#35516b';
const SUBWAY_TILE = {
  size: [0.2, 0.08],
  gap: 0.006,
  color: '#e9ebe8',
  jointColor: '#b4b6b2',
  variation: 0.03,
};
const SUBFLOOR = { size: [2.4, 1.2], gap: 0.012, color: '#b8935f' };

const drawBaseCabinets = (canvas) => {
  const front = createWall(canvas, -0.6);
  createFloor(canvas, 0).drawRectangle([-4, -0.85, 6, 0.5], { ...SOFT_SHADOW, opacity: 0.55 });
  createWall(canvas, -0.54).drawRectangle([-4, 0, 6, 0.2], '#18232e');
  for (let x = -3.6; x < 2; x += 0.45) {
    drawPanelDoor(front, [x, 0.1, 0.45, 0.58], CABINET_BLUE);
    drawPanelDoor(front, [x, 0.68, 0.45, 0.2], CABINET_BLUE);
    [0.645, 0.78].forEach((y) =>
      drawPipe(canvas, 0.014, BRASS, [x + 0.15, y, -0.63], [x + 0.3, y, -0.63]),
    );
  }
  front.drawRectangle([-1.05, 0.1, 0.6, 0.78], 'url(#steel)');
  drawPipe(canvas, 0.025, '#8f969e', [-1, 0.78, -0.64], [-0.5, 0.78, -0.64]);
  drawBox(canvas, [-4, 0.88, -0.64], [6, 0.04, 0.64], '#dedbd3');
};

export const drawKitchen = () => {
  const canvas = createCanvas({ position: [1, 1.5, -3], target: [-0.1, 1.2, 0] });
  const wall = createWall(canvas, 0);
  createFloor(canvas, 0).drawTiles([-4, -3, 7, 3], OAK_FLOOR);
  wall.drawTiles([-4, 0.9, 6, 1.8], SUBWAY_TILE);
  createFloor(canvas, 2.65).drawRectangle([-5, -3, 8, 3], '#dcd9d1');
  drawWindow(wall, [-0.4, 1.28, 0.8, 0.95], 'url(#daylight)');
  for (const left of [-3.05, 0.65]) {
    wall.drawRectangle([left, 1.25, 2.4, 0.3], SOFT_SHADOW);
    drawBox(canvas, [left, 1.45, -0.33], [2.4, 1.2, 0.33], TRIM);
    for (let x = left; x < left + 2.3; x += 0.4) {
      drawPanelDoor(createWall(canvas, -0.33), [x, 1.45, 0.4, 1.08], TRIM);
      drawPipe(canvas, 0.014, BRASS, [x + 0.035, 1.52, -0.36], [x + 0.035, 1.66, -0.36]);
    }
  }
  drawBaseCabinets(canvas);
  const counter = createFloor(canvas, 0.92);
  counter.drawRectangle([-0.36, -0.54, 0.72, 0.4], 'url(#steel)');
  counter.drawRectangle([-0.33, -0.51, 0.66, 0.33], '#5d646c');
  drawPipe(
    canvas,
    0.026,
    BRASS,
    [0.05, 0.92, -0.09],
    ...getArcPoints([-0.04, 1.22, -0.12], 0.09, 0, 200),
  );
  drawCylinder(canvas, [-0.85, 0.92, -0.25], [0.07, 0.12], '#b8643c');
  drawFoliage(canvas, [-0.85, 1.15, -0.25], 0.14);
  drawBox(canvas, [0.68, 0.92, -0.06], [0.24, 0.34, 0.02], '#b98448');
  createFloor(canvas, 0).drawRectangle([-0.1, -1.5, 0.8, 0.5], GLOW);
  wall.drawEllipse([0, 1.75, 0.55], GLOW);
  return canvas;
};

const drawInsulation = (canvas, x) => {
  const wall = createWall(canvas, 0.07);
  wall.drawRectangle([x, 0, 0.4, 2.45], '#dc929b');
  for (let index = 0; index < 160; index++) {
    const tuft = [x + canvas.getRandom(0.05, 0.35), canvas.getRandom(0.05, 2.4), 0.06, 0.022];
    wall.drawEllipse(
      tuft,
      { fill: shadeColor('#e39ca4', canvas.getRandom(0.85, 1.12)), 'fill-opacity': 0.6 },
      0.2,
    );
  }
};

export const drawWallFraming = () => {
  const canvas = createCanvas({ position: [1.5, 1.45, -2.9], target: [-0.1, 1.2, 0] });
  const drawLumber = (corner, size) =>
    drawBox(canvas, corner, size, shadeColor(LUMBER, canvas.getRandom(0.92, 1.06)));
  const sheathing = createWall(canvas, 0.1);
  const floor = createFloor(canvas, 0);
  floor.drawTiles([-5, -3, 8, 3.1], SUBFLOOR);
  sheathing.drawTiles([-5, 0, 7, 2.8], {
    size: [0.09, 0.035],
    gap: 0,
    color: '#a47e48',
    jointColor: '#a47e48',
    variation: 0.15,
  });
  sheathing.drawRectangle([-0.4, 1.1, 0.8, 0.95], 'url(#daylight)');
  createFloor(canvas, 2.72).drawTiles([-5, -3, 8, 3.1], { ...SUBFLOOR, color: '#70573a' });
  [-3.2, -2.8, -2.4, -2, -1.6, -1.2, -0.8, 0.8].forEach((x) => drawInsulation(canvas, x));
  floor.drawRectangle([-4, -0.25, 6, 0.35], SOFT_SHADOW);
  drawLumber([-5, 0, 0], [7, 0.045, 0.1]);
  drawPipe(
    canvas,
    0.016,
    '#e6c229',
    [1.6, 0.7, 0.04],
    [0.4, 0.66, 0.04],
    [-0.4, 0.7, 0.04],
    [-3.6, 0.68, 0.04],
  );
  drawPipe(canvas, 0.016, '#e6c229', [0.5, 0.67, 0.04], [0.5, 2.45, 0.04]);
  for (let index = -10; index < 5; index++) {
    drawLumber([index * 0.4, 0.045, 0], [0.045, index === 0 ? 1 : 2.4, 0.1]);
    drawLumber([index * 0.4, 2.53, -2.5], [0.045, 0.19, 2.6]);
  }
  drawLumber([-0.36, 1.04, 0], [0.76, 0.06, 0.1]);
  drawLumber([-0.36, 2.03, 0], [0.76, 0.22, 0.1]);
  drawLumber([-5, 2.44, 0], [7, 0.09, 0.1]);
  drawBox(canvas, [0.45, 1.15, -0.02], [0.1, 0.12, 0.08], '#2467c4');
  drawBox(canvas, [-0.755, 0.4, -0.02], [0.07, 0.11, 0.08], '#2467c4');
  sheathing.drawEllipse([0, 1.55, 0.6], GLOW);
  floor.drawRectangle([-0.1, -1.2, 0.8, 0.6], GLOW);
  floor.drawEllipse([-0.5, -0.62, 0.21], SHADOW);
  drawCylinder(canvas, [-0.55, 0, -0.55], [0.15, 0.36], '#e06a1b');
  createFloor(canvas, 0.36).drawEllipse([-0.55, -0.55, 0.135], '#8a3d0e');
  return canvas;
};
