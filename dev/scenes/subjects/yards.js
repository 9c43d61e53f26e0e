import { createCanvas } from '../drawing/createCanvas';
import { COPPER, SIDING } from '../drawing/materials';
import { SHADOW, SOFT_SHADOW, shadeColor } from '../drawing/paint';
import { drawBox, drawPipe, getArcPoints } from '../drawing/solids';
import { createFloor, createSideWall, createWall } from '../drawing/surfaces';
import { drawLabel } from './fittings';
import { drawLawn, drawShrub, drawSky, drawTree } from './outdoors';

const BROKEN_PICKET_HEIGHTS = { 40: 0.55, 41: 0.3, 42: 0.85 };
const LOUVRES = { size: [2, 0.035], gap: 0.016, jointColor: '#23272b', variation: 0.02 };

export const drawFence = ({ isDamaged }) => {
  const canvas = createCanvas({ position: [1.7, 1.4, -2.9], target: [0, 1.1, 0] });
  const color = isDamaged ? '#968a7a' : '#cf9558';
  const wall = createWall(canvas, 0);
  drawSky(canvas);
  drawLawn(canvas, [-3, -2, 5, 3.5]);
  [-14, -9, -4.5, 0].forEach((x) => drawTree(canvas, [x, canvas.getRandom(5, 7), 9]));
  createFloor(canvas, 0).drawRectangle([-6, -0.35, 9, 0.45], SHADOW);
  [0.35, 1.4].forEach((y) =>
    drawBox(canvas, [-6, y, 0.02], [9, 0.09, 0.04], shadeColor(color, 0.75)),
  );
  for (let index = 0; index < 56; index++) {
    const x = -6.2 + index * 0.15;
    const height = (isDamaged && BROKEN_PICKET_HEIGHTS[index]) || 1.75;
    const picketColor = shadeColor(color, canvas.getRandom(0.85, 1.12));
    drawBox(canvas, [x, 0.03, 0], [0.135, height - 0.028, 0.02], picketColor);
    wall.drawPolygon(
      [
        [x, height],
        [x + 0.068, height + 0.08],
        [x + 0.135, height],
      ],
      picketColor,
    );
    for (let line = 0; line < 7; line++) {
      const grain = [
        x + canvas.getRandom(0.01, 0.125),
        canvas.getRandom(0.05, height / 2),
        0.003,
        height / 2,
      ];
      wall.drawRectangle(grain, shadeColor(picketColor, 0.85));
    }
    wall.drawEllipse(
      [x + 0.07, canvas.getRandom(0.1, height), 0.012, 0.02],
      shadeColor(color, 0.55),
    );
  }
  if (isDamaged) {
    canvas.drawLine(
      [
        [-0.3, 0.05, -0.3],
        [0.75, 0.05, -0.75],
      ],
      0.08,
      color,
    );
    canvas.drawLine(
      [
        [0.45, 0.02, -0.4],
        [-0.05, 1.05, -0.02],
      ],
      0.12,
      shadeColor(color, 1.15),
    );
  }
  drawShrub(canvas, [-1.7, 0.45, -0.4]);
  return canvas;
};

export const drawCondenser = () => {
  const canvas = createCanvas({
    position: [1.1, 1.6, -2.6],
    target: [0.08, 0.7, -0.6],
    focalLengthPx: 1700,
  });
  const wall = createWall(canvas, 0);
  drawLawn(canvas, [-1.8, -2, 3.2, 2]);
  wall.drawTiles([-5, 0.25, 8, 3], { ...SIDING, color: '#dccfb2' });
  wall.drawRectangle([-5, 0, 8, 0.25], '#98958c');
  wall.drawRectangle([-0.3, 0, 1, 0.85], SOFT_SHADOW);
  wall.drawRectangle([0.28, 1.07, 0.22, 0.3], SHADOW);
  drawPipe(
    canvas,
    0.03,
    '#7d848b',
    [0.35, 1.12, -0.04],
    ...getArcPoints([0.15, 0.7, -0.1], 0.2, 0, -90),
  );
  drawBox(canvas, [0.25, 1.1, -0.08], [0.2, 0.3, 0.08], '#9aa1a8');
  drawLabel(createWall(canvas, -0.08), [0.29, 1.22, 0.12, 0.12], '#d2402e');
  drawPipe(canvas, 0.05, '#33363a', [0.4, 0.2, -0.4], [0.66, 0.2, -0.3], [0.66, 0.5, -0.02]);
  drawPipe(canvas, 0.016, COPPER, [0.4, 0.14, -0.45], [0.72, 0.14, -0.33], [0.72, 0.5, -0.02]);
  createFloor(canvas, 0).drawRectangle([-0.5, -1.25, 1.2, 1.1], SHADOW);
  drawBox(canvas, [-0.52, 0, -1.22], [1.04, 0.07, 1], '#b9b5aa');
  createFloor(canvas, 0.07).drawRectangle([-0.42, -1.13, 0.92, 0.86], SHADOW);
  drawBox(canvas, [-0.4, 0.08, -1.1], [0.8, 0.76, 0.8], '#a9b0ae');
  const front = createWall(canvas, -1.1);
  [-0.35, 0.02].forEach((x) =>
    front.drawTiles([x, 0.14, 0.33, 0.6], { ...LOUVRES, color: '#a9b0ae' }),
  );
  const side = createSideWall(canvas, 0.4);
  side.drawTiles([-1.05, 0.14, 0.46, 0.6], { ...LOUVRES, color: '#7d8281' });
  drawLabel(side, [-0.54, 0.5, 0.18, 0.22], '#2c62a8');
  const top = createFloor(canvas, 0.84);
  top.drawEllipse([0, -0.7, 0.34], '#191c1f');
  top.drawEllipse([0, -0.7, 0.19], '#555b61', 0.45);
  for (let radius = 0.1; radius < 0.35; radius += 0.03) {
    top.drawEllipse([0, -0.7, radius], { fill: 'none', stroke: '#c3c9c8', 'stroke-width': 2.5 });
  }
  top.drawEllipse([0, -0.7, 0.085], 'url(#steel)');
  drawShrub(canvas, [-1.15, 0.4, -0.5]);
  return canvas;
};
