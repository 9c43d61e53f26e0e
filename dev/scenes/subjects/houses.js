import { createCanvas } from '../drawing/createCanvas';
import { BRICK, SHINGLES, TRIM } from '../drawing/materials';
import { SHADOW, shadeColor } from '../drawing/paint';
import { drawBox, drawPipe } from '../drawing/solids';
import { createFloor, createSideWall, createSurface, createWall } from '../drawing/surfaces';
import { drawPanelDoor, drawWindow } from './fittings';
import { drawLadder, drawLawn, drawShrub, drawSky, drawTree } from './outdoors';

const drawGableWall = (canvas, cladding) => {
  const x = Math.sign(canvas.position[0]) * 3.6;
  const wall = createSideWall(canvas, x);
  const color = shadeColor(cladding.color, 0.68);
  wall.drawTiles([0, 0, 6, 5.4], { ...cladding, color, jointColor: shadeColor(color, 0.75) });
  wall.drawPolygon(
    [
      [0, 5.38],
      [6, 5.38],
      [3, 7.9],
    ],
    color,
  );
  drawWindow(wall, [2.4, 3.4, 1.1, 1.3]);
  drawWindow(wall, [2.4, 1, 1.1, 1.4]);
  canvas.drawLine(
    [
      [x, 5.2, -0.3],
      [x, 7.9, 3],
      [x, 5.2, 6.3],
    ],
    0.18,
    shadeColor(TRIM, 0.85),
  );
};

const drawFacade = (canvas, { cladding, doorColor, shutterColor }) => {
  const wall = createWall(canvas, 0);
  wall.drawTiles([-3.6, 0, 7.2, 5.4], cladding);
  wall.drawRectangle([-3.6, 0, 7.2, 0.4], '#9b988f');
  wall.drawRectangle([-3.6, 4.85, 7.2, 0.5], SHADOW);
  const drawShutteredWindow = (u, v) => {
    drawPanelDoor(wall, [u - 0.48, v - 0.05, 0.38, 1.4], shutterColor);
    drawPanelDoor(wall, [u + 1, v - 0.05, 0.38, 1.4], shutterColor);
    drawWindow(wall, [u, v, 0.9, 1.3]);
  };
  [-2.75, -0.45, 1.85].forEach((u) => drawShutteredWindow(u, 3.5));
  [-2.75, 1.85].forEach((u) => drawShutteredWindow(u, 1.1));
  wall.drawRectangle([-0.62, 0.4, 1.24, 2.2], TRIM);
  drawPanelDoor(wall, [-0.48, 0.4, 0.96, 2.05], doorColor);
  wall.drawRectangle([-0.28, 1.7, 0.56, 0.5], 'url(#glass)');
  wall.drawEllipse([0.34, 1.35, 0.045], '#e3bd5c');
  wall.drawRectangle([-0.9, 2.2, 2, 0.5], SHADOW);
  [-3.55, 3.55].forEach((x) => drawPipe(canvas, 0.12, '#dedcd5', [x, 0.1, -0.06], [x, 5.2, -0.06]));
};

const drawPorch = (canvas) => {
  drawBox(canvas, [-1.2, 0, -1.2], [2.4, 0.38, 1.2], '#b9b5aa');
  drawBox(canvas, [-0.8, 0, -1.55], [1.6, 0.19, 0.35], '#b9b5aa');
  [-1.05, 0.89].forEach((x) => drawBox(canvas, [x, 0.38, -1.1], [0.16, 2.25, 0.16], TRIM));
  drawBox(canvas, [-1.2, 2.6, -1.2], [2.4, 0.2, 1.2], TRIM);
  const gable = [
    [-1.3, 2.8, -1.25],
    [0, 3.35, -1.25],
    [1.3, 2.8, -1.25],
  ];
  const side = Math.sign(canvas.position[0]);
  createSurface(canvas, gable[1], [side * 1.3, -0.55, 0], [0, 0, 1.25]).drawRectangle(
    [0, 0, 1, 1],
    '#3d434b',
  );
  canvas.drawPolygon(gable, shadeColor(TRIM, 0.92));
  canvas.drawLine(gable, 0.08, '#3d434b');
};

export const drawHouse = ({ cameraX, roofColor, treeColor, hasLadder, ...facade }) => {
  const canvas = createCanvas({
    position: [cameraX, 1.9, -13],
    target: [cameraX / 14, 3.7, 0],
    focalLengthPx: 1750,
  });
  drawSky(canvas);
  drawLawn(canvas, [cameraX / 3 - 6, -10, 12, 10]);
  for (let x = -24; x <= 24; x += 6) {
    drawTree(canvas, [x, canvas.getRandom(8, 12), 13], treeColor);
  }
  const ground = createFloor(canvas, 0);
  ground.drawRectangle([-3.8, -0.7, 8.6, 7], SHADOW);
  ground.drawTiles([-0.7, -12, 1.4, 10.5], {
    size: [4, 1.1],
    gap: 0.04,
    color: '#cbc6b9',
    variation: 0.04,
  });
  drawGableWall(canvas, facade.cladding);
  drawFacade(canvas, facade);
  const roof = createSurface(canvas, [0, 5.25, -0.4], [1, 0, 0], [0, 0.62, 0.78]);
  roof.drawTiles([-3.75, 0, 7.5, 4.4], { ...SHINGLES, size: [0.45, 0.24], color: roofColor });
  drawBox(canvas, [1.5, 7.1, 2], [0.7, 1.6, 0.6], BRICK.color);
  createWall(canvas, 2).drawTiles([1.5, 7.1, 0.7, 1.6], BRICK);
  drawBox(canvas, [1.44, 8.7, 1.94], [0.82, 0.1, 0.72], '#b9b5aa');
  drawBox(canvas, [-3.8, 5.14, -0.5], [7.6, 0.16, 0.5], TRIM);
  drawPorch(canvas);
  [-3.2, -2.2, 2.3, 3.3].forEach((x) => drawShrub(canvas, [x, canvas.getRandom(0.45, 0.62), -1.1]));
  if (hasLadder) {
    drawLadder(canvas, [-1.9, 0, -2.2], [-1.9, 6, -0.4]);
  }
  return canvas;
};
