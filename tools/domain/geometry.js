// A point is [x, y], a size {width, height} and a box {x, y, width, height}.

export const clampNumber = (value, minimum, maximum) => Math.min(Math.max(value, minimum), maximum);

export const computePointDistance = ([x1, y1], [x2, y2]) => Math.hypot(x2 - x1, y2 - y1);

const computeSegmentDistance = (point, [x1, y1], [x2, y2]) => {
  const [dx, dy] = [x2 - x1, y2 - y1];
  const projection = ((point[0] - x1) * dx + (point[1] - y1) * dy) / (dx ** 2 + dy ** 2 || 1);
  const fraction = clampNumber(projection, 0, 1);
  return computePointDistance(point, [x1 + fraction * dx, y1 + fraction * dy]);
};

export const computePolylineDistance = (point, polyline) =>
  Math.min(
    ...polyline.map((start, index) =>
      computeSegmentDistance(point, start, polyline[index + 1] ?? start),
    ),
  );

/** Drops the points that lie within tolerance of the line (Ramer–Douglas–Peucker). */
export const simplifyPolyline = (points, tolerance) => {
  if (points.length <= 2) return points;
  const distances = points.map((point) => computeSegmentDistance(point, points[0], points.at(-1)));
  const maxDistance = Math.max(...distances);
  if (maxDistance <= tolerance) return [points[0], points.at(-1)];

  const index = distances.indexOf(maxDistance);
  return [
    ...simplifyPolyline(points.slice(0, index + 1), tolerance).slice(0, -1),
    ...simplifyPolyline(points.slice(index), tolerance),
  ];
};

export const computeBoundingBox = (points) => {
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  const [x, y] = [Math.min(...xValues), Math.min(...yValues)];
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
};

export const expandBox = ({ x, y, width, height }, margin) => ({
  x: x - margin,
  y: y - margin,
  width: width + 2 * margin,
  height: height + 2 * margin,
});

export const isPointInBox = ([pointX, pointY], { x, y, width, height }) =>
  pointX >= x && pointX <= x + width && pointY >= y && pointY <= y + height;

/** Scales size to the largest one that fits in bounds. */
export const fitSize = (size, bounds) => {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
};
