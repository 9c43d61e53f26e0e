import { Gesture } from 'react-native-gesture-handler';

import {
  cancelDrag,
  continueDrag,
  endDrag,
  selectIsFull,
  setSelection,
  setTouchOrigin,
  startDrag,
} from '../../tools/domain/annotationEditor';
import { findShapeAt } from '../../tools/domain/annotationShapes';
import { fitSize } from '../../tools/domain/geometry';
import { useServices } from '../../tools/hooks/useRuntime';

const TOUCH_TOLERANCE = 20;
const DRAG_THRESHOLD = 6;
// A tap with a glove is slow.
const MAX_TAP_DURATION_MS = 2000;

/** Turns touches on a canvas, in which the image is centered and fitted, into editor transitions. */
export const useCanvasGesture = ({ editor, imageSize, canvasSize, onRequestText }) => {
  const { createId, haptics } = useServices();
  const { runTransition } = editor;
  const fittedSize = fitSize(imageSize, canvasSize);
  const pixelsPerPoint = imageSize.width / fittedSize.width;
  const tolerance = TOUCH_TOLERANCE * pixelsPerPoint;

  const getImagePoint = ({ x, y }) => [
    (x - (canvasSize.width - fittedSize.width) / 2) * pixelsPerPoint,
    (y - (canvasSize.height - fittedSize.height) / 2) * pixelsPerPoint,
  ];

  const followFinger = (event) =>
    runTransition(continueDrag, { point: getImagePoint(event), imageSize });

  const handleTap = (event) => {
    const state = editor.getState();
    const point = getImagePoint(event);
    const isTextTool = state.tool === 'text';
    // The text tool ignores other shapes, so that a label can go inside a circle.
    const targets = state.shapes.filter(({ type }) => !isTextTool || type === 'text');
    const shape = findShapeAt(targets, point, tolerance);

    runTransition(setSelection, shape?.id ?? null);
    if (shape) haptics.playSelection();
    if (shape?.type === 'text' && shape.id === state.selectedId)
      onRequestText({ text: shape.text });
    if (!shape && isTextTool && !selectIsFull(state)) onRequestText({ point });
  };

  const drag = Gesture.Pan()
    .withTestId('canvas-drag')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_THRESHOLD)
    .onBegin((event) => runTransition(setTouchOrigin, getImagePoint(event)))
    .onStart((event) => {
      runTransition(startDrag, { id: createId(), imageSize, tolerance });
      followFinger(event);
    })
    .onUpdate(followFinger)
    .onEnd((event, isCompleted) =>
      runTransition(isCompleted ? endDrag : cancelDrag, { tolerance }),
    );

  const tap = Gesture.Tap()
    .withTestId('canvas-tap')
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(handleTap);

  return Gesture.Race(drag, tap);
};
