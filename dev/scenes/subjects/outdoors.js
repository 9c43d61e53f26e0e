import { SHADOW, shadeColor } from '../drawing/paint';
import { drawPipe } from '../drawing/solids';
import { createFloor, createWall } from '../drawing/surfaces';
import { addVectors, scaleVector, subtractVectors } from '../drawing/vectors';

export const drawSky = (canvas) => {
  canvas.addElement('rect', { width: '100%', height: '100%', fill: 'url(#sky)' });
  for (let index = 0; index < 5; index++) {
    canvas.addElement('ellipse', {
      cx: canvas.getRandom(0, 1200),
      cy: canvas.getRandom(80, 520),
      rx: canvas.getRandom(220, 380),
      ry: canvas.getRandom(60, 100),
      fill: 'url(#cloud)',
    });
  }
};

/** Draws the ground, with blades of grass over [x, z, width, depth]. */
export const drawLawn = (canvas, [x, z, width, depth]) => {
  createFloor(canvas, 0).drawRectangle([-200, -40, 400, 240], '#5d8538');
  const blades = Array.from({ length: 9000 }, () => {
    const root = [canvas.getRandom(x, x + width), 0, canvas.getRandom(z, z + depth)];
    const tip = addVectors(root, [canvas.getRandom(-0.04, 0.04), canvas.getRandom(0.04, 0.1), 0]);
    return {
      points: [root, tip, addVectors(root, [0.016, 0, 0])],
      shade: canvas.getRandom(0.6, 1.3),
    };
  });
  canvas.drawShadedPolygons(blades, '#6f9a40', 0.1);
};

export const getLeafPoints = (canvas, [x, y, z], length) => {
  const angle = canvas.getRandom(0, Math.PI);
  return [1, 0.6, 0.45, 0.6, 1, 0.6, 0.45, 0.6].map((radius, index) => [
    x + length * radius * Math.cos(angle + (index * Math.PI) / 4),
    y + length * radius * Math.sin(angle + (index * Math.PI) / 4),
    z,
  ]);
};

export const drawFoliage = (canvas, [x, y, z], radius, color = '#4a7a35') => {
  createWall(canvas, z).drawEllipse([x, y, radius * 0.8], shadeColor(color, 0.5), 0.08);
  const leaves = Array.from({ length: 700 }, () => {
    const angle = canvas.getRandom(0, 2 * Math.PI);
    const distance = Math.sqrt(canvas.getRandom(0, 1)) * (1 + 0.1 * Math.sin(5 * angle + x));
    const [right, up] = [distance * Math.cos(angle), distance * Math.sin(angle)];
    const shade = 0.92 + 0.3 * up - 0.15 * right + canvas.getRandom(-0.22, 0.22);
    return {
      points: getLeafPoints(canvas, [x + radius * right, y + radius * up, z], radius * 0.08),
      shade,
    };
  });
  canvas.drawShadedPolygons(leaves, color, 0.08);
};

export const drawTree = (canvas, [x, height, z], color) => {
  drawPipe(canvas, height / 16, '#5a4532', [x, 0, z], [x + 0.1, height * 0.6, z]);
  drawFoliage(canvas, [x, height * 0.75, z], height * 0.28, color);
  drawFoliage(canvas, [x + height * 0.18, height * 0.52, z], height * 0.24, color);
  drawFoliage(canvas, [x - height * 0.18, height * 0.55, z], height * 0.24, color);
};

export const drawShrub = (canvas, [x, radius, z], color) => {
  createFloor(canvas, 0).drawEllipse([x + radius / 4, z, radius * 1.2], SHADOW);
  drawFoliage(canvas, [x, radius * 0.8, z], radius, color);
};

export const drawLadder = (canvas, foot, top) => {
  const across = [0.42, 0, 0];
  for (let fraction = 0.07; fraction < 1; fraction += 0.08) {
    const start = addVectors(foot, scaleVector(subtractVectors(top, foot), fraction));
    drawPipe(canvas, 0.04, '#c9ced4', start, addVectors(start, across));
  }
  drawPipe(canvas, 0.07, '#e8701a', foot, top);
  drawPipe(canvas, 0.07, '#e8701a', addVectors(foot, across), addVectors(top, across));
};
