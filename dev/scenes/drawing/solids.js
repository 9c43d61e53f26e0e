import { shadeColor } from './paint';
import { createFloor, createSideWall, createWall } from './surfaces';
import { addVectors } from './vectors';

const PIPE_BAND_COUNT = 7;

/** Draws the faces of a box that the camera sees, lit from above. */
export const drawBox = (canvas, [x, y, z], [width, height, depth], color) => {
  const [cameraX, cameraY] = canvas.position;
  if (cameraX < x || cameraX > x + width) {
    const side = createSideWall(canvas, cameraX < x ? x : x + width);
    side.drawRectangle([z, y, depth, height], shadeColor(color, 0.74));
  }
  if (cameraY < y || cameraY > y + height) {
    const face = createFloor(canvas, cameraY < y ? y : y + height);
    face.drawRectangle([x, z, width, depth], shadeColor(color, cameraY < y ? 0.6 : 1.1));
  }
  createWall(canvas, z).drawRectangle([x, y, width, height], color);
};

/** Draws a round pipe as ever narrower and lighter bands. */
export const drawPipe = (canvas, diameter, color, ...points) => {
  for (let band = 0; band < PIPE_BAND_COUNT; band++) {
    const fraction = band / PIPE_BAND_COUNT;
    const offset = [-0.16 * diameter * fraction, 0.16 * diameter * fraction, 0];
    canvas.drawLine(
      points.map((point) => addVectors(point, offset)),
      diameter * (1 - fraction),
      shadeColor(color, 0.55 + 0.62 * Math.sqrt(fraction)),
    );
  }
};

/** The points of an arc that faces the camera, counter-clockwise from 3 o'clock. */
export const getArcPoints = ([x, y, z], radius, startDegrees, endDegrees) =>
  Array.from({ length: 17 }, (_, index) => {
    const angle = ((startDegrees + ((endDegrees - startDegrees) * index) / 16) * Math.PI) / 180;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle), z];
  });

/** Draws an upright cylinder as a stack of discs, the farthest from the camera first. */
export const drawCylinder = (canvas, [x, y, z], [radius, height], fill) => {
  const cameraY = canvas.position[1];
  Array.from({ length: 121 }, (_, index) => y + (height * index) / 120)
    .sort((a, b) => Math.abs(b - cameraY) - Math.abs(a - cameraY))
    .forEach((level) => createFloor(canvas, level).drawEllipse([x, z, radius], fill));
};
