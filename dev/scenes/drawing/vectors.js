export const addVectors = (...vectors) =>
  [0, 1, 2].map((axis) => vectors.reduce((sum, vector) => sum + vector[axis], 0));

export const scaleVector = (vector, factor) => vector.map((value) => value * factor);

export const subtractVectors = (a, b) => addVectors(a, scaleVector(b, -1));

export const normalizeVector = (vector) => scaleVector(vector, 1 / Math.hypot(...vector));

export const computeDotProduct = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const computeCrossProduct = (a, b) => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];
