import { layOutText } from './annotationText';
import {
  clampNumber,
  computeBoundingBox,
  computePointDistance,
  computePolylineDistance,
  isPointInBox,
} from './geometry';

const ARROWHEAD_ANGLE_RADIANS = Math.PI / 6;
const ARROWHEAD_STROKE_WIDTHS = 5.5;
const ELLIPSE_SEGMENT_COUNT = 96;

const buildArrowOutline = ({ points: [tail, tip], strokeWidth }) => {
  const direction = Math.atan2(tail[1] - tip[1], tail[0] - tip[0]);
  const length = Math.min(
    ARROWHEAD_STROKE_WIDTHS * strokeWidth,
    computePointDistance(tail, tip) / 2,
  );
  const [left, right] = [-ARROWHEAD_ANGLE_RADIANS, ARROWHEAD_ANGLE_RADIANS].map((angle) => [
    tip[0] + length * Math.cos(direction + angle),
    tip[1] + length * Math.sin(direction + angle),
  ]);
  return [tail, tip, left, tip, right];
};

const buildEllipseOutline = ({ points }) => {
  const { x, y, width, height } = computeBoundingBox(points);
  return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return [x + (width * (1 + Math.cos(angle))) / 2, y + (height * (1 + Math.sin(angle))) / 2];
  });
};

const buildRectangleOutline = ({ points: [start, end] }) => [
  start,
  [end[0], start[1]],
  end,
  [start[0], end[1]],
  start,
];

const OUTLINE_BUILDERS = {
  arrow: buildArrowOutline,
  circle: buildEllipseOutline,
  rectangle: buildRectangleOutline,
  freehand: ({ points }) => points,
};

/** Returns the polyline that is drawn and hit-tested for any shape but text. */
export const buildOutline = (shape) => OUTLINE_BUILDERS[shape.type](shape);

export const computeShapeBox = (shape) =>
  shape.type === 'text' ? layOutText(shape).box : computeBoundingBox(buildOutline(shape));

const computeShapeDistance = (shape, point) => {
  if (shape.type !== 'text') return computePolylineDistance(point, buildOutline(shape));
  return isPointInBox(point, computeShapeBox(shape)) ? 0 : Infinity;
};

const isEnclosingShape = (shape, point) =>
  ['circle', 'rectangle'].includes(shape.type) && isPointInBox(point, computeShapeBox(shape));

/** Returns the topmost shape within tolerance of point, else the topmost one around it. */
export const findShapeAt = (shapes, point, tolerance) =>
  shapes.findLast((shape) => computeShapeDistance(shape, point) <= tolerance) ??
  shapes.findLast((shape) => isEnclosingShape(shape, point));

/** Moves a shape by [dx, dy], but not past the edges of an image of imageSize. */
export const translateShape = (shape, [dx, dy], imageSize) => {
  const { x, y, width, height } = computeShapeBox(shape);
  const offsetX = Math.round(clampNumber(dx, -x, imageSize.width - x - width));
  const offsetY = Math.round(clampNumber(dy, -y, imageSize.height - y - height));
  return {
    ...shape,
    points: shape.points.map((point) => [point[0] + offsetX, point[1] + offsetY]),
  };
};
