import { ANNOTATION_COLORS, MAX_SHAPE_COUNT } from '../../constants/annotation';
import { computeShapeBox, translateShape } from './annotationShapes';
import { INITIAL_ZOOM } from './annotationZoom';
import {
  clampNumber,
  computeBoundingBox,
  expandBox,
  isPointInBox,
  simplifyPolyline,
} from './geometry';

// The editor's transitions, each (state, params) => state. Points and the touch tolerance are in
// the pixels of an image of imageSize.

const STROKE_WIDTHS_PER_LONG_EDGE = 110;
const FONT_SIZES_PER_SHORT_EDGE = 20;
// Keeps a layer of MAX_SHAPE_COUNT lines under the server's 1 MiB limit on a JSON body.
const MAX_FREEHAND_POINT_COUNT = 120;

export const createEditorState = (shapes) => ({
  shapes,
  undoStack: [],
  redoStack: [],
  tool: 'arrow',
  color: ANNOTATION_COLORS.red,
  selectedId: null,
  zoom: INITIAL_ZOOM,
  touchOrigin: null,
  // The shape under the finger. It joins `shapes` when the drag ends.
  drag: null,
});

export const selectSelectedShape = ({ shapes, selectedId }) =>
  shapes.find(({ id }) => id === selectedId);

export const selectIsFull = ({ shapes }) => shapes.length >= MAX_SHAPE_COUNT;

const commitShapes = (state, shapes) => ({
  ...state,
  shapes,
  undoStack: [...state.undoStack, state.shapes],
  redoStack: [],
});

const replaceShape = (state, shape) =>
  commitShapes(
    state,
    state.shapes.map((current) => (current.id === shape.id ? shape : current)),
  );

const snapToImage = ([x, y], { width, height }) => [
  Math.round(clampNumber(x, 0, width)),
  Math.round(clampNumber(y, 0, height)),
];

const createShape = ({ tool, color }, { id, point, imageSize }) => ({
  id,
  type: tool,
  color,
  strokeWidth: Math.ceil(Math.max(imageSize.width, imageSize.height) / STROKE_WIDTHS_PER_LONG_EDGE),
  points: [snapToImage(point, imageSize)],
});

const limitPointCount = (points, tolerance) => {
  const simplified = simplifyPolyline(points, tolerance);
  return simplified.length > MAX_FREEHAND_POINT_COUNT
    ? limitPointCount(simplified, tolerance * 2)
    : simplified;
};

export const setTool = (state, tool) => ({ ...state, tool, selectedId: null });

export const setSelection = (state, selectedId) => ({ ...state, selectedId });

/** Sets the color of new shapes, and of the selected one. */
export const setColor = (state, color) => {
  const shape = selectSelectedShape(state);
  const isRecolored = shape && shape.color !== color;
  return { ...(isRecolored ? replaceShape(state, { ...shape, color }) : state), color };
};

/** Records where a finger came down, which is before it is known to be a drag. */
export const setTouchOrigin = (state, touchOrigin) => ({ ...state, touchOrigin });

/** A drag that starts on the selected shape moves it. Any other draws with the current tool. */
export const startDrag = (state, { id, imageSize, tolerance }) => {
  const point = state.touchOrigin;
  const shape = selectSelectedShape(state);
  if (shape && isPointInBox(point, expandBox(computeShapeBox(shape), tolerance))) {
    return { ...state, drag: { shape, isMove: true } };
  }
  const canDraw = state.tool !== 'text' && !selectIsFull(state);
  const drag = canDraw
    ? { shape: createShape(state, { id, point, imageSize }), isMove: false }
    : null;
  return { ...state, selectedId: null, drag };
};

const computeDraggedShape = (state, { point, imageSize }) => {
  const { shape, isMove } = state.drag;
  if (isMove) {
    const offset = [point[0] - state.touchOrigin[0], point[1] - state.touchOrigin[1]];
    return translateShape(selectSelectedShape(state), offset, imageSize);
  }
  const fixedPoints = shape.type === 'freehand' ? shape.points : [shape.points[0]];
  return { ...shape, points: [...fixedPoints, snapToImage(point, imageSize)] };
};

export const continueDrag = (state, params) =>
  state.drag
    ? { ...state, drag: { ...state.drag, shape: computeDraggedShape(state, params) } }
    : state;

export const cancelDrag = (state) => ({ ...state, drag: null });

/** Commits the dragged shape, unless it is a new one that is too small to have been meant. */
export const endDrag = (state, { tolerance }) => {
  if (!state.drag) return state;
  const { shape, isMove } = state.drag;
  const idleState = cancelDrag(state);
  if (isMove) return replaceShape(idleState, shape);

  const { width, height } = computeBoundingBox(shape.points);
  if (Math.max(width, height) < tolerance / 2) return idleState;
  const points = limitPointCount(shape.points, shape.strokeWidth / 12);
  return commitShapes(idleState, [...state.shapes, { ...shape, points }]);
};

/** Replaces the text of the selected shape, or else adds a text shape at point and selects it. */
export const saveText = (state, { text, ...params }) => {
  const { imageSize } = params;
  const keepInImage = (shape) => translateShape(shape, [0, 0], imageSize);
  const selectedShape = selectSelectedShape(state);
  if (selectedShape) return replaceShape(state, keepInImage({ ...selectedShape, text }));
  if (selectIsFull(state)) return state;

  const shortEdge = Math.min(imageSize.width, imageSize.height);
  const fontSize = Math.ceil(shortEdge / FONT_SIZES_PER_SHORT_EDGE);
  const shape = keepInImage({ ...createShape(state, params), type: 'text', text, fontSize });
  return { ...commitShapes(state, [...state.shapes, shape]), selectedId: shape.id };
};

const clearInteraction = (state) => ({ ...state, selectedId: null, drag: null });

export const deleteSelection = (state) =>
  commitShapes(
    clearInteraction(state),
    state.shapes.filter(({ id }) => id !== state.selectedId),
  );

export const deleteAllShapes = (state) => commitShapes(clearInteraction(state), []);

export const undoEdit = (state) => {
  const { shapes, undoStack, redoStack } = state;
  if (undoStack.length === 0) return state;
  return {
    ...clearInteraction(state),
    shapes: undoStack.at(-1),
    undoStack: undoStack.slice(0, -1),
    redoStack: [...redoStack, shapes],
  };
};

export const redoEdit = (state) => {
  const { redoStack } = state;
  if (redoStack.length === 0) return state;
  return {
    ...commitShapes(clearInteraction(state), redoStack.at(-1)),
    redoStack: redoStack.slice(0, -1),
  };
};
