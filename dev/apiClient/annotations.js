import { randomUUID } from 'node:crypto';

import { ANNOTATION_COLORS, LAYER_VERSION } from '../../constants/annotation';

/** A circle, an arrow and a label, placed in proportion to a photo of this size. */
export const buildLayer = ({ width, height }, text = 'Active leak') => {
  const buildShape = (type, fractions, fields) => ({
    id: type,
    type,
    color: ANNOTATION_COLORS.red,
    strokeWidth: Math.ceil(Math.max(width, height) / 110),
    points: fractions.map(([x, y]) => [Math.round(x * width), Math.round(y * height)]),
    ...fields,
  });
  const shapes = [
    buildShape('circle', [
      [0.3, 0.15],
      [0.8, 0.5],
    ]),
    buildShape('arrow', [
      [0.24, 0.7],
      [0.38, 0.49],
    ]),
    buildShape('text', [[0.24, 0.77]], { text, fontSize: Math.ceil(Math.min(width, height) / 20) }),
  ];
  return { version: LAYER_VERSION, width, height, shapes };
};

/** Saves a layer with no flattened copy, and resolves with the capture. */
export const createAnnotation = ({ api }, { capture, layer = buildLayer(capture) }) =>
  api.post(`/captures/${capture.id}/annotations`, { id: randomUUID(), layer });
